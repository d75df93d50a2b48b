/** The reminders to have ready before bills fall due. */
import { addDays, formatDay } from '../days.js';
import { formatMoney } from '../money.js';
import { billFigures } from './figures.js';
import { dueDates } from './schedule.js';

/** Reminders keep coming this long after the next one, even if the app is not opened. */
const DAYS_AHEAD = 62;

const whenOf = (days) => ['today', 'tomorrow'][days] ?? `in ${days} days`;

/** Each is `{id, day, title, body}`. A bill that was paid early gets none. */
export const billReminders = (book, today) =>
  billFigures(book, today)
    .standings.filter(({ bill }) => Number.isInteger(bill.remind_days))
    .flatMap(({ bill, dueOn, dueCents }) =>
      dueDates(bill, { from: dueOn, to: addDays(dueOn < today ? today : dueOn, DAYS_AHEAD) }).map(
        (date) => ({
          id: `${bill.id}:${date}`,
          day: addDays(date, -bill.remind_days),
          title: `${bill.merchant} is due ${whenOf(bill.remind_days)}`,
          body: `${formatMoney(date === dueOn ? dueCents : bill.amount_cents)} on ${formatDay(date, 'EEE, MMM d')}.`,
        }),
      ),
    )
    .filter(({ day }) => day >= today);
