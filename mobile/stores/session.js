/** Who is signed in on this phone. While someone is, `ledger` holds their records. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { createApi } from '../services/api';
import { eraseCredentials, loadCredentials, saveCredentials } from '../services/credentials';
import { deviceTimeZone } from '../services/device';
import { watchForChanges } from '../services/live';
import * as photos from '../services/queuedPhotos';
import { openLedger } from './ledger';
import { closeAllModals } from './modals';

export const useSession = create(() => ({
  restored: false,
  apiUrl: undefined,
  /** The API client, signed in or not. */
  api: undefined,
  token: undefined,
  ledger: undefined,
  /** Set when the server ended the sign-in: `{email, unsent}`. */
  ended: undefined,
}));

/** The cache for what is read from the server but not kept in the ledger. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

const { getState, setState } = useSession;
let stopWatching;
let deleting = false;

async function enter({ token, studentId }, profile) {
  const { apiUrl } = getState();
  const api = createApi({ apiUrl, token, onSignedOut });
  const ledger = await openLedger({
    studentId,
    profile,
    api,
    storage: AsyncStorage,
    photos,
    timeZone: deviceTimeZone,
  });

  function onSignedOut() {
    if (deleting || getState().ledger !== ledger) return;
    const { profile, outbox } = ledger.store.getState();
    leave(ledger, { email: profile?.email, unsent: outbox.length });
  }

  setState({ api, token, ledger, ended: undefined });
  stopWatching = watchForChanges({ apiUrl, token }, ledger.sync);
  ledger.sync();
}

/** When the server `ended` the sign-in, unsent entries wait for the student's return. */
async function leave(ledger, ended) {
  stopWatching();
  closeAllModals();
  queryClient.clear();
  setState({
    api: createApi({ apiUrl: getState().apiUrl }),
    token: undefined,
    ledger: undefined,
    ended,
  });
  await Promise.all([eraseCredentials(), ledger.erase({ keepOutbox: Boolean(ended) })]);
}

export async function restoreSession(apiUrl) {
  setState({ apiUrl, api: createApi({ apiUrl }) });
  const credentials = await loadCredentials().catch(() => null);
  if (credentials?.token) await enter(credentials);
  setState({ restored: true });
}

async function authenticate(path, fields) {
  const { token, profile } = await getState().api.post(path, fields);
  const credentials = { token, studentId: profile.id };
  await saveCredentials(credentials);
  await enter(credentials, profile);
}

export const signUp = (login) => authenticate('/auth/signup', { ...login, tz: deviceTimeZone() });

export const signIn = (login) => authenticate('/auth/login', login);

export async function signOut() {
  const { api, ledger } = getState();
  await leave(ledger);
  // Offline, the token is gone from this phone all the same, and expires on the server unused.
  await api.post('/auth/logout').catch(() => {});
}

export async function deleteAccount() {
  const { api, ledger } = getState();
  // The sign-in ends before this answer arrives, which must not be taken for being signed out.
  deleting = true;
  await api.delete('/account').finally(() => (deleting = false));
  await leave(ledger);
}
