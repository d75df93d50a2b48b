/**
 * A small server that speaks Plaid's protocol, so that the real client runs in dev and in tests.
 * It follows the `plaid` package's definitions and Plaid's documented errors.
 */
import { once } from 'node:events';
import express from 'express';
import { apiRoutes } from './api.js';
import { createLinks } from './links.js';
import { createLogin } from './login.js';
import { pageRoutes } from './pages.js';
import { createWebhooks } from './webhooks.js';

const CREDENTIALS = { PLAID_CLIENT_ID: 'stand-in-client', PLAID_SECRET: 'stand-in-plaid-secret' };

const todayInCalifornia = () =>
  new Date().toLocaleDateString('en-CA', { timeZone: 'America/Los_Angeles' });

/** `host` is where it listens and how its pages are addressed; `today` dates the sample rows. */
export async function startPlaid({ host = '127.0.0.1', today = todayInCalifornia } = {}) {
  const app = express();
  const server = app.listen(0, host);
  await once(server, 'listening');
  const url = `http://${host}:${server.address().port}`;

  const webhooks = await createWebhooks();
  const links = createLinks({ url, webhooks });
  const logins = new Map();

  function addLogin(options) {
    const login = createLogin({ webhooks, today }, options);
    logins.set(login.username, login);
    return login;
  }

  app.use(pageRoutes({ links, logins, addLogin, today }));
  app.use(apiRoutes({ links, webhooks, credentials: CREDENTIALS }));

  return {
    settings: { PLAID_URL: url, ...CREDENTIALS },
    /** Opens an online-banking login, whose methods play the bank's side. See login.js. */
    addLogin,
    /** The Link session behind a hosted URL: `{request, signIn(login), exit(), announce()}`. */
    linkAt: (hostedUrl) => links.byPage(hostedUrl.split('/').at(-1)),
    signWebhook: webhooks.sign,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
