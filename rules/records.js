/** The kinds of record that a phone keeps. Each is a table on the server and a list in the book. */
export const RECORD_KINDS = [
  'bank_items',
  'bills',
  'budgets',
  'check_ins',
  'dismissed_bills',
  'exclusions',
  'goals',
  'meal_plan_charges',
  'meal_plans',
  'merchant_rules',
  'nudges',
  'paybacks',
  'recommendations',
  'splits',
  'terms',
  'transactions',
];
