import { visibleRows } from '../transactions/queries.js';

const RECENT_ROWS = 300;

/** The merchants of the student's latest purchases, newest first. */
export async function recentMerchants(db, student) {
  const names = await visibleRows(db, student.id)
    .orderByRaw('date desc, created_at desc')
    .limit(RECENT_ROWS)
    .pluck('merchant');
  return [...new Set(names)];
}
