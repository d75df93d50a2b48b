import * as z from 'zod';
import { readChanges } from './queries.js';

export const changes = {
  routes: [
    {
      route: 'GET /changes',
      query: z.object({ cursor: z.string('Cursor must be text.').default('') }),
      handle: (context, { student, epoch, query }) =>
        readChanges(context, { student, epoch }, query.cursor),
    },
  ],
};
