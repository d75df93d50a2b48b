import { measureFoodShare, waitForTrendLine } from './support/charts.js';
import { expect, test } from './support/fixtures.js';

/** Returns a function that tells whether any script loaded so far holds Skia or victory-native. */
function watchForEngine(page) {
  const scripts = [];
  page.on('response', (answer) => answer.url().endsWith('.js') && scripts.push(answer.text()));
  return async () => (await Promise.all(scripts)).some((code) => /CanvasKit|PolarChart/.test(code));
}

/** Opens Home with $10 of food and $30 of groceries, both bought today. */
async function openWithPurchases(phone, server) {
  const student = await server.signUp();
  await student.buy({ merchant: 'Chipotle', amount_cents: 10_00, category: 'food' });
  await student.buy({ merchant: 'Safeway', amount_cents: 30_00, category: 'groceries' });
  await phone.open(student);
  await phone.ringShows('$40', '$100');
}

test('the chart engine loads with Insights, not with Home', async ({ phone, server }) => {
  const hasEngine = watchForEngine(phone.page);
  await openWithPurchases(phone, server);
  expect(await hasEngine()).toBe(false);

  await phone.openTab('Insights');
  await expect.poll(hasEngine).toBe(true);
});

test('touch and arrow keys select a day on the line', async ({ phone, server }) => {
  await openWithPurchases(phone, server);
  await phone.openTab('Insights');
  await waitForTrendLine(phone, 7);

  const line = phone.page.getByRole('slider', { name: 'Spending by day' });
  const { width } = await line.boundingBox();
  await line.click({ position: { x: width - 3, y: 60 } });
  await phone.sees('Today: $40.00');
  await line.press('ArrowLeft');
  await phone.sees('Yesterday: $0.00');
});

test('a legend row opens the transactions of its category', async ({ phone, server }) => {
  await openWithPurchases(phone, server);
  await phone.openTab('Insights');
  await phone.tap(/^Groceries \$30.00/);

  await phone.sees('Transactions');
  await expect(phone.button(/^Safeway/)).toBeVisible();
  await expect(phone.button(/^Chipotle/)).toHaveCount(0);
});

test('the charts include a purchase logged offline', async ({ phone, server }) => {
  await openWithPurchases(phone, server);
  await phone.openTab('Insights');
  await expect.poll(() => measureFoodShare(phone)).toBeCloseTo(0.25, 1);

  await phone.setOffline(true);
  await phone.openTab('Home');
  await phone.addPurchase({ Amount: '20', Merchant: 'Taco truck' }, 'Food');
  await phone.openTab('Insights');
  await phone.sees('$60.00');
  await expect.poll(() => measureFoodShare(phone)).toBeCloseTo(0.5, 1);
});

test('an empty range says so, and the summaries step back a week at a time', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy({ date: '2026-09-28', amount_cents: 52_10, category: 'food' });
  await student.buy({ date: '2026-09-29', amount_cents: 4_50, category: 'drink' });
  await student.buy({ date: '2026-09-27', amount_cents: 76_60, category: 'groceries' });
  await phone.open(student);
  await phone.openTab('Insights');

  await phone.sees('No spending in the last 7 days');
  for (const line of [
    'Last week · Sep 28 – Oct 4',
    '$56.60',
    '$20.00 less than the week before',
    'Top category: Food, $52.10',
  ]) {
    await phone.sees(line);
  }

  await phone.tap('Earlier week');
  await phone.sees('2 weeks ago · Sep 21 – 27');
  await phone.sees('No spending the week before');
  await expect(phone.button('Earlier week')).toBeDisabled();
});

test('a category with a net refund has no donut slice', async ({ phone, server }) => {
  const student = await server.signUp();
  await student.buy({ amount_cents: 10_00, category: 'food' });
  await student.buy({ amount_cents: 10_00, category: 'groceries' });
  await student.buy({ amount_cents: -45_00, category: 'groceries' });
  await phone.open(student);
  await phone.openTab('Insights');

  await expect.poll(() => measureFoodShare(phone)).toBe(1);
});
