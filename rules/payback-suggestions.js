/** Finds the incoming Venmo, Zelle and Cash App rows that look like a friend paying back. */
import { isIncoming, rowIdsOf } from './attachments.js';
import { addDays } from './days.js';
import { newestFirst } from './lists.js';
import { friendsIn, totalOwed } from './paybacks.js';
import { paymentAppIn, personOf } from './peer-payments.js';
import { foldText } from './text.js';

/** A friend pays at the table, and the bank may date the dinner a little later. */
const DAYS_EARLY = 3;

const roundUp = (cents, step) => Math.ceil(cents / step) * step;

/** "Sam" and "Sam L." may be "Samuel Lee"; "Sam Park" is not. */
function mayBeSamePerson(a, b) {
  const [fewer, more] = [a, b]
    .map((name) => foldText(name).split(' '))
    .sort((x, y) => x.length - y.length);
  const begins = (x, y, letters) =>
    Math.min(x.length, y.length) >= letters && (x.startsWith(y) || y.startsWith(x));
  return fewer.every((word, index) =>
    more.some((other) => word === other || begins(word, other, index === 0 ? 3 : 1)),
  );
}

const isFromPerson = (row) =>
  isIncoming(row) && (row.transfer_kind === 'peer' || Boolean(paymentAppIn(row.merchant)));

/** The friends whom a row may be from, each with only the debts that it could pay. */
function likelyPayers(row, friends) {
  const cents = -row.amount_cents;
  const lastDay = addDays(row.date, DAYS_EARLY);
  const payers = friends.map((friend) => ({
    ...friend,
    debts: friend.debts.filter((debt) => debt.owedCents > 0 && debt.purchase.date <= lastDay),
  }));

  const sender = personOf(row.merchant);
  const named = payers.filter((friend) => sender && mayBeSamePerson(friend.name, sender));
  if (named.length > 0)
    return named.filter(({ debts }) => cents <= roundUp(totalOwed(debts), 5_00));

  // Only the amount is left to go by. Under a stranger's name, a round sum is no evidence.
  const fits = (owed) =>
    sender ? cents === owed && cents % 1_00 > 0 : owed - 1 <= cents && cents <= roundUp(owed, 1_00);
  return payers.filter(({ debts }) =>
    [totalOwed(debts), ...debts.map((debt) => debt.owedCents)].some(fits),
  );
}

/** `{row, payers}` for each row that fits a debt and has had no answer yet, newest first. */
export function suggestedPaybacks(book) {
  const friends = friendsIn(book);
  if (totalOwed(friends) === 0) return [];

  const answered = new Set([
    ...rowIdsOf(book.paybacks),
    ...book.splits.flatMap((split) => split.declined_ids ?? []),
  ]);
  // An entry and the bank row that it repeats are one payment.
  for (const row of book.transactions) {
    if (row.duplicate_of) answered.add(answered.has(row.id) ? row.duplicate_of : row.id);
  }

  return book.transactions
    .filter((row) => isFromPerson(row) && !answered.has(row.id))
    .sort(newestFirst)
    .map((row) => ({ row, payers: likelyPayers(row, friends) }))
    .filter(({ payers }) => payers.length > 0);
}
