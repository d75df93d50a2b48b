import { expect, test } from './support/fixtures.js';
import { watchNotifications } from './support/notifications.js';

const TITLE = 'Over your Food budget';

/** A student who has spent $15 of a $20 food budget. */
async function nearlyOver(server) {
  const student = await server.signUp();
  await student.post('/budgets', { category: 'food', weekly_cents: 20_00 });
  await student.buy({ category: 'food', amount_cents: 15_00 });
  return student;
}

test('tapping a nudge notification opens Budgets', async ({ phone, server }) => {
  const student = await nearlyOver(server);
  const getTitles = await watchNotifications(phone);
  await phone.open(student);
  await student.buy({ category: 'food', amount_cents: 10_00 });
  await expect.poll(getTitles).toEqual([TITLE]);

  await phone.page.evaluate(() => globalThis.notifications[0].dispatchEvent(new Event('click')));
  await expect(phone.button('Food, $5 over, $25 of $20')).toBeVisible();
});

test('without permission, a nudge from while the app was closed is a banner', async ({
  phone,
  server,
}) => {
  const student = await nearlyOver(server);
  await student.buy({ category: 'food', amount_cents: 10_00 });
  await phone.open(student);
  await phone.tap(new RegExp(`^${TITLE}`));
  await expect(phone.button('Food, $5 over, $25 of $20')).toBeVisible();

  await expect.poll(() => student.list('/nudges')).toMatchObject([{ shown: true }]);
  await phone.openTab('Home');
  await phone.seesNo(TITLE);
});

test('the reminder skips a day that is checked in, and comes the next', async ({
  phone,
  server,
}) => {
  const titles = await watchNotifications(phone);
  await phone.open(await server.signUp({ checkin_time: '12:30' }));
  await phone.tap('Good');
  await phone.sees('Today felt good');

  await phone.page.clock.fastForward('24:00:00');
  expect(await titles()).toEqual([]);
  await phone.page.clock.fastForward('31:00');
  await expect.poll(titles).toEqual(['How did money feel today?']);
});
