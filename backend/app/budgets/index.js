import { budgetChanges, newBudget } from '@quarterjar/rules/schemas/budgets';
import { resource } from '../core/resource.js';

export const budgets = resource({
  path: '/budgets',
  table: 'budgets',
  noun: 'budget',
  create: newBudget,
  update: budgetChanges,
  onePer: 'category',
});
