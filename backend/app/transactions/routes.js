import { SOURCES } from '@quarterjar/rules/categories';
import { category, day, oneOf, text } from '@quarterjar/rules/schemas/fields';
import { entryChanges, MAX_NAME_LENGTH, newEntry } from '@quarterjar/rules/schemas/transactions';
import * as z from 'zod';
import { pageFields } from '../core/paging.js';
import { addTransaction, deleteTransaction, editTransaction } from './commands.js';
import { getTransaction, listPositionShape, listTransactions } from './queries.js';

const listQuery = z
  .object({
    from: day('From').optional(),
    to: day('To').optional(),
    category: category().optional(),
    source: oneOf('Source', SOURCES).optional(),
    q: text('Search', MAX_NAME_LENGTH).optional(),
    ...pageFields(listPositionShape),
  })
  .refine(({ from, to }) => !(from > to), {
    path: ['from'],
    error: 'From can’t be later than To.',
  });

export const routes = [
  {
    route: 'GET /transactions',
    query: listQuery,
    handle: ({ db }, { student, query }) => listTransactions(db, student, query),
  },
  {
    route: 'POST /transactions',
    body: newEntry,
    status: 201,
    handle: (context, { student, body }) => addTransaction(context, student, body),
  },
  {
    route: 'GET /transactions/:id',
    handle: ({ db }, { student, params }) => getTransaction(db, student, params.id),
  },
  {
    route: 'PATCH /transactions/:id',
    body: entryChanges,
    handle: (context, { student, params, body }) =>
      editTransaction(context, student, params.id, body),
  },
  {
    route: 'DELETE /transactions/:id',
    handle: (context, { student, params }) => deleteTransaction(context, student, params.id),
  },
];
