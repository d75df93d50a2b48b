/** The product's twelve acceptance checks. The other specs cover each feature in depth. */
import { addDays } from '@quarterjar/rules/days';
import { linkBank } from '../../dev/link-bank.js';
import { TODAY } from '../server.js';
import { getChartCard, measureFoodShare, waitForTrendLine } from './support/charts.js';
import { expect, test } from './support/fixtures.js';
import { watchNotifications } from './support/notifications.js';
import { recordSpeech } from './support/recording.js';

const BANK_ROWS = [
  { id: 'lunch', merchant_name: 'Chipotle', amount: 12, code: 'FOOD_AND_DRINK_FAST_FOOD' },
  { name: 'SQ *CAMPUS CAFE', amount: 4.5, code: 'FOOD_AND_DRINK_COFFEE' },
];

test('acceptance 1: budget ring', async ({ phone, server }) => {
  await phone.open(await server.signUp({ weekly_limit_cents: 100_00 }));
  await phone.addPurchase({ Amount: '25', Merchant: 'Chipotle' }, 'Food');

  await phone.ringShows('$25', '$100');
  await phone.sees('$75 left');
  await phone.sees('$15 a day is safe');
});

test('acceptance 2: amount validation', async ({ phone, server }) => {
  const student = await server.signUp();
  await phone.open(student);
  await phone.startPurchase({ Amount: '0', Merchant: 'Chipotle' }, 'Food');
  await phone.tap('Save');

  await phone.sees('Amount must be more than $0.');
  expect(await student.list('/transactions')).toEqual([]);
});

test('acceptance 3: category nudge', async ({ phone, server }) => {
  const student = await server.signUp();
  await student.post('/budgets', { category: 'food', weekly_cents: 20_00 });
  await student.buy({ category: 'food', amount_cents: 15_00 });
  const getTitles = await watchNotifications(phone);
  await phone.open(student);

  await phone.addPurchase({ Amount: '10', Merchant: 'Chipotle' }, 'Food');
  await expect.poll(getTitles).toEqual(['Over your Food budget']);

  await phone.addPurchase({ Amount: '5', Merchant: 'Taco truck' }, 'Food');
  await phone.ringShows('$30', '$100');
  await expect.poll(() => student.list('/transactions')).toHaveLength(3);
  await phone.seesNo('Pending upload');
  expect(await student.list('/nudges')).toMatchObject([{ category: 'food', shown: true }]);
  expect(await getTitles()).toEqual(['Over your Food budget']);
});

test('acceptance 4: bank sync', async ({ phone, server }) => {
  const student = await server.signUp();
  const { login } = await linkBank(server, student, { rows: [] });
  await phone.open(student);
  await phone.openTab('Activity');
  BANK_ROWS.forEach(login.add);

  for (let refreshCount = 0; refreshCount < 2; refreshCount += 1) {
    const syncResponse = phone.page.waitForResponse(/\/banks\/.*\/sync$/);
    await phone.tap('Refresh');
    await syncResponse;
    await expect(phone.button('Refresh')).toBeEnabled();
    await expect(phone.page.getByRole('button', { name: /· Bank/ })).toHaveCount(2);
  }
  await phone.openTab('Home');
  await phone.ringShows('$16.50', '$100');
});

test('acceptance 5: sync removal', async ({ phone, server }) => {
  const student = await server.signUp();
  const { login } = await linkBank(server, student, { rows: BANK_ROWS });
  await phone.open(student);
  await phone.sees('Chipotle');

  login.remove('lunch');
  await phone.tap('Refresh');

  await phone.seesNo('Chipotle');
  await phone.ringShows('$4.50', '$100');
});

test('acceptance 6: voice parsing', async ({ phone, server, context }) => {
  await context.grantPermissions(['microphone']);
  server.standIns.speech.reset();
  server.standIns.speech.script('Coffee at Campus Café, four fifty, one latte');
  await phone.open(await server.signUp());
  await phone.tap('Add a purchase');
  await phone.tap(/^Speak/);
  await recordSpeech(phone);

  await expect(phone.field('Merchant')).toHaveValue('Campus Café');
  await expect(phone.field('Amount')).toHaveValue('4.50');
  await expect(phone.field('Name of item 1')).toHaveValue('Latte');
});

