/** List helpers that neither Node 20 nor Hermes has built in. */

/** A Map from each key to the rows that have it, in their original order. */
export function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** Orders days, timestamps and ids as PostgreSQL does. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);

/** The order of every list of transactions. */
export const newestFirst = (a, b) =>
  compareText(b.date, a.date) || compareText(b.created_at, a.created_at) || compareText(b.id, a.id);

/** The middle number; of two, the greater. */
export const median = (numbers) => [...numbers].sort((a, b) => a - b)[numbers.length >> 1];
