/** Hosted Link sessions, and the Items that their public tokens are exchanged for. */
import { randomUUID } from 'node:crypto';
import { refuse } from './errors.js';
import { linkedAccount } from './shapes.js';

const LINK_LIFETIME_MS = 30 * 60_000;

function checkRequest(request) {
  const { client_name, language, country_codes, user, products, access_token } = request;
  const required = [client_name, language, country_codes, user?.client_user_id];
  if (!required.every(Boolean) || !(products || access_token)) refuse('MISSING_FIELDS');

  const { is_mobile_app, completion_redirect_uri } = request.hosted_link ?? {};
  if (is_mobile_app && !(completion_redirect_uri && request.redirect_uri)) refuse('INVALID_FIELD');
}

export function createLinks({ url, webhooks }) {
  const links = new Map();
  const unexchanged = new Map();
  const items = new Map();

  const itemOf = (accessToken) => items.get(accessToken) ?? refuse('INVALID_ACCESS_TOKEN');

  function addItem(login, request) {
    const item = { id: randomUUID(), login, webhook: request.webhook };
    const publicToken = `public-sandbox-${randomUUID()}`;
    unexchanged.set(publicToken, item);
    return {
      public_token: publicToken,
      institution: login.institution,
      accounts: login.accounts.map((account) => linkedAccount(item, account)),
    };
  }

  function create(request) {
    checkRequest(request);
    const page = randomUUID();
    const session = { link_session_id: randomUUID(), finished_at: null };
    const finish = (outcome) => Object.assign(session, { finished_at: new Date() }, outcome);

    const link = {
      request,
      session,
      token: `link-sandbox-${page}`,
      url: `${url}/hl/${page}`,
      expiration: new Date(Date.now() + LINK_LIFETIME_MS),
      /** In update mode, the login that is being repaired. */
      repairs: request.access_token && itemOf(request.access_token).login,
      signIn(login = link.repairs) {
        if (link.repairs) login.error = null;
        finish({ results: { item_add_results: link.repairs ? [] : [addItem(login, request)] } });
      },
      exit: () => finish({ exit: { error: null, metadata: { status: 'requires_credentials' } } }),
      announce: () =>
        webhooks.send(request.webhook, {
          webhook_type: 'LINK',
          webhook_code: 'SESSION_FINISHED',
          status: session.exit ? 'EXITED' : 'SUCCESS',
          link_session_id: session.link_session_id,
          link_token: link.token,
          public_tokens: session.results?.item_add_results.map((added) => added.public_token),
        }),
    };
    links.set(link.token, link);
    return link;
  }

  function exchange(publicToken) {
    const item = unexchanged.get(publicToken) ?? refuse('INVALID_PUBLIC_TOKEN');
    unexchanged.delete(publicToken);
    item.accessToken = `access-sandbox-${randomUUID()}`;
    items.set(item.accessToken, item);
    item.login.items.add(item);
    return item;
  }

  return {
    create,
    exchange,
    itemOf,
    byToken: (token) => links.get(token) ?? refuse('INVALID_LINK_TOKEN'),
    byPage: (page) => links.get(`link-sandbox-${page}`),
  };
}
