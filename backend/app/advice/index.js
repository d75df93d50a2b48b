import { adviseStudent, queueFirstAdvice, queueWeeklyAdvice } from './jobs.js';
import { recommendationsOf } from './queries.js';
import { routes } from './routes.js';

export const advice = {
  routes,
  records: { recommendations: recommendationsOf },
  jobs: { adviseStudent, queueWeeklyAdvice },
  schedule: { queueWeeklyAdvice: '1 * * * *' },
  afterWrite: queueFirstAdvice,
};
