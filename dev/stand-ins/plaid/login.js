/**
 * One student's login at one bank: its accounts, its rows, and the controls that play the bank.
 * A row is written with Plaid's field names, but for four short ones: `id`, `account` (an index),
 * `code` (the detailed category) and `pending_id`.
 */
import { randomUUID } from 'node:crypto';
import { PlaidError } from './errors.js';

const CHECKING = { name: 'Checking', mask: '4410', type: 'depository', subtype: 'checking' };

export function createLogin(
  { webhooks, today },
  { username = randomUUID(), bank = 'Redwood Credit Union', accounts = [{}], rows = [] } = {},
) {
  const ledger = new Map();

  function record(kind, row) {
    if (kind === 'removed') ledger.delete(row.id);
    else ledger.set(row.id, row);
    login.history.push({ kind, row });
    return row;
  }

  const login = {
    username,
    institution: { name: bank, institution_id: `ins_${bank.replace(/\W/g, '').toLowerCase()}` },
    accounts: accounts.map((account, index) => ({ ...CHECKING, balance: 500, ...account, index })),
    history: [],
    /** The Items that were exchanged and not removed: what Plaid would bill for. */
    items: new Set(),

    // Set these to steer Plaid's answers.
    pageSize: 500,
    updateStatus: 'HISTORICAL_UPDATE_COMPLETE',
    /** When Plaid last reached the bank; null means just now. */
    reachedAt: null,
    /** An error code that every read answers with. */
    error: null,
    /** Awaited before each call, as `(path, body)`. It may wait, or return an error code. */
    intercept: null,

    rows: () => [...ledger.values()],
    add: (row) =>
      record('added', { id: randomUUID(), account: 0, date: today(), pending: false, ...row }),
    modify: (id, changes) => record('modified', { ...ledger.get(id), ...changes }),
    remove: (id) => record('removed', ledger.get(id)),

    /** Posts a pending row as banks do: it is removed, and comes back under a new id. */
    post(id, changes) {
      const pending = login.remove(id);
      return login.add({
        ...pending,
        id: randomUUID(),
        pending: false,
        pending_id: id,
        authorized_date: pending.authorized_date ?? pending.date,
        ...changes,
      });
    },

    /** Sends a webhook for each of the login's Items; by default, that there is something to sync. */
    notify: (type = 'TRANSACTIONS', code = 'SYNC_UPDATES_AVAILABLE', fields = {}) =>
      Promise.all(
        [...login.items].map((item) =>
          webhooks.send(item.webhook, {
            webhook_type: type,
            webhook_code: code,
            item_id: item.id,
            ...fields,
          }),
        ),
      ),

    expire() {
      login.error = 'ITEM_LOGIN_REQUIRED';
      return login.notify('ITEM', 'ERROR', { error: new PlaidError(login.error).body });
    },
  };

  rows.forEach(login.add);
  return login;
}
