/** Ranks categories, frequent merchants, weekdays and weeks by spending. */
import { finishedWeeks } from '@quarterjar/rules/advice/past';
import { figure, join, say } from '@quarterjar/rules/advice/statements';
import { describeRange, formatDay } from '@quarterjar/rules/days';
import { groupBy } from '@quarterjar/rules/lists';
import { totalSpent } from '@quarterjar/rules/spending';
import { capitalize } from '@quarterjar/rules/text';
import { filterByPeriod } from './periods.js';
import { MAX_WEEKS } from './summary.js';
import { resolvePeriod } from './totals.js';

const TOP_COUNT = 3;

/** `groups` is an iterable of `[name, rows]`. `verbPhrase` follows "the most" in the sentence. */
function describeRanking(groups, period, verbPhrase) {
  const ranking = [...groups]
    .map(([name, rows]) => ({ name, cents: totalSpent(filterByPeriod(rows, period)) }))
    .filter(({ cents }) => cents > 0)
    .sort((a, b) => b.cents - a.cents)
    .slice(0, TOP_COUNT);
  if (ranking.length === 0) return say`I don’t see enough spending ${period.phrase} to say.`;

  const entries = ranking.map(
    ({ name, cents }) => say`${name} (${figure(`${capitalize(name)}, ${period.name}`, cents)})`,
  );
  const answer = say`${capitalize(period.phrase)} the most ${verbPhrase} ${join(entries, ', then ')}.`;
  return { ...join([period.caveat, answer]), keyCents: ranking[0].cents, keyword: ranking[0].name };
}

export function answerTopCategories(summary, { subject, period }) {
  const spansCategories = subject?.isExclusion || subject?.parts;
  const rows = spansCategories ? summary.rows.filter(subject.matches) : summary.rows;
  const groups = groupBy(rows, (row) => row.category);
  return describeRanking(groups, resolvePeriod(summary, period), 'went on');
}

export function answerTopMerchants(summary, { subject, period }) {
  const groups = summary.merchants
    .filter(({ category }) => !subject?.category || category === subject.category)
    .map(({ name, rows }) => [name, rows]);
  return describeRanking(
    groups,
    resolvePeriod(summary, period),
    'among your regular places went to',
  );
}

/** Ignores the requested period: over one week, a weekday's total is a single day's. */
export function answerTopWeekdays({ rows, range }) {
  const groups = groupBy(rows, (row) => `${formatDay(row.date, 'EEEE')}s`);
  return describeRanking(groups, range, 'went out on');
}

export function answerTopWeeks({ book, today, rows, range }) {
  const groups = finishedWeeks(book, today, MAX_WEEKS).map((week) => [
    describeRange(week),
    filterByPeriod(rows, week),
  ]);
  return describeRanking(groups, range, 'went out in the week of');
}
