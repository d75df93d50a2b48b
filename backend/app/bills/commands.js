import { MAX_BILLS } from '@quarterjar/rules/schemas/bills';
import { conflict } from '../core/errors.js';

/** Refuses one bill too many, and gives a new bill the calendar of the student's campus. */
export async function admitBill({ trx, student }, fields, existing) {
  if (existing) return;

  const { count } = await trx('bills').where({ user_id: student.id }).count().first();
  if (count >= MAX_BILLS) {
    throw conflict('too_many_bills', `You can have up to ${MAX_BILLS} bills. Delete one first.`);
  }

  const campus = await trx('campuses').where({ id: student.campus_id }).first('calendar');
  fields.calendar ??= campus?.calendar ?? 'quarter';
}
