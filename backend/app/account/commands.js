/** Deleting an account. Every table cascades from the profile, so one statement takes its rows. */
import { sha256 } from '../auth/sessions.js';
import { removeJobsOf } from '../core/jobs.js';
import { forgetLimits } from '../core/limits.js';

/**
 * A feature that holds something at an outside service has `beforeDeletion(context, {trx, student})`.
 * It returns a function, which runs once the deletion has committed.
 */
export async function deleteAccount(context, student) {
  const followUps = await context.db.transaction(async (trx) => {
    await trx('profiles').where({ id: student.id }).forUpdate().first('id');
    await removeJobsOf(trx, student.id);

    const steps = [];
    for (const feature of context.features) {
      steps.push(await feature.beforeDeletion?.(context, { trx, student }));
    }

    await forgetLimits(trx, student.id);
    await forgetLimits(trx, sha256(student.email));
    await trx('profiles').where({ id: student.id }).delete();
    return steps;
  });

  context.live.disconnect(student.id);
  await Promise.all(followUps.map((followUp) => followUp?.()));
}
