/** Checking, changing and resetting a password. */
import { hash, verify } from '@node-rs/argon2';
import { invalid } from '../core/errors.js';
import { mailCode, redeemCode } from './codes.js';
import { codeMailings, passwordGuesses } from './limits.js';
import { endSessions } from './sessions.js';

// Keyboards differ in how they compose an accented letter.
const composed = (password) => password.normalize('NFKC');

/** Argon2id, at the library's default cost. */
export const hashPassword = (password) => hash(composed(password));

/** The `{id, password_hash}` that an e-mail address and password open, or null. */
export async function matchPassword(context, { email, password }) {
  await passwordGuesses.take(context, email);
  const account = await context.db('profiles').where({ email }).first('id', 'password_hash');
  if (!account || !(await verify(account.password_hash, composed(password)))) return null;

  await passwordGuesses.reset(context, email);
  return account;
}

/** Has a signed-in student prove who they are. It answers 400, since 401 means "signed out". */
export async function confirmPassword(context, { email }, field, password) {
  if (await matchPassword(context, { email, password })) return;
  throw invalid(field, 'That isn’t your current password.');
}

async function setPassword(context, studentId, password, keptSessionId) {
  const passwordHash = await hashPassword(password);
  await context.db.transaction(async (trx) => {
    await trx('profiles').where({ id: studentId }).update({ password_hash: passwordHash });
    await trx('mailed_codes').where({ user_id: studentId }).delete();
    await endSessions(context, studentId, { keep: keptSessionId, trx });
  });
}

export async function changePassword(context, { student, sessionId }, { current, password }) {
  await confirmPassword(context, student, 'current', current);
  await setPassword(context, student.id, password, sessionId);
}

/** Answers alike whether or not the address has an account. */
export async function mailResetCode(context, { email }) {
  await codeMailings.take(context, email);
  const account = await context.db('profiles').where({ email }).first('id');
  if (account) await mailCode(context, { studentId: account.id, purpose: 'reset', email });
}

export async function resetPassword(context, { email, code, password }) {
  const redeemed = await redeemCode(context, { accountEmail: email, purpose: 'reset', code });
  await setPassword(context, redeemed.user_id, password);
  await passwordGuesses.reset(context, email);
}
