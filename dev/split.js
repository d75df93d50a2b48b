/** Splits a purchase and settles it through the API: for the demo and for tests. */
import { randomUUID } from 'node:crypto';

/** `friends` gives each name an amount, or null for an even part. */
export const splitWith = (student, row, friends) =>
  student.post('/splits', {
    transaction_id: row.id,
    shares: Object.entries(friends).map(([friend, amount_cents]) => ({
      id: randomUUID(),
      friend,
      amount_cents,
    })),
  });

export const payBack = (student, split, friend, fields) =>
  student.post('/paybacks', {
    split_id: split.id,
    share_id: split.shares.find((share) => share.friend === friend).id,
    ...fields,
  });
