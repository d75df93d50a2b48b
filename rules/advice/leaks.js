/** Money that slips away unnoticed: bank fees, and weekends that cost far more than weekdays. */
import { daysEnding, describeRange, eachDay, formatDay, weekOf } from '../days.js';
import { spendingRows, totalSpent } from '../spending.js';
import { knownDays } from './past.js';
import { figure, say } from './statements.js';
import { isBankFee, isPurchase, isWant, isWeekend, mainCategory } from './subjects.js';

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
  const weekends = new Set(weekendRows.filter(isPurchase).map((row) => weekOf(row.date).from));
  if (weekends.size < LEAST_WEEKENDS) return [];

  const days = eachDay(period);
  const daysOff = days.filter(isWeekend).length;
  const onDayOff = Math.round(totalSpent(weekendRows) / daysOff);
  const onWeekday = Math.round(
    Math.max(0, totalSpent(rows) - totalSpent(weekendRows)) / (days.length - daysOff),
  );
  const savingCents = onDayOff - onWeekday;
  if (onDayOff < 2 * onWeekday || savingCents < LEAST_SAVING_CENTS) return [];

  const saving = figure('One quiet weekend day a week', savingCents);
  const dayOff = figure('Going out and shopping, average weekend day', onDayOff);
  const weekday = figure('Going out and shopping, average weekday', onWeekday);
  return [
    {
      kind: 'cut_back',
      category: mainCategory(weekendRows),
      period,
      stakeCents: savingCents,
      title: say`One quiet weekend day saves ${saving} a week`,
      body: say`Going out and shopping cost you ${dayOff} on a weekend day and ${weekday} on a weekday. Planning one low-key day each weekend saves ${saving} a week.`,
    },
  ];
}
