/** Sign-ins. A session's id is its token's hash, so a leaked database lets nobody in. */
import { createHash, randomBytes } from 'node:crypto';
import { signedOut } from '../core/errors.js';
import { REVISION_EPOCH, STUDENT_COLUMNS, toStudent } from '../core/student.js';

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

const FIND_SESSION = `
  select expires_at, ${REVISION_EPOCH} as epoch, ${STUDENT_COLUMNS.join(', ')}
  from sessions join profiles on profiles.id = sessions.user_id
  where sessions.id = ? and expires_at > ?`;

/** The `{id, epoch, student}` that a token signs in, or a 401. Using a session keeps it alive. */
export async function findSession({ db, clock }, token) {
  const id = sha256(token);
  const { rows } = await db.raw(FIND_SESSION, [id, clock.now()]).options({ name: 'find_session' });
  const [found] = rows;
  if (!found) throw signedOut();

  const { expires_at: expiresAt, epoch, ...profile } = found;
  if (nextExpiry(clock) - expiresAt > DAY_MS) {
    await db('sessions')
      .where({ id })
      .update({ expires_at: nextExpiry(clock) });
  }
  return { id, epoch, student: toStudent(profile, clock) };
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
