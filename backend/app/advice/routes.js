import { recommendationChanges } from '@quarterjar/rules/schemas/advice';
import { refresh, refreshLimit, setDismissed } from './commands.js';
import { listRecommendations } from './queries.js';

const list = async (context, { student }) => ({
  ...(await listRecommendations(context, student)),
  refreshes_left: await refreshLimit.left(context, student),
});

export const routes = [
  { route: 'GET /recommendations', handle: list },
  {
    route: 'POST /ai/recommendations',
    async handle(context, request) {
      await refresh(context, request.student);
      return list(context, request);
    },
  },
  {
    route: 'PATCH /recommendations/:id',
    body: recommendationChanges,
    handle: (context, { student, params, body }) =>
      setDismissed(context, student, params.id, body.dismissed),
  },
  {
    // The record stays until the week ends, or the next run would bring its finding back.
    route: 'DELETE /recommendations/:id',
    async handle(context, { student, params }) {
      await setDismissed(context, student, params.id, true);
    },
  },
];
