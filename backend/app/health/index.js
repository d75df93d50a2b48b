/** What a load balancer and a phone ask, to learn whether the server is there. */
import { Refusal } from '../core/errors.js';

async function checkDatabase({ db }) {
  try {
    await db.raw('select 1');
    return { status: 'ok' };
  } catch {
    throw new Refusal(503, 'database_down', 'The database isn’t answering.');
  }
}

export const health = {
  routes: [{ route: 'GET /health', open: true, handle: checkDatabase }],
};
