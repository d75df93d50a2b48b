/** Answers "How much went on coffee last month?" and "What do I spend the most on?". */
import { ADVICE_DAYS } from '@quarterjar/rules/advice/past';
import { figure, join, say } from '@quarterjar/rules/advice/statements';
import { addDays, formatDay, isWithin } from '@quarterjar/rules/days';
import { spentBy, totalSpent } from '@quarterjar/rules/spending';
import { capitalize } from '@quarterjar/rules/text';
import { lastDays, thisWeek } from './periods.js';

const DEFAULT_DAYS = 30;
const EVERYTHING = { name: 'All spending', matches: () => true };

/** The nearest period that the summary covers, with a `caveat` when it isn't the one asked for. */
function coveredPeriod({ range, today }, asked = lastDays(today, DEFAULT_DAYS)) {
  if (asked.tooShort) {
    return { ...thisWeek(today), caveat: 'I go by weeks and months; Activity has each day.' };
  }
  if (asked.from >= range.from) return asked;

  const caveat = `I can only see the last ${ADVICE_DAYS} days.`;
  if (asked.to >= today || asked.to < addDays(range.from, 6)) return { ...range, caveat };
  const name = `${formatDay(range.from)} to ${formatDay(asked.to)}`;
  return { name, when: `from ${name}`, from: range.from, to: asked.to, caveat };
}

export function answerSpent(summary, question) {
  const { name, word, matches, unknown } = question.subject ?? EVERYTHING;
  if (unknown) {
    return say`I only see totals for categories and the places you go often. Search Activity for anything else.`;
  }
  const period = coveredPeriod(summary, question.period);
  const cents = totalSpent(
    summary.rows.filter((row) => isWithin(row.date, period) && matches(row)),
  );
  const total = figure(`${name}, ${period.name}`, cents);
  const answer = say`${name}${word && `, which includes ${word},`} came to ${total} ${period.when}${
    cents < 0 && ', after refunds'
  }.`;
  return { ...join([period.caveat, answer]), keyCents: Math.abs(cents) };
}

export function answerBiggest(summary, question) {
  const period = coveredPeriod(summary, question.period);
  const rows = summary.rows.filter((row) => isWithin(row.date, period));
  const top = [...spentBy(rows, 'category')]
    .filter(([, cents]) => cents > 0)
    .sort(([, a], [, b]) => b - a)
    .slice(0, 3);
  if (top.length === 0) return say`I see no spending ${period.when}.`;

  const parts = top.map(
    ([category, cents]) =>
      say`${category} (${figure(`${capitalize(category)}, ${period.name}`, cents)})`,
  );
  const answer = say`${capitalize(period.when)} the most went on ${join(parts, ', then ')}.`;
  return { ...join([period.caveat, answer]), keyCents: top[0][1] };
}
