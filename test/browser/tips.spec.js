import { expect, test } from './support/fixtures.js';

const firstTip = ({ page }) => page.getByRole('heading', { level: 3 }).first();

test('tips follow the biggest category, and stay on the phone once seen', async ({
  phone,
  server,
}) => {
  const student = await server.signUp({ campus_id: 'davis' });
  await student.buy({ category: 'shopping', amount_cents: 20_00 });
  await phone.open(student);
  await phone.openTab('Tips');
  await expect(firstTip(phone)).toHaveText('Try Aggie Reuse first');

  await phone.setOffline(true);
  await phone.page.reload();
  await phone.addPurchase({ Amount: '25', Merchant: 'Chipotle' });
  await phone.openTab('Tips');
  await expect(firstTip(phone)).toHaveText('Spend Aggie Cash first');

  await student.patch('/profile', { campus_id: 'merced' });
  await phone.setOffline(false);
  await expect(firstTip(phone)).toHaveText('Spend Cat Dollars first');
});
