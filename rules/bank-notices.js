/** What the app tells or asks a student about their banks. */
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { addDays } from './days.js';
import { merchantKey } from './text.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const ASK_FOR_DAYS = 14;

/** "just now", "5 minutes ago", "2 days ago". `now` is in milliseconds. */
export function describeAge(timestamp, now) {
  const then = Date.parse(timestamp);
  if (now - then < MINUTE_MS) return 'just now';
  return formatDistanceStrict(then, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** What can be amiss with a bank, most pressing first. */
const CONDITIONS = {
  expired: (bank) => bank.status === 'needs_reauth',
  disconnected: (bank) => bank.status === 'unlinked',
  expiring: (bank) => bank.login_ends_soon,
  importing: (bank) => bank.importing,
  stale: (bank, now) => now - Date.parse(bank.data_as_of) > DAY_MS,
};

/** The most pressing `{condition, bank}` among some banks, or undefined when all is well. */
export function bankTrouble(banks, now) {
  for (const [condition, holds] of Object.entries(CONDITIONS)) {
    const bank = banks.find((each) => holds(each, now));
    if (bank) return { condition, bank };
  }
  return undefined;
}

/** The student's entries that wait for a Merge or a Keep. */
export const waitingDuplicates = (book) => book.transactions.filter((row) => row.duplicate_of);

/** The latest money sent to a person that is uncounted only because nobody said what it was for. */
export function unexplainedPayment(book, today) {
  const since = addDays(today, -ASK_FOR_DAYS);
  const hasRule = ({ merchant }) =>
    book.merchant_rules.some(
      (rule) => !rule.for_deposits && rule.merchant_key === merchantKey(merchant),
    );
  return book.transactions.find(
    (row) =>
      row.transfer_kind === 'peer' &&
      row.category === 'transfer' &&
      row.amount_cents > 0 &&
      row.date >= since &&
      !row.category_chosen &&
      !hasRule(row),
  );
}

/** "Checking ••4410". */
export const describeAccount = ({ name, mask }) => (mask ? `${name} ••${mask}` : name);
