/** Builds the records of a book, with only what a test cares about spelled out. */
import { randomUUID } from 'node:crypto';

/** A Thursday. */
export const TODAY = '2027-01-07';

export const aRow = (amount_cents, fields) => ({
  id: randomUUID(),
  merchant: 'Thai Canteen',
  amount_cents,
  currency: 'USD',
  date: TODAY,
  category: 'food',
  pending: false,
  ...fields,
});

/** `friends` gives each name an amount, or null for an even part. */
export const aSplit = (row, friends) => ({
  id: randomUUID(),
  transaction_id: row.id,
  purchase: row,
  shares: Object.entries(friends).map(([friend, amount_cents]) => ({
    id: randomUUID(),
    friend,
    amount_cents,
  })),
});

export const aPayback = (split, shareIndex, amount_cents, fields) => ({
  id: randomUUID(),
  split_id: split.id,
  share_id: split.shares[shareIndex].id,
  kind: 'cash',
  amount_cents,
  date: TODAY,
  transaction_id: null,
  ...fields,
});

export const aBook = (transactions, records) => ({
  profile: { weekly_limit_cents: 100_00 },
  transactions,
  ...records,
});
