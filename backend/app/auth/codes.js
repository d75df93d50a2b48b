/** Single-use codes that prove that someone can read an e-mail address. */
import { createHmac, randomInt } from 'node:crypto';
import { invalid } from '../core/errors.js';
import { codeGuesses } from './limits.js';

const LIFE_MINUTES = 15;

const PURPOSES = {
  reset: 'reset your Quarterjar password',
  email: 'confirm your new e-mail address for Quarterjar',
};

// Keyed, because a plain hash of six digits is undone by trying them all.
const digest = ({ settings }, code) =>
  createHmac('sha256', settings.TOKEN_KEY).update(code).digest('hex');

/** Mails a code to `email`. It replaces the student's earlier code for that purpose. */
export async function mailCode(context, { studentId, purpose, email }) {
  const code = String(randomInt(1e6)).padStart(6, '0');
  await context
    .db('mailed_codes')
    .insert({
      user_id: studentId,
      purpose,
      email,
      digest: digest(context, code),
      expires_at: new Date(context.clock.now().getTime() + LIFE_MINUTES * 60_000),
    })
    .onConflict(['user_id', 'purpose'])
    .merge();

  await context.gateways.mail.send({
    to: email,
    subject: 'Your Quarterjar code',
    text: [
      `Enter this code to ${PURPOSES[purpose]}:`,
      code,
      `It works once, for ${LIFE_MINUTES} minutes. If you didn't ask for it, you can ignore this.`,
    ].join('\n\n'),
  });
}

/** Uses up the code of the account at `accountEmail`. Returns whose it was and where it went. */
export async function redeemCode(context, { accountEmail, purpose, code }) {
  const { db, clock } = context;
  await codeGuesses.take(context, accountEmail);

  const [redeemed] = await db('mailed_codes')
    .where({ purpose, digest: digest(context, code) })
    .whereIn('user_id', db('profiles').where({ email: accountEmail }).select('id'))
    .where('expires_at', '>', clock.now())
    .delete(['user_id', 'email']);
  if (!redeemed) throw invalid('code', 'That code is wrong or has expired.');

  await codeGuesses.reset(context, accountEmail);
  return redeemed;
}
