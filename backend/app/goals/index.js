import { deposit, goalChanges, newGoal } from '@quarterjar/rules/schemas/goals';
import { resource } from '../core/resource.js';
import { addDeposit } from './commands.js';

const { records, routes } = resource({
  path: '/goals',
  table: 'goals',
  noun: 'goal',
  create: newGoal,
  update: goalChanges,
});

export const goals = {
  records,
  routes: [
    ...routes,
    {
      route: 'POST /goals/:id/deposits',
      body: deposit,
      status: 201,
      handle: (context, { student, params, body }) => addDeposit(context, student, params.id, body),
    },
  ],
};
