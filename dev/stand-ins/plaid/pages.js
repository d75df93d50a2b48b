/** The stand-in's two pages: Link, and at `/` a console that plays the bank's side. */
import express from 'express';
import { COFFEE, SAMPLE_BANKS, sampleBank } from './sample-banks.js';

const escape = (text) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const page = (title, body) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title}</title><link rel="icon" href="data:,">
<style>
  body { font: 16px system-ui; max-width: 24rem; margin: 2rem auto; padding: 0 1rem }
  button, input { font: inherit; box-sizing: border-box; width: 100%; padding: .8rem; margin: .3rem 0 }
  form { margin: 1.5rem 0 }
</style>
<main><p>Plaid stand-in. No real bank is involved.</p><h1>${title}</h1>${body}</main></html>`;

const form = (...fields) => `<form method="post">${fields.join('')}</form>`;
const button = (name) => (label) => `<button name="${name}" value="${label}">${label}</button>`;

const linkForms = ({ repairs }) =>
  (repairs
    ? form(button('repair')(`Sign in to ${escape(repairs.institution.name)}`))
    : form(...SAMPLE_BANKS.map(button('bank'))) +
      form('<label>Username <input name="username" required></label><button>Sign in</button>')) +
  form(button('exit')('Exit'));

const thenNotify = (change) => (login) => {
  change(login, login.rows());
  return login.notify();
};

const CONSOLE_ACTIONS = {
  'Charge a coffee': thenNotify((login) => login.add({ ...COFFEE, pending: true })),
  'Post pending charges': thenNotify((login, rows) =>
    rows.filter((row) => row.pending).forEach((row) => login.post(row.id)),
  ),
  'Add $1 to the last row': thenNotify((login, rows) =>
    rows.slice(-1).forEach((row) => login.modify(row.id, { amount: row.amount + 1 })),
  ),
  'Remove the last row': thenNotify((login, rows) =>
    rows.slice(-1).forEach((row) => login.remove(row.id)),
  ),
  'Expire the login': (login) => login.expire(),
};

const consoleForm = (login) =>
  form(
    `<h2>${escape(login.institution.name)}</h2>`,
    `<input type="hidden" name="username" value="${escape(login.username)}">`,
    ...Object.keys(CONSOLE_ACTIONS).map(button('action')),
  );

export function pageRoutes({ links, logins, addLogin, today }) {
  /** A student has one login at each sample bank, so choosing it again links the same accounts. */
  function sampleLogin(link, bank) {
    const username = `${link.request.user.client_user_id} at ${bank}`;
    return logins.get(username) ?? addLogin({ username, ...sampleBank(bank, today()) });
  }

  const router = express.Router().use(express.urlencoded());

  router.param('page', (req, res, next, id) => {
    req.link = links.byPage(id);
    if (req.link) next();
    else res.status(404).send(page('This link has expired', ''));
  });

  router.get('/hl/:page', (req, res) => res.send(page('Link your bank', linkForms(req.link))));

  router.post('/hl/:page', async ({ link, body }, res) => {
    const login = body.bank ? sampleLogin(link, body.bank) : logins.get(body.username);
    if (body.exit) link.exit();
    else if (login || link.repairs) link.signIn(login);
    else return res.status(401).send(page('No such username', linkForms(link)));

    await link.announce();
    res.redirect(303, link.request.hosted_link.completion_redirect_uri);
  });

  router.get('/', (_req, res) => {
    const linked = [...logins.values()].filter((login) => login.items.size > 0);
    res.send(page('Play the bank', linked.map(consoleForm).join('') || 'Link a bank first.'));
  });

  router.post('/', async ({ body }, res) => {
    await CONSOLE_ACTIONS[body.action](logins.get(body.username));
    res.redirect(303, '/');
  });

  return router;
}
