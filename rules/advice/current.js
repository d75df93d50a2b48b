/** The recommendations to show right now, so that advice never contradicts the ring beside it. */
import { mostAtStake, recheck } from './findings.js';

const SAVING_TOPICS =
  'transit bikes dining free_food pantry thrift free_store events textbooks'.split(' ');

/** The campus tip that fits a recommendation, if one does. */
export function tipFor({ kind, category, topic }, tips) {
  if (kind === 'on_track' || topic === 'bills') return undefined;
  if (topic === 'runway') return tips.find((tip) => tip.topic === 'pantry');
  // A plan that is running out is no reason to use it more.
  if (topic === 'meal_plan' && kind === 'overspend') return undefined;
  return tips.find((tip) => tip.category === category && SAVING_TOPICS.includes(tip.topic));
}

/** Those that still hold, by dollars at stake. One whose figures moved loses the model's wording. */
export const currentAdvice = (book, today) =>
  (book.recommendations ?? [])
    .flatMap((stored) => {
      const finding = !stored.dismissed && recheck(stored, book, today);
      return finding ? { ...finding, stored } : [];
    })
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
