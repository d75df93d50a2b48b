/** Answers "How much went on coffee last month?" and "What do I spend the most on?". */
import { ADVICE_DAYS, knownDays, TOO_LITTLE_DATA, weeksIn } from '@quarterjar/rules/advice/past';
import { figure, join, say } from '@quarterjar/rules/advice/statements';
import { addDays, formatDay } from '@quarterjar/rules/days';
import { spentBy, totalSpent } from '@quarterjar/rules/spending';
import { capitalize } from '@quarterjar/rules/text';
import { lastDays, filterByPeriod, thisWeek } from './periods.js';
import { ALL_SPENDING } from './subjects.js';

const DEFAULT_DAYS = 30;
const NO_SUCH_TOTAL = say`I only see totals for categories and the places you go often. Search Activity for anything else.`;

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

function answerWeeklyAverage({ book, today, rows }, { name, matches }, opening) {
  const known = knownDays(book, today, ADVICE_DAYS);
  if (!known) return say`${TOO_LITTLE_DATA}`;
  const since = `since ${formatDay(known.from)}`;
  const cents = Math.round(
    totalSpent(filterByPeriod(rows, known).filter(matches)) / weeksIn(known),
  );
  const average = figure(`${name}, average week ${since}`, cents);
  return { ...say`${opening} averaged ${average} a week ${since}.`, keyCents: Math.abs(cents) };
}

export function answerSpent(summary, { subject = ALL_SPENDING, ...question }) {
  if (subject.unknown) return NO_SUCH_TOTAL;
  const { name, word, matches } = subject;
  const opening = word ? `${name}, which includes ${word},` : name;
  if (question.perWeek && !question.period) return answerWeeklyAverage(summary, subject, opening);

  const period = coveredPeriod(summary, question.period);
  const cents = totalSpent(filterByPeriod(summary.rows, period).filter(matches));
  const total = figure(`${name}, ${period.name}`, cents);
  const answer = say`${opening} came to ${total} ${period.when}${cents < 0 && ', after refunds'}.`;
  return { ...join([period.caveat, answer]), keyCents: Math.abs(cents) };
}

export function answerBiggest(summary, question) {
  const period = coveredPeriod(summary, question.period);
  const rows = filterByPeriod(summary.rows, period);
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
