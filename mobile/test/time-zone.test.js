import { reloadAppAsync } from 'expo';
import { aStudent, openApp, startPurchase } from './support/app';
import { setAppState } from './support/device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

let resolvedOptions;
beforeEach(() => {
  resolvedOptions = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
});
afterEach(() => resolvedOptions.mockRestore());

function changeTimeZone() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const otherTimeZone = timeZone === 'Asia/Tokyo' ? 'Europe/Paris' : 'Asia/Tokyo';
  resolvedOptions.mockReturnValue({ timeZone: otherTimeZone });
}

test('returning to the foreground in another time zone reloads the app', async () => {
  await openApp(aStudent());
  changeTimeZone();
  await setAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('returning to the foreground in the same time zone does not reload the app', async () => {
  await openApp(aStudent());
  await setAppState('active');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('an open form prevents the reload', async () => {
  await openApp(aStudent());
  await startPurchase({ Amount: '4.50' });
  changeTimeZone();
  await setAppState('active');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
