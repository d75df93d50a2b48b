/** Who owes the student what, and how a payment settles it. */
import { withPurchases } from './attachments.js';
import { compareText, groupBy } from './lists.js';
import { sumCents } from './money.js';
import { debtsOfSplit, paybacksBySplit } from './splits.js';
import { merchantKey } from './text.js';

/** "maya " and "Maya" are one friend. */
export const friendKey = merchantKey;

export const totalOwed = (debts) => sumCents(debts, (debt) => debt.owedCents);

const oldestFirst = (a, b) =>
  compareText(a.purchase.date, b.purchase.date) || compareText(a.id, b.id);

/** Every friend's share of every split, oldest first, each with its `purchase`. */
function debtsIn(book) {
  const paybacks = paybacksBySplit(book);
  return withPurchases(book, book.splits)
    .sort(oldestFirst)
    .flatMap((split) =>
      debtsOfSplit(split, split.purchase.amount_cents, paybacks.get(split.id)).map((debt) => ({
        purchase: split.purchase,
        ...debt,
      })),
    );
}

/** Everyone the student has split with, as `{key, name, debts, owedCents}`; most owed first. */
export const friendsIn = (book) =>
  [...groupBy(debtsIn(book), (debt) => friendKey(debt.friend))]
    .map(([key, debts]) => ({ key, name: debts.at(-1).friend, debts, owedCents: totalOwed(debts) }))
    .sort((a, b) => b.owedCents - a.owedCents || compareText(a.key, b.key));

/** The friends who still owe something, and the total. */
export function owedToYou(book) {
  const friends = friendsIn(book).filter((friend) => friend.owedCents > 0);
  return { friends, owedCents: totalOwed(friends) };
}

/**
 * Spreads a payment over a friend's debts, as the fields of one payback for each. It goes to a debt
 * of exactly that amount, or else to the oldest first. Anything beyond what is owed is left over.
 */
export function spreadPayment(debts, cents) {
  const exact = debts.find((debt) => debt.owedCents === cents);
  const parts = [];
  let left = cents;
  for (const debt of exact ? [exact] : debts) {
    const amount_cents = Math.min(left, debt.owedCents);
    if (amount_cents > 0) parts.push({ split_id: debt.split.id, share_id: debt.id, amount_cents });
    left -= amount_cents;
  }
  return parts;
}

/** How much of an incoming row has gone to paybacks. */
export const claimedCents = (row, paybacks) =>
  sumCents(paybacks, (each) => (each.transaction_id === row.id ? each.amount_cents : 0));

/** Money that reached the student with no transaction to show for it. */
export const cashPaybacks = (book) => book.paybacks?.filter(({ kind }) => kind === 'cash') ?? [];
