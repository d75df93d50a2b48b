import { expect, test } from './support/fixtures.js';

test('the editor names each mistake, warns of items that do not add up, and saves once', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await phone.open(student);
  await phone.startPurchase({ Amount: '100,000.01', Date: '2026-10-08' });
  await phone.tap('Save');
  for (const message of [
    'Amount can be at most $100,000.',
    'Merchant can’t be empty.',
    'Choose a category.',
    'Date can’t be in the future.',
  ]) {
    await phone.sees(message);
  }

  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.tap('More categories');
  await expect(
    phone.page.getByRole('radiogroup', { name: 'Category' }).getByRole('radio'),
  ).toHaveCount(12);
  await phone.radio('Health').click();
  await phone.tap('+ Add item');
  await phone.fill({
    Amount: '$11.25',
    Merchant: 'CVS',
    Date: '2026-10-06',
    'Name of item 1': 'Tissues',
    'Price of item 1': '9.75',
  });
  await phone.sees('Items add up to $9.75, $1.50 less than the amount.');
  await phone.button('Save').evaluate((save) => [save.click(), save.click()]);

  await phone.ringShows('$11.25', '$100');
  await phone.seesNo('Pending upload');
  expect(await student.list('/transactions')).toMatchObject([
    {
      amount_cents: 11_25,
      category: 'health',
      date: '2026-10-06',
      items: [{ name: 'Tissues', price_cents: 9_75 }],
    },
  ]);
});

test('a usual is three taps, and a known merchant brings its category', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy();
  await student.buy();
  await phone.open(student);
  for (const name of ['Add a purchase', 'Campus Café $4.50', 'Save']) await phone.tap(name);
  await phone.ringShows('$13.50', '$100');

  await phone.startPurchase({ Amount: '.5', Merchant: 'cafe' });
  await phone.tap('Campus Café');
  await expect(phone.radio('Drink')).toBeChecked();
});

test('a refund lowers the ring, income leaves it alone, and Delete asks first', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy({ merchant: 'Target', amount_cents: 60_00, category: 'shopping' });
  await phone.open(student);
  for (const [fields, direction] of [
    [{ Amount: '25', Merchant: 'Target' }, 'Refund'],
    [{ Amount: '300', Merchant: 'Library job' }, 'Received'],
  ]) {
    await phone.startPurchase(fields);
    await phone.tap('Spent');
    await phone.radio(direction).click();
    await phone.tap('Save');
  }
  await phone.sees('+$300.00');
  await phone.ringShows('$35', '$100');

  await phone.tap(/^Target.* \$60\.00/);
  await phone.tap('Delete');
  await phone.sees('Delete this transaction?');
  await phone.tap('Delete');
  await phone.sees('$125 left');
});

test('the ring turns amber at 80% and red at 100%, live from another device', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await phone.open(student);
  const arc = phone.page
    .getByRole('img', { name: /spent this week/ })
    .locator('circle')
    .last();
  for (const [cents, color] of [
    [79_99, '#2E7D32'],
    [1, '#D97706'],
    [20_00, '#C62828'],
  ]) {
    await student.buy({ amount_cents: cents });
    await expect(arc).toHaveAttribute('stroke', color);
  }
  await student.buy();
  await phone.sees('$4.50 over');
});

test('Sunday night in California is still Sunday, and Monday starts a new week', async ({
  phone,
  server,
}) => {
  await phone.setTime('2026-10-04T21:00:00-07:00');
  const student = await server.signUp();
  await phone.open(student);
  await phone.addPurchase({ Amount: '40', Merchant: 'Safeway' });
  await phone.sees('Sep 28 – Oct 4');
  await expect.poll(() => student.list('/transactions')).toMatchObject([{ date: '2026-10-04' }]);

  await phone.setTime('2026-10-05T09:00:00-07:00');
  await phone.page.reload();
  await phone.addPurchase({ Amount: '10', Merchant: 'Chipotle' });
  await phone.sees('$90 left');
});

test('the second tap of a double tap on Save does not reach the tab bar', async ({
  phone,
  server,
}) => {
  await phone.open(await server.signUp());
  await phone.startPurchase({ Amount: '25', Merchant: 'Chipotle' }, 'Food');
  await phone.button('Save').dblclick();
  await phone.ringShows('$25', '$100');
  await expect(phone.page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
