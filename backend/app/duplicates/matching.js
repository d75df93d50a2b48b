/** Pairs records of a purchase with the bank rows that repeat them, one to one. */
import { addDays, daysBetween } from '@quarterjar/rules/days';
import { compareText, groupBy } from '@quarterjar/rules/lists';
import { similarMerchants } from '@quarterjar/rules/merchants';

/** How far a bank row's date may be from the entry's, either way. */
export const DUPLICATE_DAYS = 2;

/** The source whose entries can lack the tip: a receipt is printed before the tip is written. */
export const PRE_TIP_SOURCE = 'receipt';

const TIPPED_CATEGORIES = ['food', 'drink'];
const MAX_TIP_PERCENT = 35;

const addsTip = (bill, charge) =>
  [bill.category, charge.bank_category].some((category) => TIPPED_CATEGORIES.includes(category)) &&
  charge.amount_cents > bill.amount_cents &&
  charge.amount_cents * 100 <= bill.amount_cents * (100 + MAX_TIP_PERCENT);

/** Equal amounts go first, then nearer days. On a tie, a pair that already stands stays. */
const likeliestFirst = (a, b) =>
  a.tipped - b.tipped ||
  a.daysApart - b.daysApart ||
  b.standing - a.standing ||
  b.sameName - a.sameName ||
  compareText(a.record.id, b.record.id) ||
  compareText(a.charge.external_id, b.charge.external_id);

/** A Map from record to charge. `days` is the range of a charge's date, counted from the record's. */
function pairUp(records, charges, { days: [first, last], mayBeTipped, fits }) {
  const chargesByDay = groupBy(charges, (charge) => charge.date);
  const offsets = Array.from({ length: last - first + 1 }, (_, index) => first + index);

  const chargesNear = new Map(
    [...new Set(records.map((record) => record.date))].map((day) => [
      day,
      offsets.flatMap((offset) => chargesByDay.get(addDays(day, offset)) ?? []),
    ]),
  );

  const candidates = records.flatMap((record) =>
    chargesNear
      .get(record.date)
      .filter(
        (charge) =>
          (charge.amount_cents === record.amount_cents ||
            (mayBeTipped(record) && addsTip(record, charge))) &&
          charge.currency === record.currency &&
          fits(record, charge),
      )
      .map((charge) => ({
        record,
        charge,
        tipped: charge.amount_cents !== record.amount_cents,
        daysApart: Math.abs(daysBetween(record.date, charge.date)),
        sameName: record.merchant === charge.merchant,
        standing: Boolean(charge.id) && record.duplicate_of === charge.id,
      })),
  );

  const pairs = new Map();
  const taken = new Set();
  for (const { record, charge } of candidates.sort(likeliestFirst)) {
    if (pairs.has(record) || taken.has(charge)) continue;
    pairs.set(record, charge);
    taken.add(charge);
  }
  return pairs;
}

const atOneMerchant = (a, b) => similarMerchants(a.merchant, b.merchant);
const onOneAccount = (a, b) => a.account_id === b.account_id;

/** Pairs a student's own entries with bank rows. */
export const pairDuplicates = (entries, bankRows) =>
  pairUp(entries, bankRows, {
    days: [-DUPLICATE_DAYS, DUPLICATE_DAYS],
    mayBeTipped: (entry) => entry.source === PRE_TIP_SOURCE,
    fits: atOneMerchant,
  });

/** Pairs withdrawn pending rows with posted ones, for the banks that do not say which became which. */
export const pairPostings = (withdrawn, posted) =>
  pairUp(withdrawn, posted, {
    days: [-1, 7],
    mayBeTipped: () => true,
    fits: (pending, row) => onOneAccount(pending, row) && atOneMerchant(pending, row),
  });

/** Pairs an account's stored rows with the same rows as a new login to it sends them. */
export const pairRelinked = (stored, sent) =>
  pairUp(stored, sent, { days: [0, 0], mayBeTipped: () => false, fits: onOneAccount });
