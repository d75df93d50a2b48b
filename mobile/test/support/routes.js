/** The stand-in's routes for accounts and records, with the real server's paths and shapes. */
import { randomUUID } from 'node:crypto';
import { newestFirst } from '@quarterjar/rules/lists';

export class Refusal extends Error {
  constructor(status, message, { code = 'refused', fields } = {}) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

/** What a transaction has unless it says otherwise. */
export const ROW_DEFAULTS = {
  source: 'manual',
  currency: 'USD',
  pending: false,
  note: '',
  items: [],
  receipt_image_path: null,
  duplicate_of: null,
};

const wholeList = (data) => ({ data, next_cursor: null });

function transactionOf({ account, id }) {
  const row = account.list('transactions').find((each) => each.id === id);
  if (!row) throw new Refusal(404, 'That transaction doesn’t exist.');
  return row;
}

export function createRoutes(server) {
  function startSession(account) {
    const token = randomUUID();
    server.sessions.set(token, account);
    return { token, profile: account.profile };
  }

  return {
    'POST /auth/signup'({ body }) {
      if (!server.accounts.has(body.email)) return startSession(server.addAccount(body));
      throw new Refusal(409, 'That e-mail address already has an account.');
    },
    'POST /auth/login'({ body }) {
      const account = server.accounts.get(body.email);
      if (account?.password === body.password) return startSession(account);
      throw new Refusal(401, 'That e-mail and password don’t match.');
    },
    'POST /auth/logout': ({ token }) => void server.sessions.delete(token),
    'DELETE /account'({ account, token }) {
      server.accounts.delete(account.email);
      server.sessions.delete(token);
    },

    'GET /campuses': () => wholeList([{ id: 'davis', name: 'UC Davis' }]),
    'GET /profile': ({ account }) => account.profile,
    'PATCH /profile': ({ account, body }) =>
      Object.assign(
        account.profile,
        'campus_id' in body && { student_mode: Boolean(body.campus_id) },
        body,
      ),

    'GET /transactions'({ account, query: { from = '0', to = '9' } }) {
      const rows = account.list('transactions').filter(({ date }) => from <= date && date <= to);
      return wholeList(rows.sort(newestFirst));
    },
    'POST /transactions'({ account, body }) {
      const first = account.changes.find(({ id }) => id === body.id);
      return first?.record ?? account.put('transactions', { ...ROW_DEFAULTS, ...body });
    },
    'PATCH /transactions/:id': ({ body, ...request }) =>
      request.account.put('transactions', { ...transactionOf(request), ...body }),
    'DELETE /transactions/:id': (request) =>
      request.account.remove('transactions', transactionOf(request).id),

    'GET /changes': ({ account, query: { cursor } }) => ({
      reset: !cursor,
      profile: account.profile,
      data: account.changes.slice(Number(cursor ?? 0)),
      next_cursor: String(account.changes.length),
      has_more: false,
    }),
  };
}
