import { wholeList } from '../core/paging.js';
import { loadContent } from './commands.js';
import { activeCampuses, rankedTips } from './queries.js';

export const campuses = {
  onStart: loadContent,
  routes: [
    {
      route: 'GET /campuses',
      open: true,
      handle: async ({ db }) => wholeList(await activeCampuses(db)),
    },
    {
      route: 'GET /tips',
      handle: async (context, { student }) => wholeList(await rankedTips(context, student)),
    },
  ],
};
