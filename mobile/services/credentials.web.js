/** A browser has no keychain, so the sign-in is kept in the site's own storage. */

const KEY = 'quarterjar.session';

export const loadCredentials = async () => JSON.parse(localStorage.getItem(KEY));

export const saveCredentials = async (credentials) =>
  localStorage.setItem(KEY, JSON.stringify(credentials));

export const eraseCredentials = async () => localStorage.removeItem(KEY);
