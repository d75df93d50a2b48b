/**
 * One page of `/transactions/sync`. A cursor is a place in the login's history. In the middle of a
 * run it also holds the history's length, so that a change between pages is noticed.
 */
import { refuse } from './errors.js';
import { fullAccount, removedTransaction, transaction } from './shapes.js';

export function syncPage(item, { cursor, count = 100 }) {
  const { history, accounts, pageSize, updateStatus } = item.login;
  const ready = updateStatus !== 'NOT_READY';
  const { from = 0, length = history.length } = cursor ? JSON.parse(atob(cursor)) : {};
  if (length !== history.length) refuse('TRANSACTIONS_SYNC_MUTATION_DURING_PAGINATION');

  const events = ready ? history.slice(from, from + Math.min(count, pageSize)) : [];
  const rowsThatWere = (kind) =>
    events.filter((event) => event.kind === kind).map(({ row }) => row);
  const next = from + events.length;
  const hasMore = ready && next < length;

  return {
    transactions_update_status: updateStatus,
    accounts: accounts
      .filter(({ index }) => events.some(({ row }) => row.account === index))
      .map((account) => fullAccount(item, account)),
    added: rowsThatWere('added').map((row) => transaction(item, row)),
    modified: rowsThatWere('modified').map((row) => transaction(item, row)),
    removed: rowsThatWere('removed').map((row) => removedTransaction(item, row)),
    next_cursor: ready ? btoa(JSON.stringify({ from: next, ...(hasMore && { length }) })) : '',
    has_more: hasMore,
  };
}
