import { LINK_DONE_PATH } from '@quarterjar/rules/bank-link';
import { flag, id, record } from '@quarterjar/rules/schemas/fields';
import { conflict, notFound } from '../core/errors.js';
import { wholeList } from '../core/paging.js';
import { finishLink } from './finish-link.js';
import { banksOf, getBank } from './queries.js';
import { startLink } from './start-link.js';
import { syncBank } from './sync.js';
import { unlinkBank } from './unlink.js';
import { receiveWebhook } from './webhooks.js';

const idsOf = ({ student, params }) => ({ studentId: student.id, bankId: params.id });

async function answerLink(context, { student, body }) {
  const link = await finishLink(context, { studentId: student.id, linkId: body.link_id });
  if (!link) throw notFound('link');
  const { state, bankId } = link;
  if (state === 'expired') {
    throw conflict('link_expired', 'That bank sign-in has expired. Please start again.');
  }
  if (!bankId) return (response) => response.status(202).json({ state });

  const bank = await getBank(context.db, { studentId: student.id, bankId });
  if (state !== 'duplicate') return bank;
  throw conflict('already_linked', `${bank.institution_name} is already linked.`, {
    bank_id: bank.id,
  });
}

export const routes = [
  {
    route: 'POST /banks/link-token',
    body: record({
      bank_id: id('The bank’s id').nullish(),
      browser_sheet: flag('Browser sheet').default(false),
    }),
    status: 201,
    handle: (context, { student, body }) => startLink(context, student, body),
  },
  {
    route: 'POST /banks',
    body: record({ link_id: id('The link’s id') }),
    status: 201,
    handle: answerLink,
  },
  {
    route: 'GET /banks',
    handle: async ({ db }, { student }) =>
      wholeList(await banksOf(db, student.id).orderBy('created_at')),
  },
  {
    route: 'POST /banks/:id/sync',
    async handle(context, request) {
      await syncBank(context, idsOf(request));
      return getBank(context.db, idsOf(request));
    },
  },
  {
    route: 'DELETE /banks/:id',
    handle: (context, request) => unlinkBank(context, idsOf(request)),
  },
  {
    route: 'POST /webhooks/plaid',
    open: true,
    rawBody: true,
    status: 200,
    handle: (context, { headers, body }) =>
      receiveWebhook(context, headers['plaid-verification'], body),
  },
  {
    route: `GET ${LINK_DONE_PATH}`,
    open: true,
    handle: () => (response) =>
      response
        // The app opened this tab, and may close it only while they stay related.
        .set('Cross-Origin-Opener-Policy', 'unsafe-none')
        .sendFile('link-done.html', { root: import.meta.dirname }),
  },
].map((route) => ({ ...route, needs: 'plaid' }));
