/** Where Plaid's Link sends the student when it ends, which the server asks for and the app awaits. */

/** A page of the server's, for a WebView or a browser tab. */
export const LINK_DONE_PATH = '/link-done';

/** The app itself, for the system's browser sheet. */
export const APP_RETURN_URL = 'quarterjar://link-done';

/** Where Link is heading in a WebView: "done", another "plaid" page, or "elsewhere". */
export function linkDestination(url, linkUrl) {
  const { protocol, origin, hostname, pathname } = new URL(url);
  if (pathname.endsWith(LINK_DONE_PATH)) return 'done';
  const isPlaids =
    protocol === 'about:' ||
    origin === new URL(linkUrl).origin ||
    (protocol === 'https:' && /(?:^|\.)plaid\.com$/.test(hostname));
  return isPlaids ? 'plaid' : 'elsewhere';
}
