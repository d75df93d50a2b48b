import { expect, test } from './support/fixtures.js';
import { watchNotifications } from './support/notifications.js';

const keepOut = (phone, role) => phone.page.getByRole(role, { name: 'Keep out of weekly limit' });

test('a student confirms, dismisses and adds bills, pays one, and is reminded of the next', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  for (const [month, cents] of [
    ['07', 5_99],
    ['08', 5_99],
    ['09', 6_99],
  ]) {
    await student.buy({
      merchant: 'Spotify',
      category: 'entertainment',
      amount_cents: cents,
      date: `2026-${month}-10`,
    });
    await student.buy({
      merchant: 'Barber',
      category: 'other',
      amount_cents: 20_00,
      date: `2026-${month}-21`,
    });
  }
  const notified = await watchNotifications(phone);
  await phone.open(student);
  await phone.openTab('Budgets');
  await phone.tap(/^Bills & subscriptions.*2 new ones found/);
  await phone.tap('Not a bill: Barber');
  await phone.tap('Confirm Spotify');
  await phone.seesNo('Are these bills?');
  await phone.sees('$83.88 a year');
  await phone.sees('Due Sat, Oct 10');
  await phone.sees('Went up from $5.99 to $6.99 on Sep 10');

  await phone.tap('Add a bill');
  await phone.fill({ Name: 'Rent', Amount: '0' });
  await phone.tap('Save');
  for (const message of ['Amount must be more than $0.', 'Choose a day.', 'Choose a category.'])
    await phone.sees(message);
  await phone.fill({ Amount: '$700', 'Next due': '2026-10-09' });
  await phone.radio('Housing').click();
  await phone.radio('1 day').click();
  await keepOut(phone, 'switch').click();
  await phone.tap('Save');

  await phone.tap(/^Rent.*Due Fri, Oct 9/);
  await phone.tap('Log payment');
  await phone.tap('Save');
  await phone.sees('Due Mon, Nov 9');
  await phone.tap('Bring back 1 dismissed');
  await phone.sees('Barber');
  await phone.tap('Close');
  await phone.openTab('Home');
  await phone.sees('$700 kept out of the limit');
  await phone.ringShows('$0', '$100');

  await phone.page.clock.fastForward('24:00:00');
  await expect.poll(notified).toContain('Spotify is due in 2 days');
  expect(await notified()).not.toContain('Rent is due tomorrow');
});

test('tuition is kept out of the limit in one tap, and the editor can undo that', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy({ merchant: 'Tuition', category: 'education', amount_cents: 4200_00 });
  await phone.open(student);
  await phone.ringShows('$4,200', '$100');
  await phone.tap('Keep it out');
  await phone.ringShows('$0', '$100');

  await phone.startPurchase({ Amount: '180', Merchant: 'Flight home' }, 'Transportation');
  await keepOut(phone, 'checkbox').click();
  await phone.tap('Save');
  await phone.sees('$4,380 kept out of the limit');

  await phone.tap(/^Tuition/);
  await keepOut(phone, 'checkbox').click();
  await phone.tap('Save');
  await phone.ringShows('$4,200', '$100');
});
