/** Where Plaid's Link sends the student when it ends, which the server asks for and the app awaits. */

/** A page of the server's, for a WebView or a browser tab. */
export const LINK_DONE_PATH = '/link-done';

/** The app itself, for the system's browser sheet. */
export const APP_RETURN_URL = 'quarterjar://link-done';
