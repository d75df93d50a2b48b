/** Computes totals, averages, counts and shares over the summary's rows. */
import { ADVICE_DAYS, knownDays, TOO_LITTLE_DATA } from '@quarterjar/rules/advice/past';
import { figure, join, say } from '@quarterjar/rules/advice/statements';
import { isPurchase } from '@quarterjar/rules/advice/subjects';
import { addDays } from '@quarterjar/rules/days';
import { totalSpent } from '@quarterjar/rules/spending';
import { countOf } from '@quarterjar/rules/text';
import {
  countDays,
  createPeriod,
  DAYS_PER_UNIT,
  filterByPeriod,
  getRecentDays,
  getWeek,
} from './periods.js';
import { ALL_SPENDING, describeSubject } from './subjects.js';

const DEFAULT_DAYS = 30;

/** Clamps `requested` to the summary's range. The result has a `caveat` if it differs. */
export function resolvePeriod({ range, today }, requested = getRecentDays(today, DEFAULT_DAYS)) {
  if (requested.isTooShort) {
    return { ...getWeek(today), caveat: 'I go by weeks and months; Activity has each day.' };
  }
  if (requested.from >= range.from) return requested;

  const caveat = `I can only see the last ${ADVICE_DAYS} days.`;
  if (requested.to >= today || requested.to < addDays(range.from, 6)) return { ...range, caveat };
  return { ...createPeriod({ from: range.from, to: requested.to }), caveat };
}

/** The `rows` of `subject` in `period`, their sum in `cents`, and that sum as the figure `total`. */
export function sumSubject(summary, subject, period) {
  const rows = filterByPeriod(summary.rows, period).filter(subject.matches);
  const cents = totalSpent(rows);
  return { rows, cents, total: figure(`${subject.name}, ${period.name}`, cents) };
}

function answerAverage(summary, { subject, period, rateUnit }) {
  const history = knownDays(summary.book, summary.today, ADVICE_DAYS);
  if (!history) return say`${TOO_LITTLE_DATA}`;
  // Days before the first purchase or after today would lower the average.
  const requested = resolvePeriod(summary, period ?? summary.range);
  const range = createPeriod({
    from: requested.from > history.from ? requested.from : history.from,
    to: requested.to < history.to ? requested.to : history.to,
  });
  const unitCount = countDays(range) / DAYS_PER_UNIT[rateUnit];
  if (unitCount < 1) return answerTotal(summary, { subject, period });

  const cents = Math.round(sumSubject(summary, subject, range).cents / unitCount);
  const average = figure(`${subject.name}, average ${rateUnit}, ${range.name}`, cents);
  const answer = say`${describeSubject(subject)} averaged ${average} a ${rateUnit} ${range.phrase}.`;
  return { ...join([requested.caveat, answer]), keyCents: Math.abs(cents) };
}

export function answerTotal(summary, { subject = ALL_SPENDING, ...question }) {
  if (question.rateUnit) return answerAverage(summary, { ...question, subject });

  const period = resolvePeriod(summary, question.period);
  const { cents, total } = sumSubject(summary, subject, period);
  const answer = join([
    period.caveat,
    say`${describeSubject(subject)} came to ${total} ${period.phrase}${cents < 0 && ', after refunds'}.`,
    question.secondPeriod && answerTotal(summary, { subject, period: question.secondPeriod }),
  ]);
  return { ...answer, keyCents: Math.abs(cents) };
}

export function answerCount(summary, { subject, ...question }) {
  const period = resolvePeriod(summary, question.period);
  const { rows, total } = sumSubject(summary, subject, period);
  const purchaseCount = rows.filter(isPurchase).length;
  // With a `purchaseCount` of 1, the total would disclose a single transaction to the model.
  const amount = purchaseCount > 1 && say`, ${total} in all`;
  const answer = say`${describeSubject(subject)} accounted for ${countOf(purchaseCount, 'purchase')} ${period.phrase}${amount}.`;
  return { ...join([period.caveat, answer]), keyword: String(purchaseCount) };
}

export function answerShare(summary, { subject, ...question }) {
  const period = resolvePeriod(summary, question.period);
  const [part, whole] = [subject, ALL_SPENDING].map((each) => sumSubject(summary, each, period));
  // Refunds can put the ratio outside 0–100%.
  if (part.cents <= 0 || part.cents > whole.cents) return answerTotal(summary, { subject, period });

  const percent = Math.round((100 * part.cents) / whole.cents);
  const answer = say`${describeSubject(subject)} came to ${percent}% of your spending ${period.phrase}: ${part.total} of ${whole.total}.`;
  return { ...join([period.caveat, answer]), keyword: String(percent) };
}
