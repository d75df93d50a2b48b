/** Moving an account to another e-mail address, which a mailed code confirms. */
import { conflict } from '../core/errors.js';
import { write } from '../core/write.js';
import { presentProfile } from '../profile/queries.js';
import { mailCode, redeemCode } from './codes.js';
import { codeMailings } from './limits.js';
import { confirmPassword } from './passwords.js';

export function emailTaken() {
  const message = 'That e-mail address already has an account.';
  return conflict('email_taken', message, { email: message });
}

async function refuseIfTaken(db, email) {
  if (await db('profiles').where({ email }).first('id')) throw emailTaken();
}

export async function mailEmailCode(context, student, { email, password }) {
  await confirmPassword(context, student, 'password', password);
  await refuseIfTaken(context.db, email);
  await codeMailings.take(context, student.email);
  await mailCode(context, { studentId: student.id, purpose: 'email', email });
}

export async function confirmEmail(context, { id, email: accountEmail }, { code }) {
  const { email } = await redeemCode(context, { accountEmail, purpose: 'email', code });
  return write(context, id, async ({ trx, student }) => {
    await refuseIfTaken(trx, email);
    await trx('profiles').where({ id }).update({ email });
    // A reset code that went to the old address must not open the account any more.
    await trx('mailed_codes').where({ user_id: id }).delete();
    return presentProfile(context, { ...student, email });
  });
}
