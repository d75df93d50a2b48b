import { flag, record } from '@quarterjar/rules/schemas/fields';
import { wholeList } from '../core/paging.js';
import { markNudge, recordNudges } from './commands.js';
import { nudgesOf } from './queries.js';

export const nudges = {
  records: { nudges: nudgesOf },
  afterWrite: recordNudges,
  routes: [
    {
      route: 'GET /nudges',
      handle: async ({ db }, { student }) =>
        wholeList(await nudgesOf(db, student.id).orderByRaw('sent_at desc, category')),
    },
    {
      route: 'PATCH /nudges/:id',
      body: record({ shown: flag('Shown').default(true) }),
      handle: (context, { student, params, body }) => markNudge(context, student, params.id, body),
    },
  ],
};
