/** Bills, terms and rows around Monday 4 January, ten weeks before the term's end. */
import { randomUUID } from 'node:crypto';
import { runwayFigures } from '../../term/runway.js';
import { aBook, aRow } from './records.js';

export const MONDAY = '2027-01-04';

/** A row recorded on the evening of its day. */
export const paid = (merchant, cents, date, category, fields) =>
  aRow(cents, {
    merchant,
    date,
    category,
    source: 'manual',
    created_at: `${date}T20:00:00Z`,
    ...fields,
  });

export const aBill = (fields) => ({
  id: randomUUID(),
  merchant: 'Rent',
  amount_cents: 700_00,
  category: 'housing',
  cadence: 'monthly',
  next_date: '2027-02-01',
  kept_out: false,
  remind_days: 2,
  created_at: `${MONDAY}T12:00:00Z`,
  ...fields,
});

export const aTerm = (fields) => ({
  ends_on: '2027-03-14',
  on_hand_cents: 3000_00,
  expected: [],
  counted_on: MONDAY,
  counted_at: `${MONDAY}T12:00:00Z`,
  ...fields,
});

export const AID = { name: 'Financial aid', amount_cents: 2900_00, date: '2027-02-22' };

export const computeRunway = ({ rows = [], term, today = MONDAY, ...records }) =>
  runwayFigures(aBook(rows, { terms: [aTerm(term)], ...records }), today);
