/** Signing up and signing in. */
import { Refusal } from '../core/errors.js';
import { forgetExpiredLimits } from '../core/limits.js';
import { STUDENT_COLUMNS } from '../core/student.js';
import { presentProfile } from '../profile/queries.js';
import { emailTaken } from './email-change.js';
import { hashPassword, matchPassword } from './passwords.js';
import { startSession } from './sessions.js';

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'That e-mail and password don’t match.');

const welcome = async (context, trx, profile) => ({
  token: await startSession(context, trx, profile.id),
  profile: presentProfile(context, profile),
});

export async function signUp(context, { email, password, tz }) {
  const passwordHash = await hashPassword(password);
  return context.db.transaction(async (trx) => {
    const [profile] = await trx('profiles')
      .insert({ email, tz, password_hash: passwordHash, created_at: context.clock.now() })
      .onConflict('email')
      .ignore()
      .returning(STUDENT_COLUMNS);
    if (!profile) throw emailTaken();
    return welcome(context, trx, profile);
  });
}

export async function signIn(context, credentials) {
  const account = await matchPassword(context, credentials);
  if (!account) throw wrongCredentials();

  return context.db.transaction(async (trx) => {
    // Matching the hash again under a lock keeps this sign-in from outliving a password change.
    const profile = await trx('profiles').where(account).forShare().first(STUDENT_COLUMNS);
    if (!profile) throw wrongCredentials();
    return welcome(context, trx, profile);
  });
}

export async function sweepExpired({ db, clock }) {
  await db('sessions').where('expires_at', '<', clock.now()).delete();
  await db('mailed_codes').where('expires_at', '<', clock.now()).delete();
  await forgetExpiredLimits(db);
}
