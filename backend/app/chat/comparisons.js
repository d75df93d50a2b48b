/** Compares two subjects in one period, or one subject across two periods. */
import { figure, join, say } from '@quarterjar/rules/advice/statements';
import { isWithin } from '@quarterjar/rules/days';
import { filterByPeriod, getMonth, getPreviousPeriod, getWeek } from './periods.js';
import { answerTopCategories } from './rankings.js';
import { ALL_SPENDING, describeSubject } from './subjects.js';
import { answerTotal, resolvePeriod, sumSubject } from './totals.js';

const CURRENT_PERIOD_GETTERS = { week: getWeek, month: getMonth };

function describeDifference(cents) {
  if (cents === 0) return { ...say`the same as`, keyword: 'same' };
  const keyword = cents > 0 ? 'more' : 'less';
  return { ...say`${figure('The difference', Math.abs(cents))} ${keyword} than`, keyword };
}

function compareSubjects(summary, [subject, otherSubject], period) {
  const [first, second] = [subject, otherSubject].map((each) => sumSubject(summary, each, period));
  const difference = describeDifference(first.cents - second.cents);
  const answer = say`${describeSubject(subject)} came to ${first.total} ${period.phrase}, ${difference} ${otherSubject.name} (${second.total}).`;
  return {
    ...join([period.caveat, answer]),
    keyCents: Math.abs(first.cents),
    keyword: difference.keyword,
  };
}

/** `[later, earlier]`. A single past week or month is compared with the current one. */
function selectPeriods(summary, { period, secondPeriod }) {
  const { today } = summary;
  if (period?.from && secondPeriod?.from) {
    return period.from > secondPeriod.from ? [period, secondPeriod] : [secondPeriod, period];
  }
  if (period?.unit && !isWithin(today, period)) {
    return [CURRENT_PERIOD_GETTERS[period.unit](today), period];
  }
  const later = resolvePeriod(summary, period);
  return [later, getPreviousPeriod(later, today)];
}

function comparePeriods(summary, subject, [later, earlier]) {
  if (earlier.from < summary.range.from || filterByPeriod(summary.rows, earlier).length === 0) {
    const total = answerTotal(summary, { subject, period: later });
    return { ...total, ...say`I can’t see far enough back to compare. ${total}` };
  }
  const [first, second] = [later, earlier].map((period) => sumSubject(summary, subject, period));
  const difference = describeDifference(first.cents - second.cents);
  const answer = say`${describeSubject(subject)} came to ${first.total} ${later.phrase}${later.to > summary.today && ' so far'}, ${difference} the ${second.total} ${earlier.phrase}.`;
  return {
    ...join([later.caveat, answer]),
    keyCents: Math.abs(first.cents),
    keyword: difference.keyword,
  };
}

export function answerComparison(summary, { subject = ALL_SPENDING, ...question }) {
  if (!subject.parts || question.secondPeriod) {
    return comparePeriods(summary, subject, selectPeriods(summary, question));
  }
  return subject.parts.length === 2
    ? compareSubjects(summary, subject.parts, resolvePeriod(summary, question.period))
    : answerTopCategories(summary, { subject, period: question.period });
}
