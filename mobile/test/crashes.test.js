import { SettingsScreen } from '../app/settings/SettingsScreen';
import { BudgetsScreen } from '../app/budgets/BudgetsScreen';
import { screen } from '@testing-library/react-native';
import { aStudent, openApp, openTab, ringShows, sees, tap } from './support/app';

jest.mock('../app/budgets/BudgetsScreen');
jest.mock('../app/settings/SettingsScreen');

const FALLBACK_TITLE = 'This screen hit a snag';

function throwRenderError() {
  throw new Error('Injected render error');
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  BudgetsScreen.mockImplementation(throwRenderError);
  SettingsScreen.mockImplementation(throwRenderError);
  await openApp(aStudent());
});

test('a tab that crashes leaves the other tabs usable', async () => {
  await openTab('Budgets');
  await sees(FALLBACK_TITLE);

  await openTab('Home');
  await ringShows('$0', '$100');
});

test('Try again renders a crashed tab again', async () => {
  await openTab('Budgets');
  await sees(FALLBACK_TITLE);

  BudgetsScreen.mockImplementation(
    jest.requireActual('../app/budgets/BudgetsScreen').BudgetsScreen,
  );
  await tap('Try again');
  await sees('Budgets & goals');
});

test('Go back closes a modal screen that crashed', async () => {
  await tap('Settings');
  await sees(FALLBACK_TITLE);

  await tap('Go back');
  expect(screen.queryByText(FALLBACK_TITLE)).toBeNull();
  await ringShows('$0', '$100');
});
