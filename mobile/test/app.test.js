import AsyncStorage from '@react-native-async-storage/async-storage';
import { dateToDay } from '@quarterjar/rules/days';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import {
  addPurchase,
  announceChange,
  aStudent,
  fill,
  openApp,
  openTab,
  pickNatively,
  ringShows,
  sees,
  startPurchase,
  tap,
  TODAY,
} from './support/app';
import { device, pressBack, setOnline } from './support/device';
import { server } from './support/server';

// Skia needs a real screen. The browser tests check what it draws.
jest.mock('../app/insights/Chart', () => ({ Chart: 'Chart' }));

const LUNCH = { Amount: '25', Merchant: 'Chipotle' };

test('signing in puts the token in the keychain and nowhere else', async () => {
  const student = aStudent();
  await openApp();
  await tap('Sign in');
  await fill({ 'E-mail': ' Sam@UCDavis.edu ', Password: 'a wrong guess' });
  await tap('Sign in');
  await sees('That e-mail and password don’t match.');
  expect(device.keychain.size).toBe(0);

  await fill({ Password: student.password });
  await tap('Sign in');
  await ringShows('$0', '$100');

  const [token] = server.sessions.keys();
  expect([...device.keychain.values()].join()).toContain(token);
  const stored = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain(student.email);
  expect(stored).not.toContain(token);
});

test('a new student signs up, sets a limit, adds a purchase and sees the ring move', async () => {
  await openApp();
  await tap('Create account');
  await fill({ 'E-mail': 'maya@ucdavis.edu', Password: 'a long password' });
  await tap('Create account');
  await tap('UC Davis', 'radio');
  await tap('Continue');
  await fill({ 'Weekly limit': '100' });
  await tap('Continue');
  await tap('Skip, log manually');

  await addPurchase(LUNCH);

  await ringShows('$25', '$100');
  await sees('$75 left');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  expect(server.accounts.get('maya@ucdavis.edu').list('transactions')).toMatchObject([
    { merchant: 'Chipotle', amount_cents: 25_00, category: 'food', date: TODAY },
  ]);
});

test('an entry waits while offline, and another device’s arrives live', async () => {
  const student = aStudent();
  await openApp(student);
  await setOnline(false);
  await addPurchase(LUNCH);
  await sees('Pending upload');
  expect(student.list('transactions')).toEqual([]);

  await setOnline(true);
  await waitFor(() => expect(screen.queryByText('Pending upload')).toBeNull());
  student.buy();
  await announceChange();

  await ringShows('$29.50', '$100');
  await openTab('Activity');
  await sees('Transactions');
  await sees('Campus Café');
});

test('the phone’s own calendar dates a purchase, up to today', async () => {
  const student = aStudent();
  await openApp(student);
  await startPurchase(LUNCH);
  await tap('Date: Today');

  const { mode, maximumDate } = await pickNatively(new Date('2026-10-05T23:30'));
  await sees('Mon, Oct 5');
  await tap('Save');

  expect([mode, dateToDay(maximumDate)]).toEqual(['date', TODAY]);
  await waitFor(() => expect(student.list('transactions')).toMatchObject([{ date: '2026-10-05' }]));
});

test('a finger or a screen reader reads one day off the Insights line', async () => {
  const student = aStudent();
  student.buy({ date: '2026-10-04' });
  await openApp(student);
  await openTab('Insights');
  fireEvent(screen.UNSAFE_getByProps({ kind: 'line' }), 'plot', { left: 40, right: 340 });
  const line = screen.getByLabelText('Spending by day');

  fireEvent(line, 'responderGrant', { nativeEvent: { locationX: 200 } });
  await sees('Sun, Oct 4: $4.50');
  fireEvent(line, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(line).toHaveAccessibilityValue({ text: 'Mon, Oct 5: $0.00' });
});

if (Platform.OS === 'android') {
  test('Back steps out of signing in', async () => {
    await openApp();
    await tap('Sign in');
    await tap('Forgot password?');
    await pressBack();
    await sees('Welcome back');
    await pressBack();
    await sees('Your data is never sold.');
  });

  test('Back asks before it drops typed text, and then returns to Home', async () => {
    await openApp(aStudent());
    await openTab('Activity');
    await startPurchase(LUNCH);
    await pressBack();
    await sees('Discard your changes?');
    await pressBack();
    expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Chipotle');

    await pressBack();
    await tap('Discard');
    expect(screen.queryByText('New purchase')).toBeNull();
    expect(screen.queryByText('This week')).toBeNull();
    await pressBack();
    await sees('This week');
  });
}
