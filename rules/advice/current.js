/** The recommendations to show right now, so that advice never contradicts the ring beside it. */
import { mostAtStake, recheck } from './findings.js';

const SAVING_TOPICS =
  'transit bikes dining free_food pantry thrift free_store events textbooks'.split(' ');

function tipFor({ kind, category, topic }, tips) {
  if (kind === 'on_track' || topic === 'bills') return undefined;
  if (topic === 'runway') return tips.find((tip) => tip.topic === 'pantry');
  // A plan that is running out is no reason to use it more.
  if (topic === 'meal_plan' && kind === 'overspend') return undefined;
  return tips.find((tip) => tip.category === category && SAVING_TOPICS.includes(tip.topic));
}

/** Gives each recommendation the campus `tip` that fits it, or null. No tip is used twice. */
export function withTips(advice, tips) {
  const unused = new Set(tips);
  return advice.map((each) => {
    const tip = tipFor(each, [...unused]) ?? null;
    unused.delete(tip);
    return { ...each, tip };
  });
}

const isShown = ({ dismissed }) => !dismissed;

/** Those that still hold, by dollars at stake. One whose figures moved loses the model's wording. */
export const currentAdvice = (book, today) =>
  recheck(book.recommendations.filter(isShown), book, today)
    .sort(mostAtStake)
    .map(({ stored: { plain_text, ...stored }, kind, category, period, ...finding }) => ({
      ...stored,
      kind,
      category,
      period,
      stake_cents: finding.stakeCents,
      title: finding.title.text,
      text: finding.body.text === plain_text ? stored.text : finding.body.text,
    }));
