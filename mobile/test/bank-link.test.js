/** Link on a phone, where it runs in a WebView and may move to the system's browser sheet. */
import { act, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { aStudent, openApp, ringShows, sees, tap } from './support/app';
import { server } from './support/server';

const PLAID = 'https://secure.plaid.com/hl';

/** Opens Link from onboarding. `finish(id)` plays the student signing in within that session. */
async function openLink() {
  const student = aStudent({ onboarding_step: 3 });
  const outcomes = {};
  server.routes['POST /banks/link-token'] = ({ body }) => {
    const id = body.browser_sheet ? 'sheet' : 'webview';
    return { id, url: `${PLAID}/${id}` };
  };
  server.routes['POST /banks'] = ({ body }) => outcomes[body.link_id] ?? { state: 'open' };
  const bank = { institution_name: 'Redwood Credit Union', status: 'active', accounts: [] };
  openAuthSessionAsync.mockReset();

  await openApp(student);
  await tap('Link bank');
  return {
    webView: (await screen.findByTestId('web view')).props,
    finish: (id) => (outcomes[id] = student.put('bank_items', bank)),
  };
}

const navigate = (webView, request) =>
  act(async () => webView.onShouldStartLoadWithRequest(request));

test('Link stays in the WebView on Plaid’s pages, and its end finishes onboarding', async () => {
  const { webView, finish } = await openLink();
  expect(webView.source.uri).toBe(`${PLAID}/webview`);
  expect(await navigate(webView, { url: 'https://cdn.plaid.com/link' })).toBe(true);
  expect(await navigate(webView, { url: 'https://captcha.example', isTopFrame: false })).toBe(true);

  finish('webview');
  await navigate(webView, { url: 'https://quarterjar.test/link-done' });

  await ringShows('$0', '$100');
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

test.each([
  [
    'heads for the bank’s own login',
    (webView) => navigate(webView, { url: 'https://bank.example' }),
  ],
  ['fails to load', (webView) => act(async () => [webView.onHttpError(), webView.onError()])],
  ['is told to', () => tap('Continue in browser')],
])('Link goes on in the browser sheet when it %s', async (_when, leave) => {
  const { webView, finish } = await openLink();
  openAuthSessionAsync.mockImplementation(async () => finish('sheet'));

  await leave(webView);

  await ringShows('$0', '$100');
  expect(openAuthSessionAsync.mock.calls).toEqual([[`${PLAID}/sheet`, 'quarterjar://link-done']]);
});

test('a browser sheet that was closed early can be opened again', async () => {
  const { finish } = await openLink();
  await tap('Continue in browser');
  await sees('Checking with Plaid');

  openAuthSessionAsync.mockImplementation(async () => finish('sheet'));
  await tap('Try again');
  await ringShows('$0', '$100');
});
