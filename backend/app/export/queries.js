/** Reads history a page at a time, so that no connection is held while the reader catches up. */
import { weekOf } from '@quarterjar/rules/days';
import { isAnyOf } from '../core/database.js';
import { recordQueries } from '../core/records.js';
import { listPosition, listTransactions } from '../transactions/queries.js';

export const PAGE_SIZE = 2000;

/** Bills are matched to their payments week by week, so a page stops short of a week that it cuts. */
function wholeWeeks(rows) {
  const cutWeek = weekOf(rows.at(-1).date);
  const later = rows.filter((row) => row.date > cutWeek.to);
  return later.length > 0 ? later : rows;
}

async function bookOf(context, student, transactions) {
  const { db } = context;
  const queries = recordQueries(context);
  const all = (kind) => db.from(queries[kind](db, student.id).as('r'));
  const belongingTo = (column, records) =>
    isAnyOf(
      column,
      records.map(({ id }) => id),
    );
  const ofTheseRows = belongingTo('transaction_id', transactions);

  const splits = await all('splits').where(ofTheseRows);
  return {
    transactions,
    splits,
    paybacks: await all('paybacks').where(ofTheseRows).orWhere(belongingTo('split_id', splits)),
    meal_plan_charges: await all('meal_plan_charges').where(ofTheseRows),
    exclusions: await all('exclusions').where(ofTheseRows),
    bills: await all('bills'),
    bank_items: await all('bank_items'),
  };
}

/** Yields a book for each page of transactions, newest first. There is always at least one. */
export async function* historyInBooks(context, student) {
  let cursor;
  do {
    const page = await listTransactions(context.db, student, { limit: PAGE_SIZE, cursor });
    const rows = page.next_cursor ? wholeWeeks(page.data) : page.data;
    yield bookOf(context, student, rows);
    cursor = page.next_cursor && listPosition(rows.at(-1));
  } while (cursor);
}
