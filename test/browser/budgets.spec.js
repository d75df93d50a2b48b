import { expect, test } from './support/fixtures.js';

test('the limit and a suggested budget are set offline, and their bars follow spending', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy({ category: 'groceries', amount_cents: 45_00, date: '2026-09-24' });
  await student.buy({ category: 'groceries', amount_cents: 31_00 });
  await phone.open(student);
  await phone.openTab('Budgets');
  await phone.setOffline(true);

  await phone.tap(/^Weekly limit/);
  await phone.fill({ 'Weekly limit': '$1,200' });
  for (const name of ['Save', 'Add a budget', 'Save']) await phone.tap(name);
  await phone.sees('Enter an amount, like 4.50.');
  for (const name of ['Use $38', 'Save']) await phone.tap(name);
  await phone.sees('$31 of $1,200');
  await phone.sees('$7 left');

  await phone.setOffline(false);
  await student.buy({ category: 'groceries', amount_cents: 11_50 });
  await phone.tap('Groceries, $4.50 over, $42.50 of $38');
  await phone.fill({ 'Each week': '50' });
  await phone.tap('Save');
  await expect.poll(() => student.list('/budgets')).toMatchObject([{ weekly_cents: 50_00 }]);

  for (const name of [/^Groceries, \$7.50 left/, 'Delete', 'Delete']) await phone.tap(name);
  await expect.poll(() => student.list('/budgets')).toEqual([]);
});

test('a goal is added, paid into, edited and deleted', async ({ phone, server }) => {
  const student = await server.signUp();
  await phone.open(student);
  await phone.openTab('Budgets');
  await phone.tap('Add a goal');
  await phone.fill({ Name: 'Ski trip', Target: '400', 'Target date': '2026-10-06' });
  await phone.tap('Save');
  await phone.sees('Target date can’t be in the past.');
  await phone.fill({ 'Target date': '2026-12-16' });
  await phone.tap('Save');
  await phone.sees('$40 a week gets you there by Dec 16');

  for (const name of [/^Ski trip/, /^One week/, 'Save', /^Ski trip, \$40 of/])
    await phone.tap(name);
  await phone.radio('Take out').click();
  await phone.fill({ Amount: '41' });
  await phone.tap('Save');
  await phone.sees('The amount saved can’t go below $0.');
  await phone.fill({ Amount: '10' });
  for (const name of ['Save', /^Ski trip, \$30 of/, 'Edit goal']) await phone.tap(name);
  await phone.fill({ Target: '230' });
  await phone.tap('Save');
  await phone.sees('$20 a week gets you there by Dec 16');
  await expect
    .poll(() => student.list('/goals'))
    .toMatchObject([{ saved_cents: 30_00, target_cents: 230_00 }]);

  for (const name of [/^Ski trip/, 'Edit goal', 'Delete', 'Delete']) await phone.tap(name);
  await expect.poll(() => student.list('/goals')).toEqual([]);
});

test('a check-in with a note is made offline, and extends the streak', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy();
  for (const date of ['2026-10-03', '2026-10-05', '2026-10-06']) {
    await student.post('/check-ins', { date, mood: 'ok' });
  }
  await phone.open(student);
  await phone.sees('$4.50 spent today');
  await phone.sees('2 days');

  await phone.setOffline(true);
  for (const name of ['Rough', 'Add a note']) await phone.tap(name);
  await phone.fill({ Note: 'Parking ticket' });
  await phone.tap('Save');
  await phone.sees('Today felt rough');
  await phone.sees('3 days');

  // Another phone gets its own check-in to the server first.
  await student.post('/check-ins', { date: '2026-10-07', mood: 'ok' });
  await phone.setOffline(false);
  await expect
    .poll(async () => (await student.list('/check-ins')).slice(3))
    .toMatchObject([{ date: '2026-10-07', mood: 'rough', note: 'Parking ticket' }]);
});

test('Home and Budgets both start the week on Monday in a US locale', async ({ phone, server }) => {
  const student = await server.signUp();
  await student.buy({ amount_cents: 40_00, date: '2026-10-04' });
  await student.buy({ amount_cents: 10_00, date: '2026-10-05' });
  await phone.open(student);
  await phone.sees('$90 left');

  await phone.openTab('Budgets');
  await expect(phone.button('Weekly limit, $90 left, $10 of $100')).toBeVisible();
});
