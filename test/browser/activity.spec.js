import { addDays } from '@quarterjar/rules/days';
import { TODAY } from '../server.js';
import { expect, test } from './support/fixtures.js';

test('transactions are grouped by day, searched and filtered', async ({ phone, server }) => {
  const student = await server.signUp();
  await student.buy({ source: 'voice' });
  await student.buy({ merchant: 'Taco truck', category: 'food', amount_cents: 9_00 });
  await student.buy({ merchant: 'Café Rio', category: 'food', date: '2024-03-01' });
  await phone.open(student);
  await phone.openTab('Activity');
  const rows = phone.page.getByRole('button', { name: / · / });
  await expect(phone.heading('Today').locator('..')).toHaveText('Today$13.50');
  await phone.sees('Fri, Mar 1, 2024');

  await phone.fill({ 'Search merchants': 'CAFE' });
  await expect(rows).toHaveText([/Campus Café/, /Café Rio/]);
  await phone.tap('All categories');
  await phone.radio('Food').click();
  await expect(rows).toHaveText([/Café Rio/]);
  await phone.tap('All sources');
  await phone.radio('Voice').click();
  await phone.sees('Nothing matches');
});

test('the list pages to the very first purchase, which can be edited and deleted', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await Promise.all(
    Array.from({ length: 130 }, (_, n) => student.buy({ date: addDays(TODAY, -180 - n) })),
  );
  await student.buy({ merchant: 'First ever', date: '2022-09-20' });
  await phone.open(student);
  await phone.openTab('Activity');

  await phone.page.mouse.move(200, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    await expect(phone.text('First ever')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await phone.tap(/^First ever/);
  await phone.fill({ Merchant: 'Move-in day' });
  for (const name of ['Save', /^Move-in day/, 'Delete', 'Delete']) await phone.tap(name);
  await expect.poll(() => student.list('/transactions?to=2023-01-01')).toEqual([]);
  await phone.seesNo(/^(Move-in day|First ever)$/);
});
