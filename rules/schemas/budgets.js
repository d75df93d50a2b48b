/** A category's weekly budget, for its form and the server alike. */
import { positiveCents, record, spendingCategory } from './fields.js';

export const weeklyBudget = positiveCents('Budget', 10_000_00);

export const newBudget = record({ category: spendingCategory(), weekly_cents: weeklyBudget });

export const budgetChanges = newBudget.partial();
