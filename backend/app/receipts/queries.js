import { notFound } from '../core/errors.js';
import { visibleRows } from '../transactions/queries.js';

const RECENT_PURCHASES = 500;

export async function getPhoto(db, student, id) {
  const photo = await visibleRows(db, student.id)
    .join('receipt_images', 'transaction_id', 'transactions.id')
    .where({ transaction_id: id })
    .first('jpeg');
  if (!photo) throw notFound('receipt');
  return photo.jpeg;
}

/** The merchants of a student's latest purchases, newest first. */
export const recentMerchants = (db, student) =>
  visibleRows(db, student.id)
    .orderByRaw('date desc, created_at desc')
    .limit(RECENT_PURCHASES)
    .pluck('merchant');
