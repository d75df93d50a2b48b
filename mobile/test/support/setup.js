/**
 * Each test starts on a new phone at noon on a Wednesday, and must leave the console clean.
 * Jest puts each file in `__mocks__` in place of the package that it is named after.
 * Import none of the app here, or it would load before a test file's own `jest.mock` calls.
 */
import { configure } from '@testing-library/react-native';
import { resetDevice, TODAY } from './device';
import { resetServer } from './server';

// FlashList's own jestSetup leaves the component undefined, so only its measuring is replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(70),
  };
});

configure({ asyncUtilTimeout: 15_000 });

const ALL_BUT_THE_DATE = [
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  ...['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask', 'hrtime', 'performance'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
];

// The ledger syncs by itself, as on a phone, so no test can wrap its updates in `act`.
const OUTSIDE_ACT = /not wrapped in act/;

let complaints;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date(`${TODAY}T12:00`),
    advanceTimers: true,
    doNotFake: ALL_BUT_THE_DATE,
  });
  complaints = [];
  const note = (...parts) => OUTSIDE_ACT.test(parts[0]) || complaints.push(parts);
  jest.spyOn(console, 'error').mockImplementation(note);
  jest.spyOn(console, 'warn').mockImplementation(note);
  resetServer();
  await resetDevice();
});

afterEach(() => {
  jest.useRealTimers();
  expect(complaints).toEqual([]);
});
