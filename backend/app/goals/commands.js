/** Money put toward a goal is added to its total, so that two phones' deposits both count. */
import { depositProblem } from '@quarterjar/rules/schemas/goals';
import { invalid, notFound } from '../core/errors.js';
import { write } from '../core/write.js';

export const addDeposit = (context, student, goalId, deposit) =>
  write(context, student.id, async ({ trx }) => {
    const thisGoal = () => trx('goals').where({ id: goalId, user_id: student.id });
    const goal = await thisGoal().first();
    if (!goal) throw notFound('goal');

    const [isNew] = await trx('goal_deposits')
      .insert({ goal_id: goalId, id: deposit.id }, 'id')
      .onConflict()
      .ignore();
    if (!isNew) return goal;

    const problem = depositProblem(goal, deposit.amount_cents);
    if (problem) throw invalid('amount_cents', problem);
    const [changed] = await thisGoal()
      .increment('saved_cents', deposit.amount_cents)
      .returning('*');
    return changed;
  });
