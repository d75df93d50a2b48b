/** Money that slips away unnoticed: bank fees, and weekends that cost far more than weekdays. */
import { daysEnding, describeRange, eachDay, formatDay, weekOf } from '../days.js';
import { groupBy, median } from '../lists.js';
import { spendingRows, totalSpent } from '../spending.js';
import { knownDays } from './past.js';
import { figure, say } from './statements.js';
import { isBankFee, isWant, isWeekend, mainCategory } from './subjects.js';

const FEE_DAYS = 60;
const WEEKEND_DAYS = 28;
const LEAST_WEEKENDS = 3;
const LEAST_SAVING_CENTS = 10_00;

export function feeFindings(book, today) {
  const period = daysEnding(today, FEE_DAYS);
  const cents = totalSpent(spendingRows(book, period).filter(isBankFee));
  if (cents <= 0) return [];

  const fees = figure(`Bank fees, ${describeRange(period)}`, cents);
  return [
    {
      kind: 'cut_back',
      category: 'other',
      period,
      stakeCents: cents,
      title: say`Bank fees took ${fees}`,
      body: say`Bank fees came to ${fees} since ${formatDay(period.from)}. Banks often refund one if you ask, and many have a student account without them.`,
    },
  ];
}

export function weekendFindings(book, today) {
  const period = knownDays(book, today, WEEKEND_DAYS);
  if (!period) return [];
  const rows = spendingRows(book, period).filter(isWant);
  const weekendRows = rows.filter((row) => isWeekend(row.date));
  const weekendTotals = [...groupBy(weekendRows, (row) => weekOf(row.date).from).values()]
    .map(totalSpent)
    .filter((cents) => cents > 0);
  if (weekendTotals.length < LEAST_WEEKENDS) return [];

  const days = eachDay(period);
  const weekendDayCount = days.filter(isWeekend).length;
  // Capped by the median weekend, so that one large purchase does not count as a pattern.
  const weekendDayCents = Math.round(
    Math.min(totalSpent(weekendRows) / weekendDayCount, median(weekendTotals) / 2),
  );
  const weekdayCents = Math.round(
    Math.max(0, totalSpent(rows) - totalSpent(weekendRows)) / (days.length - weekendDayCount),
  );
  const savingCents = weekendDayCents - weekdayCents;
  if (weekendDayCents < 2 * weekdayCents || savingCents < LEAST_SAVING_CENTS) return [];

  const saving = figure('One quiet weekend day a week', savingCents);
  const weekendDay = figure('Going out and shopping, typical weekend day', weekendDayCents);
  const weekday = figure('Going out and shopping, average weekday', weekdayCents);
  return [
    {
      kind: 'cut_back',
      category: mainCategory(weekendRows),
      period,
      stakeCents: savingCents,
      title: say`One quiet weekend day saves ${saving} a week`,
      body: say`Going out and shopping cost you ${weekendDay} on a weekend day and ${weekday} on a weekday. Planning one low-key day each weekend saves ${saving} a week.`,
    },
  ];
}
