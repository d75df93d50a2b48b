/** Sign-ins. A session's id is its token's hash, so a leaked database lets nobody in. */
import { createHash, randomBytes } from 'node:crypto';
import { signedOut } from '../core/errors.js';
import { STUDENT_COLUMNS, toStudent } from '../core/student.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const IDLE_LIFE_MS = 90 * DAY_MS;

export const sha256 = (text) => createHash('sha256').update(text).digest('hex');

const nextExpiry = (clock) => new Date(clock.now().getTime() + IDLE_LIFE_MS);

export async function startSession({ clock }, trx, studentId) {
  const token = randomBytes(32).toString('base64url');
  await trx('sessions').insert({
    id: sha256(token),
    user_id: studentId,
    expires_at: nextExpiry(clock),
  });
  return token;
}

/** The `{id, student}` that a token signs in, or a 401. Using a session keeps it alive. */
export async function findSession({ db, clock }, token) {
  const id = sha256(token);
  const found = await db('sessions')
    .join('profiles', 'profiles.id', 'sessions.user_id')
    .where('sessions.id', id)
    .where('expires_at', '>', clock.now())
    .first('expires_at', ...STUDENT_COLUMNS);
  if (!found) throw signedOut();

  const { expires_at: expiresAt, ...profile } = found;
  if (nextExpiry(clock) - expiresAt > DAY_MS) {
    await db('sessions')
      .where({ id })
      .update({ expires_at: nextExpiry(clock) });
  }
  return { id, student: toStudent(profile, clock) };
}

export async function endSession({ db, live }, id) {
  await db('sessions').where({ id }).delete();
  live.disconnect(id);
}

/** Ends a student's sign-ins, but for the one to `keep`. */
export async function endSessions({ db, live }, studentId, { keep = '', trx = db } = {}) {
  const ended = await trx('sessions')
    .where({ user_id: studentId })
    .whereNot({ id: keep })
    .delete('id');
  for (const { id } of ended) live.disconnect(id);
}
