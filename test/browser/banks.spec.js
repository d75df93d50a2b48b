import { linkBank } from '../../dev/link-bank.js';
import { expect, test } from './support/fixtures.js';

const BANK = 'Redwood Credit Union';
const LUNCH = {
  id: 'lunch',
  merchant_name: 'Chipotle',
  amount: 12,
  code: 'FOOD_AND_DRINK_FAST_FOOD',
};
const COFFEE = { name: 'SQ *CAMPUS CAFE', amount: 4.5, code: 'FOOD_AND_DRINK_COFFEE' };
const ZELLE = { name: 'Zelle payment to Maya Chen 2093', code: 'TRANSFER_OUT_ACCOUNT_TRANSFER' };

/** Taps a button that opens Link, and there presses `choice`. */
async function throughLink(phone, button, choice) {
  const opening = phone.page.waitForEvent('popup');
  await phone.tap(button);
  const tab = await opening;
  await tab.getByRole('button', { name: choice }).click({ noWaitAfter: true });
  await expect.poll(() => tab.isClosed()).toBe(true);
}

async function openWithBank({ phone, server }, rows) {
  const student = await server.signUp();
  const linked = await linkBank(server, student, { rows });
  await phone.open(student);
  return { student, ...linked };
}

test('a bank is linked in onboarding, refused a second time, and unlinked', async ({
  phone,
  server,
}) => {
  await phone.open(await server.signUp({ onboarding_step: 3 }));
  await throughLink(phone, 'Link bank', 'Exit');
  await phone.sees('Not connected');
  await throughLink(phone, 'Try again', BANK);
  await phone.sees('$10.40 still pending');

  await phone.tap('Settings');
  await phone.tap(/^Linked banks/);
  await phone.sees('Student Checking ••4410');
  await phone.sees('Last synced just now');
  await throughLink(phone, 'Link another bank', BANK);
  await phone.sees(`${BANK} is already linked.`);
  await throughLink(phone, 'Sign in again', `Sign in to ${BANK}`);

  await phone.tap('Unlink');
  await phone.sees(`Unlink ${BANK}?`);
  await phone.tap('Unlink');
  await phone.sees('No bank linked');
  await phone.tap('Close');
  await phone.tap('Close');
  await phone.sees('No spending yet. Add your first purchase.');
});

test('Home follows a pending charge, an import, old data and an expired login', async ({
  phone,
  server,
}) => {
  const { login } = await openWithBank({ phone, server }, [
    { ...LUNCH, amount: 110, pending: true },
  ]);
  await phone.ringShows('$0', '$100');
  await phone.sees('Pending');
  await phone.sees('Pending charges will put you $10 over the limit.');

  login.post('lunch', { amount: 14 });
  login.updateStatus = 'INITIAL_UPDATE_COMPLETE';
  await login.notify();
  await phone.ringShows('$14', '$100');
  await phone.sees(/^Importing your history/);

  login.updateStatus = 'HISTORICAL_UPDATE_COMPLETE';
  login.reachedAt = '2026-10-05T10:00:00Z';
  await login.expire();
  await phone.sees(`Your login at ${BANK} has expired.`);
  await throughLink(phone, 'Sign in again', `Sign in to ${BANK}`);
  await phone.seesNo(`Your login at ${BANK} has expired.`);
  await phone.sees(/last updated 2 days ago/);
});

test('one duplicate is merged from Home, and another kept from its chip', async ({
  phone,
  server,
}) => {
  const { student } = await openWithBank({ phone, server }, [LUNCH, COFFEE]);
  await student.buy({ merchant: 'chipotle', amount_cents: 12_00, date: '2026-10-06' });
  await student.buy({ category: 'education', note: 'Study group' });
  await phone.ringShows('$33', '$100');
  await phone.sees('2 purchases may be here twice.');

  await phone.tap('Review');
  await phone.sees('“Study group”');
  await phone.tap('Merge');
  await phone.sees('Education · Bank');
  await phone.tap('Possible duplicate');
  await phone.tap('Keep both');

  await phone.seesNo('Pending upload');
  await phone.seesNo('Possible duplicate');
  await phone.ringShows('$28.50', '$100');
});

test('a payee and a merchant are filed once, and remembered', async ({ phone, server }) => {
  const { login } = await openWithBank({ phone, server }, [{ ...ZELLE, amount: 18 }, COFFEE]);
  await phone.sees('What was this for?');
  await phone.tap('Rent');
  await phone.ringShows('$22.50', '$100');

  await phone.tap(/^Campus Cafe/);
  await expect(phone.field('Amount')).toHaveCount(0);
  await phone.radio('Food').click();
  await phone.field('Always file this merchant here').click();
  await phone.tap('Save');
  await phone.sees('Food · Bank');
  await phone.seesNo('Pending upload');

  [{ ...ZELLE, amount: 20 }, COFFEE].forEach(login.add);
  await login.notify();
  await expect(phone.text('Housing · Bank')).toHaveCount(2);
  await expect(phone.text('Food · Bank')).toHaveCount(2);
  await phone.seesNo('What was this for?');
});
