/** Reads from Plaid everything that changed after a cursor. It touches no database. */
import { ServiceError } from '../../lib/service-error.js';
import { toAccount, toBankRow } from './plaid-rows.js';

const MAX_RUNS = 4;
const STILL_IMPORTING = ['NOT_READY', 'INITIAL_UPDATE_COMPLETE'];

/** The bank changed between pages, or Plaid stumbled: both may pass at once. */
const isPassing = ({ code, status }) =>
  code === 'TRANSACTIONS_SYNC_MUTATION_DURING_PAGINATION' || status >= 500;

/** Every page. When one fails, Plaid requires starting over from the first cursor. */
async function readPages(plaid, accessToken, firstCursor, runsLeft = MAX_RUNS - 1) {
  const pages = [];
  const asked = new Set();
  try {
    for (let cursor = firstCursor; !asked.has(cursor); cursor = pages.at(-1).next_cursor) {
      asked.add(cursor);
      pages.push(await plaid.getTransactionsPage(accessToken, cursor));
      if (!pages.at(-1).has_more) return pages;
    }
  } catch (error) {
    if (runsLeft === 0 || !isPassing(error)) throw error;
    return readPages(plaid, accessToken, firstCursor, runsLeft - 1);
  }
  throw new ServiceError('plaid', { code: 'ENDLESS_PAGES' });
}

/** The last word on each row. A row that posted has replaced its pending self, removed or not. */
function netChanges(pages) {
  const rows = new Map();
  const removedIds = new Set();
  for (const { added, modified, removed } of pages) {
    for (const row of [...added, ...modified].map(toBankRow)) {
      rows.set(row.external_id, row);
      removedIds.delete(row.external_id);
    }
    for (const { transaction_id } of removed) {
      rows.delete(transaction_id);
      removedIds.add(transaction_id);
    }
  }
  for (const { pending_external_id: id } of rows.values()) {
    if (rows.get(id)?.pending) rows.delete(id);
  }
  return { rows: [...rows.values()], removedIds: [...removedIds] };
}

/** Only a label depends on this, so a sync does not fail for it. */
async function lastReachedBank(plaid, accessToken) {
  const item = await plaid.getItem(accessToken).catch(() => null);
  return item?.status.transactions.last_successful_update;
}

/** When Plaid reports no update status, an empty `cursor` means that it has no data yet. */
const isImporting = (updateStatus, cursor) =>
  STILL_IMPORTING.includes(updateStatus) ||
  (!cursor && updateStatus !== 'HISTORICAL_UPDATE_COMPLETE');

export async function fetchUpdate(plaid, accessToken, cursor) {
  const [pages, reachedAt] = await Promise.all([
    readPages(plaid, accessToken, cursor),
    lastReachedBank(plaid, accessToken),
  ]);
  const changes = netChanges(pages);

  // A page lists only the accounts that have transactions, so the whole list is read at first.
  const accounts = new Map();
  const note = (list) => list.forEach((each) => accounts.set(each.account_id, toAccount(each)));
  note(pages.flatMap((page) => page.accounts ?? []));
  const unlisted = () => changes.rows.filter((row) => !accounts.has(row.external_account_id));
  if (!cursor || unlisted().length > 0) note((await plaid.getAccounts(accessToken)).accounts);
  // Plaid stops listing an account once it is closed, but its rows were real spending.
  note(unlisted().map((row) => ({ account_id: row.external_account_id, name: 'Closed account' })));

  const { next_cursor, transactions_update_status } = pages.at(-1);
  // An empty next_cursor must not overwrite a stored cursor.
  const nextCursor = next_cursor || cursor;
  return {
    ...changes,
    accounts: [...accounts.values()],
    cursor: nextCursor,
    importing: isImporting(transactions_update_status, nextCursor),
    reachedAt,
  };
}
