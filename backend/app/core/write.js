/** The one wrapper around every write that a student's phones must hear of. */
import { signedOut } from './errors.js';
import { STUDENT_COLUMNS, toStudent } from './student.js';

/**
 * Runs `work({trx, student})` in one transaction. Raising the revision locks the student's profile,
 * so their writes take turns and commit in revision order. Never call an outside service in `work`.
 * With `moreToCome`, the student's figures are not final until the write that follows.
 */
export async function write(context, studentId, work, { moreToCome } = {}) {
  const { db, clock, features, live } = context;

  const result = await db.transaction(async (trx) => {
    const [row] = await trx('profiles')
      .where({ id: studentId })
      .increment('revision')
      .returning(STUDENT_COLUMNS)
      .options({ name: 'increment_revision' });
    if (!row) throw signedOut();

    const scope = { trx, student: toStudent(row, clock), moreToCome };
    const outcome = await work(scope);
    for (const feature of features) await feature.afterWrite?.(context, scope);
    return outcome;
  });

  live.announceChange(studentId);
  return result;
}

/** For an `afterWrite` step: a query for the ids of one kind that this write touched. */
export const touchedIds = ({ trx, student }, kind) =>
  trx('changes')
    .where({ user_id: student.id, revision: student.revision, kind })
    .select('record_id');

/** Whether a record with this id was ever stored, so that a late retry cannot bring it back. */
export const wasEverStored = async ({ trx, student }, kind, id) =>
  Boolean(await trx('changes').where({ user_id: student.id, kind, record_id: id }).first('kind'));
