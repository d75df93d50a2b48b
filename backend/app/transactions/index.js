import { transactionsOf } from './queries.js';
import { routes } from './routes.js';

export const transactions = { routes, records: { transactions: transactionsOf } };
