/** The money that enters or leaves a student's hands, each once. */
import { sumCents } from '../money.js';
import { cashPaybacks } from '../paybacks.js';
import { recordedAfter, withoutRepeats } from '../settling.js';
import { mealPlanRowIds } from '../spending.js';
import { foldText } from '../text.js';

/** A bank says which transfers stay with the student. For their own entries, only the name can. */
const OWN_ACCOUNT =
  /\b(?:savings?|checking|atm|withdrawal|brokerage|credit card|(?:card|visa|amex|discover) (?:payment|bill)|(?:my|own) (?:\w+ )?accounts?)\b|^transfer$/;

export const isOwnMove = (row) =>
  row.category === 'transfer' &&
  (row.source === 'bank' ? row.transfer_kind === 'own' : OWN_ACCOUNT.test(foldText(row.merchant)));

/** The rows that moved the student's money, pending ones included. */
export function moneyRows(book) {
  const onMealPlan = mealPlanRowIds(book);
  return withoutRepeats(book.transactions).filter(
    (row) => row.currency === 'USD' && !isOwnMove(row) && !onMealPlan.has(row.id),
  );
}

/** `created_at` of the newest bank row in `transactions`, or null when there is none. */
export const getLastBankRowTime = (transactions) =>
  transactions
    .filter((row) => row.source === 'bank')
    .map((row) => row.created_at)
    .sort()
    .at(-1) ?? null;

/**
 * The ids of the bank rows that arrived after `lastBankRowAt`, while a count waited in the outbox.
 * A row that repeats an entry is left out, because the count includes that entry.
 */
export function listUncountedRowIds({ transactions }, lastBankRowAt) {
  if (!lastBankRowAt) return [];
  const repeatedIds = new Set(transactions.map((row) => row.duplicate_of));
  return transactions
    .filter((row) => row.source === 'bank' && recordedAfter(row, lastBankRowAt))
    .filter((row) => !repeatedIds.has(row.id))
    .map((row) => row.id);
}

const isAfterCount = (row, { counted_on, counted_at, uncounted_row_ids = [] }) =>
  row.date >= counted_on && (recordedAfter(row, counted_at) || uncounted_row_ids.includes(row.id));

/** Those of some rows that the term's count of the money on hand could not have known of. */
export function sinceCount(book, term, rows) {
  const loggedBefore = new Set(
    book.transactions
      .filter((row) => row.duplicate_of && !isAfterCount(row, term))
      .map((row) => row.duplicate_of),
  );
  return rows.filter((row) => isAfterCount(row, term) && !loggedBefore.has(row.id));
}

const total = (rows) => sumCents(rows, (row) => row.amount_cents);

/** The pending rows that a count of the money on hand includes, stored as `counted_pending`. */
export const listPendingAmounts = (book, term) =>
  moneyRows(book)
    .filter((row) => row.pending && !isAfterCount(row, term))
    .map(({ id, amount_cents }) => ({ id, amount_cents }));

/** Net change of the rows that were pending at the count: a tip was added, or a hold released. */
function sumPendingChanges(book, { counted_pending: countedRows = [] }) {
  const ids = new Set(countedRows.map((row) => row.id));
  return total(book.transactions.filter((row) => ids.has(row.id))) - total(countedRows);
}

/** The money on hand now, given the money rows since the count. */
export const balanceOf = (book, term, laterRows) =>
  term.on_hand_cents -
  total(laterRows) -
  sumPendingChanges(book, term) +
  total(sinceCount(book, term, cashPaybacks(book)));

const isSpendable = ({ type, subtype }) =>
  type === 'depository' && ['checking', 'prepaid', 'paypal'].includes(subtype);

/**
 * What the linked banks hold: `onHandCents` is checking less `debtCents` on cards. Null when none
 * tells a checking balance. A bank's balance leaves out what is pending, so that is taken off too.
 */
export function linkedBalance(book) {
  const accounts = (book.bank_items ?? [])
    .flatMap((bank) => bank.accounts)
    .filter((each) => each.balance_cents !== null && (isSpendable(each) || each.type === 'credit'));
  if (!accounts.some(isSpendable)) return null;

  const pending = book.transactions.filter((row) => row.pending);
  const worth = (account) =>
    (isSpendable(account) ? 1 : -1) * account.balance_cents -
    total(pending.filter((row) => row.account_id === account.id));
  const cards = accounts.filter((account) => !isSpendable(account));
  return {
    onHandCents: sumCents(accounts, worth),
    debtCents: Math.max(0, -sumCents(cards, worth)),
  };
}
