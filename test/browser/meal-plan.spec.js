import { expect, test } from './support/fixtures.js';

async function startPlan(phone, student) {
  await phone.open(student);
  await phone.openTab('Budgets');
  await phone.tap(/^Meal plan/);
}

test('a student paces dining dollars through a term, and is warned both ways', async ({
  phone,
  server,
}) => {
  async function openBudgetsOn(day) {
    await phone.setTime(`${day}T12:00:00-07:00`);
    await phone.open();
    await phone.openTab('Budgets');
  }
  async function updateBalance(dollars) {
    await phone.tap('Update balance');
    await phone.fill({ 'Balance now': dollars });
    await phone.tap('Save');
  }

  const student = await server.signUp({ weekly_limit_cents: 10_00 });
  await startPlan(phone, student);
  await phone.fill({ 'Balance now': '$420', 'Last day of the plan': '2026-10-01' });
  await phone.tap('Save');
  await phone.sees('The last day can’t be in the past.');
  await phone.fill({ 'Last day of the plan': '2026-10-27' });
  await phone.tap('Save');
  await phone.sees('$20 a day');

  await phone.openTab('Home');
  await phone.startPurchase({ Amount: '12.50', Merchant: 'Segundo' }, 'Food');
  await phone.text('Paid with meal plan').click();
  await phone.tap('Save');
  await expect(phone.button(/^Segundo/)).toContainText('Meal plan');
  await phone.ringShows('$0', '$10');
  await expect.poll(() => student.list('/meal-plan-charges')).toHaveLength(1);
  expect(await student.list('/nudges')).toEqual([]);

  await openBudgetsOn('2026-10-17');
  await phone.sees('$407.50 left, good through Oct 27');
  await updateBalance('300');
  await phone.sees('At this pace you’ll leave $180 unused.');
  await updateBalance('140');
  await phone.sees('At this pace you’ll run out on Oct 22.');

  await openBudgetsOn('2026-10-28');
  await phone.tap(/^Dining dollars ended Oct 27/);
  await phone.fill({ 'Balance now': '100', 'Last day of the plan': '2026-11-06' });
  await phone.tap('Save');
  await phone.sees('$10 a day');
});

test('a weekly swipe is one tap, offline too, and the week refills', async ({ phone, server }) => {
  const student = await server.signUp();
  await startPlan(phone, student);
  await phone.setOffline(true);
  for (const choice of ['Swipes', 'Resets weekly', 'Saturday']) await phone.radio(choice).click();
  await phone.fill({
    'Swipes each week': '14',
    'Balance now': '7',
    'Last day of the plan': '2026-12-11',
  });
  await phone.tap('Save');
  await phone.tap('Use a swipe');
  await phone.sees('6 swipes left this week, good through Friday');
  await phone.sees('2 swipes a day');

  await phone.setOffline(false);
  await expect
    .poll(() => student.list('/meal-plan'))
    .toMatchObject([{ balances: [{ amount: 6 }] }]);
  await phone.setTime('2026-10-10T08:00:00-07:00');
  await phone.open();
  await phone.openTab('Budgets');
  await phone.sees('14 swipes left this week, good through Friday');
});
