/**
 * The one summary that a model sees: totals of the last 90 days, as labelled figures. It holds no
 * single purchase, note, person or account.
 */
import { allowancesOn } from '@quarterjar/rules/advice/allowances';
import { findingsOn } from '@quarterjar/rules/advice/findings';
import { ADVICE_DAYS, finishedWeeks } from '@quarterjar/rules/advice/past';
import { mealPlanStandings } from '@quarterjar/rules/advice/prepaid';
import { figure, join, say } from '@quarterjar/rules/advice/statements';
import { isPurchase, regularMerchants } from '@quarterjar/rules/advice/subjects';
import { isSubscription } from '@quarterjar/rules/advice/term-money';
import { billFigures } from '@quarterjar/rules/bills/figures';
import { addMonths, describeRange, eachDay, formatDay, weekdayOf } from '@quarterjar/rules/days';
import { groupBy } from '@quarterjar/rules/lists';
import { spendingRows, spentBy, totalSpent } from '@quarterjar/rules/spending';
import { capitalize, countOf } from '@quarterjar/rules/text';
import { weekFigures } from '@quarterjar/rules/week';
import { quoted } from '../advice/numbers.js';
import { filterByPeriod, getMonth, getRecentDays, getWeek } from './periods.js';

export const MAX_WEEKS = 12;
const MAX_MERCHANTS = 10;
const MAX_GOALS = 10;
const MAX_BILLS = 8;

const labelled = (one) => say`${one.figures[0].label}: ${one}`;

const line = (label, cents) => labelled(figure(label, cents));

function summarizeWeek(book, today) {
  const week = weekFigures(book, today);
  return [
    say`Today is ${formatDay(today, 'EEEE, MMM d, yyyy')}, with ${countOf(week.daysLeft, 'day')} left in the week.`,
    ...allowancesOn(book, today).flatMap(({ allowed, spent, gap }) =>
      [allowed, spent, gap].map(labelled),
    ),
    line('Still pending', week.pendingCents),
    line('Safe per day', week.safePerDayCents),
    line('Kept out of the limit', week.keptOutCents),
  ];
}

const summarizeCategories = (rows, today) =>
  [
    getWeek(today),
    getMonth(today),
    getMonth(addMonths(today, -1)),
    getRecentDays(today, ADVICE_DAYS),
  ].flatMap((period) => [
    line(`All spending, ${period.name}`, totalSpent(filterByPeriod(rows, period))),
    ...[...spentBy(filterByPeriod(rows, period), 'category')]
      .sort(([, a], [, b]) => b - a)
      .map(([category, cents]) => line(`${capitalize(category)}, ${period.name}`, cents)),
  ]);

function summarizeWeekdays(rows, today) {
  const groups = groupBy(rows, (row) => weekdayOf(row.date));
  return eachDay(getWeek(today)).map((day) =>
    line(
      `${formatDay(day, 'EEEE')}s, last ${ADVICE_DAYS} days`,
      totalSpent(groups.get(weekdayOf(day)) ?? []),
    ),
  );
}

/** Only subscriptions go by name, and a health bill shows only as part of the total. */
function summarizeBills(book, today) {
  const { standings, yearlyCents } = billFigures(book, today);
  if (standings.length === 0) return [];
  const dues = standings
    .filter(({ bill }) => bill.category !== 'health')
    .slice(0, MAX_BILLS)
    .map(({ bill, dueOn, dueCents }) => {
      const name = isSubscription({ bill }) ? bill.merchant : `${capitalize(bill.category)} bill`;
      return say`${name}, ${figure(`${name}, next due`, dueCents)} on ${formatDay(dueOn)}`;
    });
  const next = dues.length > 0 && say` Next up: ${join(dues, '; ')}.`;
  return [say`Your bills come to ${figure('All bills, per year', yearlyCents)} a year.${next}`];
}

/** `sections` are for the model. The rest is for working out answers on the server. */
export function buildSummary(book, today) {
  const range = getRecentDays(today, ADVICE_DAYS);
  const rows = spendingRows(book, range);
  const merchants = regularMerchants(book, range);
  const bodiesOn = (topic) => findingsOn(topic, book, today).map(({ body }) => body);

  const sections = {
    'This week': summarizeWeek(book, today),
    'By category': summarizeCategories(rows, today),
    'By week': finishedWeeks(book, today, MAX_WEEKS).map((week) =>
      line(`Week of ${describeRange(week)}`, totalSpent(filterByPeriod(rows, week))),
    ),
    'By weekday': summarizeWeekdays(rows, today),
    'Frequent merchants': merchants
      .slice(0, MAX_MERCHANTS)
      .map(
        ({ name, rows: visits }) =>
          say`${line(`${name}, ${range.name}`, totalSpent(visits))} in ${visits.filter(isPurchase).length} visits`,
      ),
    Goals: bodiesOn('goal').slice(0, MAX_GOALS),
    'Term runway': bodiesOn('runway'),
    Bills: summarizeBills(book, today),
    Paybacks: bodiesOn('owed'),
    'Meal plan': mealPlanStandings(book, today),
    'Campus tips': book.tips.map(({ title, body }) => quoted(`Tip: ${title}`, `${title}: ${body}`)),
  };
  return { book, today, range, rows, merchants, sections };
}
