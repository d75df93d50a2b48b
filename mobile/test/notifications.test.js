import { act, screen, waitFor } from '@testing-library/react-native';
import {
  BackgroundTaskResult,
  triggerTaskWorkerForTestingAsync as runBackgroundTasks,
} from 'expo-background-task';
import { setReminders } from '../stores/notifications';
import { announceChange, aStudent, openApp, sees, startPurchase, tap } from './support/app';
import { setAppState, setOnline } from './support/device';
import { tray } from './support/notifications';
import { server } from './support/server';

const TITLE = 'Over your Food budget';

const addNudge = (student, fields) =>
  student.put('nudges', {
    category: 'food',
    week_start: '2026-10-05',
    shown: false,
    ...fields,
  });

const shownTitles = () => tray.shown.map(({ content }) => content.title);

const reminderTimes = () =>
  [...tray.scheduled.values()].map(({ trigger }) => new Date(trigger.timestamp));

const remindersRun = (first, last) =>
  waitFor(() => {
    const times = reminderTimes();
    expect([times.length, times[0], times.at(-1)]).toEqual([30, new Date(first), new Date(last)]);
  });

/** Week spend exceeds a $20 food budget and equals the $100 weekly limit. */
async function openWithPermission() {
  const student = aStudent();
  student.put('budgets', { category: 'food', weekly_cents: 20_00 });
  student.buy({ category: 'food', amount_cents: 25_00 });
  student.buy({ amount_cents: 75_00 });
  tray.answer = true;
  await openApp(student);
  await remindersRun('2026-10-07T20:00', '2026-11-05T20:00');
  return student;
}

beforeEach(() => {
  server.routes['POST /check-ins'] = ({ account, body }) => account.put('check_ins', body);
  server.routes['PATCH /nudges/:id'] = ({ account, id, body }) =>
    addNudge(account, { id, ...body });
});

test('this week’s nudge shows once, over the open app too, and opens Budgets', async () => {
  const student = await openWithPermission();
  addNudge(student, { category: 'drink', week_start: '2026-09-28' });
  addNudge(student);
  await announceChange();
  await waitFor(() => expect(student.list('nudges')[1].shown).toBe(true));
  await announceChange();

  expect(tray.shown).toMatchObject([
    { content: { title: TITLE, body: expect.stringContaining('$25 of $20') } },
  ]);
  expect(await tray.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
  await act(async () => tray.tap(tray.shown[0]));
  await sees('Budgets & goals');
});

test('a tap that launches the app opens Budgets', async () => {
  tray.tap({ content: { data: { tab: 'Budgets' } } });
  await openApp(aStudent());
  await sees('Budgets & goals');
  expect(tray.lastTap).toBeNull();
});

test('a tap asks before it closes a half-written entry', async () => {
  await openApp(aStudent());
  await startPurchase({ Amount: '25', Merchant: 'Chipotle' });
  await act(async () => tray.tap({ content: { data: { tab: 'Budgets' } } }));
  await tap('Keep editing');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Chipotle');
});

test('a nudge shows on return to the app, and from the background task with no screen', async () => {
  const student = await openWithPermission();
  addNudge(student);
  await setAppState('active');
  await waitFor(() => expect(shownTitles()).toEqual([TITLE]));

  screen.unmount();
  addNudge(student, { category: null });
  student.put('check_ins', { date: '2026-10-07', mood: 'ok', completed: true });
  expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
  await runBackgroundTasks();

  expect(shownTitles()).toEqual([TITLE, 'Weekly limit reached']);
  expect(reminderTimes()[0]).toEqual(new Date('2026-10-08T20:00'));
});

test('the first check-in asks for permission, and reminders start the next day', async () => {
  await openApp(aStudent());
  await setAppState('active');
  expect([tray.prompts, tray.scheduled.size]).toEqual([0, 0]);

  await tap('Good');
  await remindersRun('2026-10-08T20:00', '2026-11-06T20:00');
  expect(tray.prompts).toBe(1);
});

test('a check-in made offline cancels today’s reminder', async () => {
  await openWithPermission();
  await setOnline(false);
  await tap('Rough');
  await remindersRun('2026-10-08T20:00', '2026-11-06T20:00');
});

test('reminders follow the chosen time, leaving out today once it has passed', async () => {
  const student = await openWithPermission();
  student.profile.checkin_time = '08:15';
  await announceChange();
  await remindersRun('2026-10-08T08:15', '2026-11-06T08:15');
});

test('a second group of reminders leaves the first alone, within what iOS holds', async () => {
  await openWithPermission();
  const bills = Array.from({ length: 100 }, (_, id) => ({ id, at: new Date(2027, 0, 100 - id) }));
  await setReminders('bills', bills);
  expect(tray.scheduled.size).toBeLessThanOrEqual(64);
  expect(reminderTimes()).toContainEqual(new Date(2027, 0, 1));

  await Promise.all([setReminders('bills', bills), setReminders('bills', [])]);
  await remindersRun('2026-10-07T20:00', '2026-11-05T20:00');
});

test('once permission is withdrawn a nudge is a banner, until it is given again', async () => {
  const student = await openWithPermission();
  tray.answer = false;
  addNudge(student);
  addNudge(student, { category: null });
  await announceChange();
  await sees(TITLE);
  await tap('Dismiss nudge');
  await tap('Good');
  await sees('Weekly limit reached');
  expect([tray.prompts, tray.shown, tray.scheduled.size]).toEqual([0, [], 0]);

  tray.answer = true;
  await setAppState('active');
  await remindersRun('2026-10-08T20:00', '2026-11-06T20:00');
  expect(shownTitles()).toEqual(['Weekly limit reached']);
});

test('a nudge is not marked shown when permission was revoked since it was last read', async () => {
  const student = await openWithPermission();
  tray.answer = false;
  addNudge(student);
  await announceChange();

  await sees(TITLE);
  expect(student.list('nudges')[0].shown).toBe(false);
});

test('a nudge banner is removed when spending falls back below the limit', async () => {
  const student = aStudent();
  const mistyped = student.buy({ amount_cents: 450_00 });
  addNudge(student, { category: null });
  await openApp(student);
  await sees('Weekly limit reached');

  student.buy({ id: mistyped.id });
  await announceChange();
  await sees('$95.50 left');
  expect(screen.queryByText('Weekly limit reached')).toBeNull();
});

test('a sign-in that ends while the app is closed takes everything with it', async () => {
  const student = await openWithPermission();
  addNudge(student);
  screen.unmount();
  await runBackgroundTasks();
  expect(shownTitles()).toEqual([TITLE]);

  server.sessions.clear();
  await runBackgroundTasks();

  await waitFor(() => expect([tray.shown, tray.scheduled.size]).toEqual([[], 0]));
  expect(await runBackgroundTasks()).toEqual([]);
});
