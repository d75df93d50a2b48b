/** The endpoints of Plaid's API that Quarterjar calls. */
import { randomUUID } from 'node:crypto';
import express from 'express';
import { PlaidError, refuse } from './errors.js';
import { fullAccount } from './shapes.js';
import { syncPage } from './sync-page.js';

const describeItem = ({ id, login, webhook }) => ({
  item_id: id,
  institution_id: login.institution.institution_id,
  institution_name: login.institution.name,
  webhook,
  error: login.error && new PlaidError(login.error).body,
});

export function apiRoutes({ links, webhooks, credentials }) {
  /** An endpoint about one Item. */
  const onItem = (answer) => async (body, path) => {
    const item = links.itemOf(body.access_token);
    const code = await item.login.intercept?.(path, body);
    if (code) refuse(code);
    if (!item.login.items.has(item)) refuse('ITEM_NOT_FOUND');
    return answer(item, body);
  };

  /** An endpoint that also needs the bank's login to work. */
  const onWorkingItem = (answer) =>
    onItem((item, body) => (item.login.error ? refuse(item.login.error) : answer(item, body)));

  function createLink(body) {
    const { token, url, expiration } = links.create(body);
    return { link_token: token, expiration, ...(body.hosted_link && { hosted_link_url: url }) };
  }

  const endpoints = {
    '/link/token/create': (body, path) =>
      body.access_token ? onItem(() => createLink(body))(body, path) : createLink(body),
    '/link/token/get': ({ link_token }) => {
      const { expiration, session } = links.byToken(link_token);
      const hasEnded = session.results ?? session.exit;
      return { link_token, expiration, ...(hasEnded && { link_sessions: [session] }) };
    },
    '/item/public_token/exchange': async ({ public_token }, path) => {
      const item = links.exchange(public_token);
      await item.login.intercept?.(path, { public_token });
      return { access_token: item.accessToken, item_id: item.id };
    },
    '/item/get': onItem((item) => ({
      item: describeItem(item),
      status: { transactions: { last_successful_update: item.login.reachedAt ?? new Date() } },
    })),
    '/item/remove': onItem((item) => void item.login.items.delete(item)),
    '/accounts/get': onWorkingItem((item) => ({
      item: describeItem(item),
      accounts: item.login.accounts.map((account) => fullAccount(item, account)),
    })),
    '/transactions/sync': onWorkingItem(syncPage),
    '/webhook_verification_key/get': ({ key_id }) =>
      key_id === webhooks.key.kid
        ? { key: webhooks.key }
        : refuse('INVALID_WEBHOOK_VERIFICATION_KEY_ID'),
  };

  return express.Router().post(Object.keys(endpoints), express.json(), async (req, res) => {
    const request_id = randomUUID();
    try {
      const known =
        req.get('plaid-client-id') === credentials.PLAID_CLIENT_ID &&
        req.get('plaid-secret') === credentials.PLAID_SECRET;
      if (!known) refuse('INVALID_API_KEYS');
      res.json({ ...(await endpoints[req.path](req.body, req.path)), request_id });
    } catch (error) {
      if (!(error instanceof PlaidError)) throw error;
      res.status(error.status).json({ ...error.body, request_id });
    }
  });
}
