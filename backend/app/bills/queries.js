import { FINDER_MONTHS, findBills } from '@quarterjar/rules/bills/finder';
import { undecided } from '@quarterjar/rules/bills/suggestions';
import { addMonths } from '@quarterjar/rules/days';
import { visibleRows } from '../transactions/queries.js';

/** About ten purchases a day for the two years, and a bound on the work beyond that. */
const MAX_ROWS = 7500;

/** Recurring charges that the student has neither confirmed nor dismissed. */
export async function suggestBills(db, { id, today }) {
  const [rows, bills, dismissed_bills] = await Promise.all([
    visibleRows(db, id)
      .where('date', '>=', addMonths(today, -FINDER_MONTHS))
      .where('amount_cents', '>', 0)
      .whereNull('duplicate_of')
      .orderBy('date', 'desc')
      .limit(MAX_ROWS)
      .select(
        'merchant',
        'amount_cents',
        'currency',
        'date',
        'category',
        'source',
        'transfer_kind',
      ),
    db('bills').where({ user_id: id }),
    db('dismissed_bills').where({ user_id: id }),
  ]);
  return undecided({ bills, dismissed_bills }, findBills(rows, today));
}
