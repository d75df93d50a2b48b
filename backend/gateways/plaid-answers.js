/** The least that each of Plaid's answers must hold for us to act on it, by the client's method. */
import * as z from 'zod';

const list = (shape) => z.array(z.object(shape));
const accounts = list({ account_id: z.string() });

const transactions = list({
  transaction_id: z.string(),
  account_id: z.string(),
  amount: z.number(),
  date: z.iso.date(),
  authorized_date: z.iso.date().nullish(),
  pending: z.boolean(),
});

const lastUpdate = z.object({ last_successful_update: z.iso.datetime({ offset: true }) });

export const ANSWERS = {
  linkTokenCreate: z.object({ link_token: z.string(), hosted_link_url: z.url() }),
  linkTokenGet: z.object({ link_sessions: list({}).nullish() }),
  itemPublicTokenExchange: z.object({ access_token: z.string(), item_id: z.string() }),
  accountsGet: z.object({ accounts }),
  itemGet: z.object({ status: z.object({ transactions: lastUpdate }) }),
  transactionsSync: z.object({
    accounts: accounts.optional(),
    added: transactions,
    modified: transactions,
    removed: list({ transaction_id: z.string() }),
    next_cursor: z.string(),
    has_more: z.boolean(),
  }),
  itemRemove: z.object({}),
  webhookVerificationKeyGet: z.object({ key: z.object({}) }),
};
