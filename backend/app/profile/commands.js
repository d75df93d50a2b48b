import { activeCampuses } from '../campuses/queries.js';
import { invalid } from '../core/errors.js';
import { STUDENT_COLUMNS, toStudent } from '../core/student.js';
import { write } from '../core/write.js';
import { presentProfile } from './queries.js';

/** Student mode follows the choice of campus, unless it is set outright. */
function studentModeAfter(student, changes) {
  const { campus_id: campusId } = { ...student, ...changes };
  if (changes.student_mode && !campusId) {
    throw invalid('student_mode', 'Choose a campus to turn student mode on.');
  }
  return (
    changes.student_mode ?? ('campus_id' in changes ? Boolean(campusId) : student.student_mode)
  );
}

export const updateProfile = (context, { id }, changes) =>
  write(context, id, async (scope) => {
    const { trx, student } = scope;
    if (
      changes.campus_id &&
      !(await activeCampuses(trx).where({ id: changes.campus_id }).first())
    ) {
      throw invalid('campus_id', 'That campus isn’t on our list.');
    }

    const [row] = await trx('profiles')
      .where({ id })
      .update({ ...changes, student_mode: studentModeAfter(student, changes) }, STUDENT_COLUMNS);
    // The steps that follow a write judge it by the new limit and time zone.
    scope.student = toStudent(row, context.clock);
    return presentProfile(context, row);
  });
