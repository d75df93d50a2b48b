import { PASSWORD } from '../server.js';
import { expect, test } from './support/fixtures.js';

test('a new student signs up, and onboarding resumes where it was left', async ({ phone }) => {
  await phone.open();
  await phone.tap('Create account');
  await phone.fill({ 'E-mail': 'sam@', Password: 'short' });
  await phone.tap('Create account');
  await phone.sees('Enter an e-mail address, like sam@ucla.edu.');
  await phone.sees('Password needs at least 8 characters.');
  await phone.fill({ 'E-mail': ' Sam@UCLA.edu ', Password: PASSWORD });
  await phone.tap('Create account');

  await phone.radio('UCLA').click();
  await expect(phone.page.getByRole('radio')).toHaveCount(10);
  await phone.tap('Continue');
  await phone.sees('Step 2 of 3');
  await phone.page.reload();

  await phone.fill({ 'Weekly limit': '99.50' });
  await phone.tap('Continue');
  await phone.sees('Weekly limit must be whole dollars.');
  await phone.fill({ 'Weekly limit': '$1,200' });
  await phone.tap('Continue');
  await phone.tap('Skip, log manually');

  await phone.ringShows('$0', '$1,200');
  await phone.sees('Oct 5 – 11 · UCLA');
  await phone.sees('No spending yet. Add your first purchase.');
});

test('signing in says when the password is wrong, and offers Retry when offline', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy();
  await phone.open();
  await phone.tap('Sign in');
  await phone.signIn(student, 'not the password');
  await phone.sees('That e-mail and password don’t match.');

  await phone.setOffline(true);
  await phone.signIn(student);
  await phone.sees('Can’t reach Quarterjar. Check your connection.');
  await phone.setOffline(false);
  await phone.tap('Retry');
  await phone.ringShows('$4.50', '$100');
});

test('a forgotten password is reset with the mailed code', async ({ phone, server }) => {
  const { email } = await server.signUp();
  await phone.open();
  await phone.tap('Sign in');
  await phone.fill({ 'E-mail': email });
  await phone.tap('Forgot password?');
  await phone.tap('Send code');
  await phone.sees('Check your e-mail');
  await phone.fill({
    Code: server.standIns.mailbox.lastMailTo(email).code,
    'New password': 'brand new one',
  });
  await phone.tap('Set password');
  await phone.ringShows('$0', '$100');
});

test('an ended sign-in hides the figures, and its queue waits for that student alone', async ({
  phone,
  server,
}) => {
  const [student, roommate] = [await server.signUp(), await server.signUp()];
  await student.buy({ merchant: 'Secret Garden' });
  await phone.open(student);
  await phone.sees('Secret Garden');
  await phone.setOffline(true);
  await phone.addPurchase({ Amount: '9', Merchant: 'Taco truck' });
  await student.post('/auth/logout');
  await phone.setOffline(false);

  await phone.sees('You were signed out. Sign in again to upload 1 waiting change.');
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Secret Garden',
  );

  await phone.signIn(roommate);
  await phone.sees('No spending yet. Add your first purchase.');
  expect(await roommate.list('/transactions')).toEqual([]);
  await roommate.post('/auth/logout-others');

  await phone.signIn(student);
  await phone.ringShows('$13.50', '$100');
  await phone.seesNo('Pending upload');
});
