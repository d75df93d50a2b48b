import { checkInChanges, newCheckIn } from '@quarterjar/rules/schemas/check-ins';
import { futureDateProblem } from '@quarterjar/rules/schemas/transactions';
import { invalid } from '../core/errors.js';
import { resource } from '../core/resource.js';

export const checkIns = resource({
  path: '/check-ins',
  table: 'check_ins',
  noun: 'check-in',
  create: newCheckIn,
  update: checkInChanges,
  onePer: 'date',
  check({ student }, { date }) {
    const problem = date && futureDateProblem(date, student.today);
    if (problem) throw invalid('date', problem);
  },
});
