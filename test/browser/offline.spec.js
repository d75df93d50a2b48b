import { expect, test } from './support/fixtures.js';

test('offline adds, edits and deletes survive a restart and replay in order', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy();
  await student.buy({ merchant: 'Sharetea', amount_cents: 6_50 });
  await phone.open(student);
  await phone.ringShows('$11', '$100');

  await phone.setOffline(true);
  await phone.addPurchase({ Amount: '9', Merchant: 'Taco truck' });
  await phone.tap(/^Taco truck/);
  await phone.fill({ Amount: '12' });
  for (const name of ['Save', /^Sharetea/, 'Delete', 'Delete']) await phone.tap(name);
  await phone.ringShows('$16.50', '$100');

  await phone.page.reload();
  await phone.ringShows('$16.50', '$100');
  await phone.sees('You’re offline. Changes will upload when you reconnect.');
  await phone.setOffline(false);
  await phone.seesNo('Pending upload');
  expect(await student.list('/transactions')).toMatchObject([
    { amount_cents: 12_00 },
    { amount_cents: 4_50 },
  ]);
});

test('a refused entry shows why, holds back no other, and can be edited or discarded', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await phone.open(student);
  // The phone's clock is now a day fast, so the server refuses what it dates today.
  server.clock.set('2026-10-06T12:00:00-07:00');
  await phone.addPurchase({ Amount: '5', Merchant: 'Mistake' });
  await phone.addPurchase({ Amount: '9', Merchant: 'Taco truck' });
  await phone.addPurchase({ Amount: '3', Merchant: 'Bagels', Date: '2026-10-05' });
  await phone.sees('2 changes couldn’t be saved.');
  await expect.poll(() => student.list('/transactions')).toMatchObject([{ merchant: 'Bagels' }]);

  await phone.tap('Review');
  await phone.sees('Date can’t be in the future.');
  await phone.tap('Edit');
  await phone.fill({ Date: '2026-10-06' });
  for (const name of ['Save', 'Review', 'Discard']) await phone.tap(name);

  await phone.ringShows('$12', '$100');
  await expect
    .poll(() => student.list('/transactions'))
    .toMatchObject([{ merchant: 'Taco truck' }, { merchant: 'Bagels' }]);
});
