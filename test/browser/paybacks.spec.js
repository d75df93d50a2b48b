import { linkBank } from '../../dev/link-bank.js';
import { payBack, splitWith } from '../../dev/split.js';
import { TODAY } from '../server.js';
import { expect, test } from './support/fixtures.js';

const incoming = (name, dollars) => ({
  name,
  amount: -dollars,
  code: 'TRANSFER_IN_TRANSFER_IN_FROM_APPS',
});

test('a student splits dinner, is paid back by Zelle and in cash, and writes off the rest', async ({
  phone,
  server,
}) => {
  const student = await server.signUp({ weekly_limit_cents: 50_00 });
  await phone.open(student);
  await phone.startPurchase({ Merchant: 'Thai Canteen' }, 'Food');
  await phone.tap('Split with friends');
  await phone.sees('Enter the amount first.');
  await phone.fill({ Amount: '54.01' });
  await phone.tap('Split with friends');
  await phone.tap('Another friend');
  await phone.fill({ 'Name of friend 1': ' Maya ', 'Name of friend 2': 'Sam' });
  await phone.radio('By amount').click();
  await phone.fill({ 'Share of friend 1': '$40' });
  await phone.tap('Done');
  await phone.sees('Your friends’ shares add up to $58.00, more than the $54.01 purchase.');
  await phone.radio('Evenly').click();
  await phone.sees('You pay $18.01');
  await phone.tap('Done');
  await phone.tap('Save');
  await phone.ringShows('$18.01', '$50');
  await phone.sees('Your share $18.01');

  await linkBank(server, student, { rows: [incoming('Zelle payment from Maya Chen 2093', 18)] });
  await phone.tap('Yes, from Maya');
  await phone.tap(/^Zelle from Maya Chen/);
  await phone.radio('Food').click();
  await phone.tap('Save');
  await phone.sees('Food · Bank');
  await phone.ringShows('$18.01', '$50');

  await phone.openTab('Budgets');
  await phone.tap('Owed to you $18.00 from Sam');
  await phone.tap(/^Sam/);
  await phone.tap('Record a payment');
  await phone.fill({ Amount: '20' });
  await phone.tap('Save');
  await phone.sees('Sam owes only $18.00.');
  await phone.fill({ Amount: '10' });
  await phone.tap('Save');
  await phone.sees('Owes you $8.00');
  await phone.tap(/^Write off:/);
  await phone.tap('Write off');
  await phone.tap('Close');
  await phone.sees('All settled');

  await expect.poll(() => student.list('/paybacks')).toHaveLength(3);
  await phone.open();
  await phone.ringShows('$26.01', '$50');
  expect(await student.list('/nudges')).toEqual([]);
});

test('offline, a purchase cannot drop below its shares, and one deposit settles two friends', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  const ride = await student.buy({ merchant: 'Lyft', amount_cents: 90_00 });
  await splitWith(student, ride, { Maya: 30_00, Sam: 30_00 });
  await phone.open(student);
  await phone.ringShows('$30', '$100');
  await phone.setOffline(true);

  await phone.tap(/^Lyft/);
  await phone.fill({ Amount: '10' });
  await phone.tap('Save');
  await phone.sees('Your friends’ shares add up to $60.00, more than the $10.00 purchase.');
  await phone.tap(/^Split with Maya and Sam/);
  await phone.radio('Evenly').click();
  await phone.tap('Done');
  await phone.tap('Save');
  await phone.ringShows('$3.34', '$100');

  await phone.startPurchase({ Amount: '6.66', Merchant: 'Cash out' });
  await phone.tap('Spent');
  await phone.radio('Received').click();
  for (const name of ['$3.33 from Maya', '$3.33 from Sam']) {
    await phone.page.getByRole('checkbox', { name }).click();
  }
  await phone.tap('Save');
  await phone.sees('Payback');

  await phone.setOffline(false);
  const settled = { kind: 'transfer', amount_cents: 3_33 };
  await expect.poll(() => student.list('/paybacks')).toMatchObject([settled, settled]);

  await phone.setOffline(true);
  await phone.tap(/^Lyft/);
  await phone.tap('Delete');
  await phone.sees('Lyft, $10.00. What your friends owe on it goes too.');
  await phone.tap('Delete');
  await phone.openTab('Budgets');
  await phone.tap(/^Owed to you/);
  await phone.sees('Paid for the table?');
});

test('a payment recorded by hand is matched to its bank row, and a declined row stays declined', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  const split = await splitWith(student, await student.buy({ amount_cents: 40_00 }), {
    Maya: 18_00,
    Sam: 12_00,
  });
  await payBack(student, split, 'Maya', { kind: 'cash', amount_cents: 18_00, date: TODAY });
  await linkBank(server, student, {
    rows: [incoming('Zelle from Maya Chen', 18), { ...incoming('Venmo', 12), date: '2026-10-06' }],
  });
  await phone.open(student);

  await phone.tap('Same payment');
  await phone.sees('Is this Sam paying you back?');
  await phone.tap('No');
  await phone.seesNo('Is this Sam paying you back?');

  await expect.poll(async () => (await student.list('/splits'))[0].declined_ids).toHaveLength(1);
  expect(await student.list('/paybacks')).toMatchObject([
    { kind: 'transfer', amount_cents: 18_00 },
  ]);
});
