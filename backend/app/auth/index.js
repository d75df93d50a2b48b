import { sweepExpired } from './commands.js';
import { routes } from './routes.js';

export const auth = {
  routes,
  jobs: { sweep_expired: sweepExpired },
  schedule: { sweep_expired: '17 * * * *' },
};
