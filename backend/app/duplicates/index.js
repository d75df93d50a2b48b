import { keepEntry, mergeEntry } from './commands.js';
import { flagDuplicates } from './flagging.js';

export const duplicates = {
  routes: [
    {
      route: 'POST /transactions/:id/merge',
      handle: (context, { student, params }) => mergeEntry(context, student, params.id),
    },
    {
      route: 'POST /transactions/:id/keep',
      handle: (context, { student, params }) => keepEntry(context, student, params.id),
    },
  ],
  afterWrite: flagDuplicates,
};