test('acceptance 7: receipt permission denied', async ({ phone, server, context }) => {
  // Chromium denies every permission that is not in this list.
  await context.grantPermissions([]);
  await phone.open(await server.signUp());
  await phone.tap('Add a purchase');
  await phone.tap(/^Scan receipt/);

  await phone.sees('Allow camera access in Settings to scan your receipts.');
  await expect(phone.button('Open Settings')).toBeVisible();
  await phone.tap('Manual');
  await expect(phone.heading('New purchase')).toBeVisible();
});

test('acceptance 8: trend ranges', async ({ phone, server }) => {
  const student = await server.signUp();
  for (const [daysAgo, amount_cents, category] of [
    [0, 12_25, 'food'],
    [3, -500_00, 'income'],
    [4, 80_00, 'transfer'],
    [6, 7_75, 'food'],
    [7, 10_00, 'food'],
    [29, 30_01, 'groceries'],
    [30, 19_99, 'groceries'],
    [59, 40_00, 'groceries'],
  ]) {
    await student.buy({ date: addDays(TODAY, -daysAgo), amount_cents, category });
  }
  await phone.open(student);
  await phone.openTab('Insights');

  for (const [dayCount, expectedTotal, expectedFoodShare] of [
    [7, '$20.00', 1],
    [30, '$60.01', 0.5],
    [90, '$120.00', 0.25],
  ]) {
    await phone.radio(`${dayCount} days`).click();
    const trendCard = getChartCard(phone, `Spending in the last ${dayCount} days`);
    await expect(trendCard.getByText(expectedTotal, { exact: true })).toBeVisible();
    await expect.poll(() => measureFoodShare(phone)).toBeCloseTo(expectedFoodShare, 1);
    await waitForTrendLine(phone, dayCount);
  }
});

test('acceptance 9: chat offline', async ({ phone, server }) => {
  const offlineBanner = 'You’re offline. Chat needs a connection.';
  await phone.open(await server.signUp());
  await phone.ringShows('$0', '$100');
  await phone.setOffline(true);

  await phone.tap('Chat');
  await phone.fill({ Message: 'Am I on track?' });
  await phone.sees(offlineBanner);
  await expect(phone.button('Send')).toBeDisabled();

  await phone.setOffline(false);
  await expect(phone.button('Send')).toBeEnabled();
  await phone.seesNo(offlineBanner);
});

test('acceptance 10: student mode', async ({ phone, server }) => {
  await phone.open(await server.signUp({ campus_id: 'davis' }));
  await phone.openTab('Tips');
  await phone.sees('Your AggieCard is a bus pass');
  await phone.sees('File the FAFSA every year');

  await phone.openTab('Home');
  await phone.tap('Settings');
  await phone.tap(/^Campus/);
  await phone.radio('Other / none').click();
  await expect(phone.button(/^Campus/)).toBeVisible();
  await phone.tap('Close');

  await expect(phone.page.getByRole('tab', { name: 'Budgets' })).toBeVisible();
  await expect(phone.page.getByRole('tab', { name: 'Tips' })).toHaveCount(0);
});

test('acceptance 11: offline manual entry', async ({ phone, server }) => {
  const student = await server.signUp();
  await phone.open(student);
  await phone.ringShows('$0', '$100');
  await phone.setOffline(true);
  await phone.addPurchase({ Amount: '2.75', Merchant: 'Taco truck' });
  await phone.sees('Pending upload');
  expect(await student.list('/transactions')).toEqual([]);

  await phone.setOffline(false);
  await phone.seesNo('Pending upload');
  expect(await student.list('/transactions')).toMatchObject([
    { merchant: 'Taco truck', amount_cents: 2_75 },
  ]);
});

test('acceptance 12: account deletion', async ({ phone, server }) => {
  const student = await server.signUp();
  await student.buy();
  await phone.open(student);
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.tap('Delete everything');
  await phone.tap('Delete for good');
  await phone.sees('Your account is deleted');

  await phone.tap('Sign in');
  await phone.signIn(student);
  await expect(phone.page.getByRole('alert')).toContainText(/e-mail.*password/i);
  expect(await server.db('transactions').where({ user_id: student.id })).toEqual([]);
});
