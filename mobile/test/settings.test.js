import { Buffer } from 'node:buffer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { aStudent, openApp, pickNatively, sees, tap } from './support/app';
import { device, setOnline } from './support/device';
import { tray } from './support/notifications';
import { server } from './support/server';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const CSV = Uint8Array.from(Buffer.from('\ufeffdate,merchant\r\n2026-10-07,Campus Café\r\n'));

test('the phone’s own clock sets the check-in time, which asks to notify', async () => {
  const student = aStudent();
  await openApp(student);
  await tap('Settings');
  await tap(/Check-in time/);

  const { mode, value } = await pickNatively(new Date('2026-10-07T21:30'));

  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 20, 0]);
  await sees('Every day at 9:30 PM');
  await waitFor(() => expect([student.profile.checkin_time, tray.prompts]).toEqual(['21:30', 1]));
});

test('refused notifications lead to the phone’s Settings, and nudges still switch off', async () => {
  const student = aStudent();
  tray.reset({ answer: false });
  await openApp(student);
  await tap('Settings');

  await tap('Turn on');
  fireEvent(screen.getByLabelText('Nudges'), 'valueChange', false);

  expect(openSettings).toHaveBeenCalled();
  await waitFor(() => expect(student.profile.nudges_on).toBe(false));
});

test('Settings leaves out the plan without a Billing, and what the server cannot do', async () => {
  await openApp(aStudent({ features: {} }));
  await tap('Settings');
  await sees('Change password');
  expect(screen.queryByText(/^(Plan|Linked banks|Change e-mail)$/)).toBeNull();
});

test('an export goes to the share sheet, and deleting the account leaves nothing behind', async () => {
  const student = aStudent();
  student.buy();
  server.routes['GET /transactions.csv'] = () => CSV.buffer;
  tray.reset({ answer: true });
  await openApp(student);
  await waitFor(() => expect(tray.scheduled.size).toBeGreaterThan(0));
  await tap('Settings');
  await tap('Delete account');

  await tap(/Export transactions/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  expect([file.name, mimeType]).toEqual(['quarterjar-2026-10-07.csv', 'text/csv']);
  expect(await file.bytes()).toEqual(CSV);

  await setOnline(false);
  await tap('Delete everything');
  await tap('Delete for good');
  await sees('Can’t reach Quarterjar. Check your connection.');
  await setOnline(true);
  await tap('Delete everything');
  await tap('Delete for good');
  await sees('Your account is deleted');

  expect([server.accounts.size, device.keychain.size, file.exists]).toEqual([0, 0, false]);
  await waitFor(() => expect(tray.scheduled.size).toBe(0));
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(String(stored)).not.toContain(student.profile.id);
});
