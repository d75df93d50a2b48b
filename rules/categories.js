/** The twelve categories, and the four ways that a transaction arrives. */

export const SPENDING_CATEGORIES = [
  'food',
  'drink',
  'groceries',
  'transportation',
  'entertainment',
  'shopping',
  'housing',
  'education',
  'health',
  'other',
];

export const CATEGORIES = [...SPENDING_CATEGORIES, 'income', 'transfer'];

export const isSpendingCategory = (category) => SPENDING_CATEGORIES.includes(category);

/** The sources of a student's own entries. */
export const ENTRY_SOURCES = ['voice', 'receipt', 'manual'];

export const SOURCES = ['bank', ...ENTRY_SOURCES];
