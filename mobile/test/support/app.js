/** Opens the whole app against the stand-in server, and does what a student does in it. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../app/App';
import { saveCredentials } from '../../services/credentials';
import { closeAllModals } from '../../stores/modals';
import { queryClient, restoreSession, signOut, useSession } from '../../stores/session';
import { hideToast } from '../../stores/toast';
import { emit, TODAY } from './device';
import { ROW_DEFAULTS } from './routes';
import { server } from './server';

export { TODAY };
export const API_URL = 'https://quarterjar.test';

/**
 * The account of a student who has finished onboarding with a $100 limit. `buy(fields)` stores a
 * purchase, by default $4.50 of drink today.
 */
export function aStudent(profile) {
  const account = server.addAccount({
    email: 'sam@ucdavis.edu',
    password: 'a long password',
    weekly_limit_cents: 100_00,
    onboarding_step: null,
    ...profile,
  });
  const usual = { merchant: 'Campus Café', amount_cents: 4_50, date: TODAY, category: 'drink' };
  const buy = (fields) => account.put('transactions', { ...ROW_DEFAULTS, ...usual, ...fields });
  return { ...account, buy };
}

/** Launches the app, signed in as `student` when one is given. `props` are what an entry hands in. */
export async function openApp(student, props) {
  if (student) {
    const { token, profile } = server.routes['POST /auth/login']({ body: student });
    await saveCredentials({ token, studentId: profile.id });
  }
  await restoreSession(API_URL);
  await useSession.getState().ledger?.sync();
  render(<App {...props} />);
  await screen.findAllByRole('heading');
}

afterEach(closeApp);

export async function closeApp() {
  // Each cached result holds a timer for its own removal, which would keep Jest from ending.
  for (const mutation of queryClient.getMutationCache().getAll()) mutation.destroy();
  if (useSession.getState().ledger) await signOut();
  closeAllModals();
  hideToast();
}

/** Tells the phone that its records changed on the server, as the socket does. */
export const announceChange = () => emit('socket changed');

export const sees = async (text) => (await screen.findAllByText(text)).at(-1);

/** A modal screen comes last in the tree, so it is preferred to the tab beneath it. */
export async function tap(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(target));
}

export const openTab = (name) =>
  act(async () => void fireEvent.press(screen.getAllByLabelText(name).at(-1)));

/** Types into fields by their labels: `{Amount: '25', Merchant: 'Chipotle'}`. */
export async function fill(fields) {
  for (const [label, value] of Object.entries(fields)) {
    const input = (await screen.findAllByLabelText(label)).at(-1);
    await act(async () => fireEvent.changeText(input, value));
  }
}

/** Chooses a Date in the phone's open calendar or clock, and resolves to what that was opened with. */
export async function pickNatively(date) {
  const onIos = Platform.OS === 'ios';
  const props = onIos
    ? screen.getByTestId('native picker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => props.onValueChange({}, date));
  if (onIos) await tap('Done');
  return props;
}

export async function startPurchase(fields, category = 'Food') {
  await tap('Add a purchase');
  await tap(/Manual/);
  await fill(fields);
  await tap(category, 'radio');
}

export async function addPurchase(fields, category) {
  await startPurchase(fields, category);
  await tap('Save');
}

export const ringShows = (spent, limit) =>
  screen.findByLabelText(`${spent} of ${limit} spent this week`);
