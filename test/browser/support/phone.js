/** What a student does in the app, in the words that the tests use. */
import { expect } from '@playwright/test';
import { PASSWORD } from '../../server.js';
import { openApp } from './browser.js';

export function createPhone(page, site) {
  const shown = (locator) => locator.filter({ visible: true });
  // A modal screen comes last in the page, so `last` prefers it to the tab beneath.
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true }).last();

  const phone = {
    page,
    open: (student) => openApp(page, site, student),
    button: byRole('button'),
    radio: byRole('radio'),
    heading: byRole('heading'),
    field: (label) => shown(page.getByLabel(label, { exact: true })).last(),
    text: (text) => shown(page.getByText(text, { exact: true })),
    sees: (text) => expect(phone.text(text).last()).toBeVisible(),
    seesNo: (text) => expect(phone.text(text)).toHaveCount(0),
    tap: (name) => phone.button(name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),

    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) await phone.field(label).fill(value);
    },

    async startPurchase(fields, category) {
      await phone.tap('Add a purchase');
      await phone.tap(/^Manual/);
      await phone.fill(fields);
      if (category) await phone.radio(category).click();
    },

    /** Logs a purchase by hand. `fields` are by label: `{Amount: '25', Merchant: 'Chipotle'}`. */
    async addPurchase(fields, category = 'Food') {
      await phone.startPurchase(fields, category);
      await phone.tap('Save');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },

    async signIn({ email }, password = PASSWORD) {
      await phone.fill({ 'E-mail': email, Password: password });
      await phone.tap('Sign in');
    },

    ringShows: (spent, limit) =>
      expect(
        page.getByRole('img', { name: `${spent} of ${limit} spent this week`, exact: true }),
      ).toBeVisible(),

    /** Airplane mode. The app's own files still load, as they do when it is installed. */
    async setOffline(offline) {
      await page.context().setOffline(offline);
      if (!offline) return page.unroute(`${site.url}/**`);
      // Chromium takes a page that Playwright served for a public one, which may not call loopback.
      await page.context().grantPermissions(['local-network-access']);
      await page.route(`${site.url}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
    },
  };
  return phone;
}
