/**
 * Reads a student's records by kind. A feature declares `records: {table: (db, studentId) => query}`,
 * and the same query then serves the phone's feed and the server's own figures.
 */

export const recordQueries = ({ features }) =>
  Object.assign({}, ...features.map((feature) => feature.records));

/**
 * The `book` that the functions in `rules` take, read in one statement: the profile, the
 * transactions in a range of days, and all records of the other `kinds`.
 */
export async function loadBook(context, { trx = context.db, student }, { range, kinds }) {
  const queries = recordQueries(context);
  const asList = (kind, query) =>
    trx.raw("(select coalesce(json_agg(r), '[]') from ? r) as ??", [query, kind]);
  const inRange = queries
    .transactions(trx, student.id)
    .whereBetween('transactions.date', [range.from, range.to]);

  const lists = await trx.first(
    asList('transactions', inRange),
    ...kinds.map((kind) => asList(kind, queries[kind](trx, student.id))),
  );
  return { profile: student, ...lists };
}
