import { readFile } from 'node:fs/promises';
import { holdCalls, lunch, studentWithBank } from '../../backend/test/support/banks.js';
import { createClient } from '../../dev/client.js';
import { PASSWORD } from '../server.js';
import { expect, test } from './support/fixtures.js';

async function openSettings(phone, student) {
  await phone.open(student);
  await phone.tap('Settings');
}

async function anotherDevice(server, { email }, password = PASSWORD) {
  const { token } = await server.visitor.post('/auth/login', { email, password });
  const client = createClient(server.url, token);
  return { status: async () => (await client.send('GET', '/profile')).status };
}

test('account deletion clears local storage when the session ends before the response', async ({
  phone,
  server,
}) => {
  const { student, login } = await studentWithBank(server, [lunch()]);
  await student.buy();
  await openSettings(phone, student);
  await phone.tap('Delete account');

  const removal = holdCalls(login, '/item/remove');
  const refusedSync = phone.page.waitForResponse((response) => response.status() === 401);
  await phone.tap('Delete everything');
  await phone.tap('Delete for good');
  await Promise.all([removal.arrived, refusedSync]);
  await expect(phone.button('Delete everything')).toBeDisabled();
  removal.release();

  await phone.sees('Your account is deleted');
  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toMatch(new RegExp([student.id, student.token, 'Chipotle'].join('|')));
});

test('signing out with unsent entries asks first, and the privacy page opens signed out', async ({
  phone,
  server,
}) => {
  await phone.open(await server.signUp());
  await phone.ringShows('$0', '$100');
  await phone.setOffline(true);
  await phone.addPurchase({ Amount: '25', Merchant: 'Chipotle' });
  await phone.tap('Settings');
  await phone.tap(/^Export transactions/);
  await phone.sees('Can’t reach Quarterjar. Check your connection.');

  await phone.tap('Sign out');
  await phone.sees('1 change hasn’t been uploaded yet.');
  await phone.tap('Stay signed in');
  await phone.tap('Close');
  await phone.sees('Pending upload');

  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out anyway');
  await phone.tap('Privacy');
  await expect(phone.heading('Who receives what')).toBeVisible();
});

test('Settings changes notifications and the plan, and downloads the history', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy({ note: '12" pizza\nshared' });
  await openSettings(phone, student);

  await phone.page.getByRole('switch', { name: 'Nudges' }).click();
  await phone.tap(/^Check-in time/);
  await phone.fill({ 'Check-in time': '21:30' });
  await phone.tap('Done');
  await phone.sees('Every day at 9:30 PM');
  await expect
    .poll(() => student.get('/profile'))
    .toMatchObject({ nudges_on: false, checkin_time: '21:30' });

  const downloading = phone.page.waitForEvent('download');
  await phone.tap(/^Export transactions/);
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('quarterjar-2026-10-07.csv');
  expect(await readFile(await download.path())).toEqual(await student.get('/transactions.csv'));

  await phone.tap('Plan Free');
  await phone.tap(/^Switch to Supporter/);
  await phone.sees('You’re on the Supporter plan');
  await phone.tap('Close');
  await expect(phone.button('Plan Supporter')).toBeVisible();
});

test('a student signs out other devices, then changes their password and e-mail', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  const laptop = await anotherDevice(server, student);
  await openSettings(phone, student);
  await phone.tap('Sign out other devices');
  await phone.tap('Sign them out');
  await expect.poll(laptop.status).toBe(401);

  const password = 'a new long password';
  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'a wrong guess', 'New password': password });
  await phone.tap('Save');
  await phone.sees('That isn’t your current password.');
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Save');
  await phone.sees('Password changed');

  const email = `new-${student.email}`;
  await phone.tap('Change e-mail');
  await phone.fill({ 'New e-mail': ` ${email.toUpperCase()} `, Password: password });
  await phone.tap('Send code');
  await phone.fill({ Code: '12' });
  await phone.tap('Confirm');
  await phone.sees('Enter the 6-digit code from the e-mail.');
  await phone.fill({ Code: server.standIns.mailbox.lastMailTo(email).code });
  await phone.tap('Confirm');

  await phone.sees(email);
  const tablet = await anotherDevice(server, { email }, password);
  expect(await tablet.status()).toBe(200);
});
