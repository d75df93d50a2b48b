/** Finds the incoming Venmo, Zelle and Cash App rows that look like a friend paying back. */
import { isIncoming, rowIdsOf } from './attachments.js';
import { addDays, isWithin } from './days.js';
import { groupBy, newestFirst } from './lists.js';
import { sumCents } from './money.js';
import { friendsIn, totalOwed } from './paybacks.js';
import { paymentAppIn, personOf } from './peer-payments.js';
import { splitWords } from './text.js';

/** A friend pays at the table, and the bank may date the dinner a little later. */
const DAYS_EARLY = 3;

/** How long a payment recorded by hand may take to reach the bank. */
const DAYS_TO_ARRIVE = 7;

const roundUp = (cents, step) => Math.ceil(cents / step) * step;

/** "Sam" and "Sam L." may be "Samuel Lee"; "Sam Park" is not. Each name is a list of words. */
function mayBeSamePerson(...names) {
  const [fewer, more] = names.sort((a, b) => a.length - b.length);
  const begins = (a, b, letters) =>
    Math.min(a.length, b.length) >= letters && (a.startsWith(b) || b.startsWith(a));
  return (
    fewer.length > 0 &&
    fewer.every((word, index) =>
      more.some((other) => word === other || begins(word, other, index === 0 ? 3 : 1)),
    )
  );
}

const isFromPerson = (row) =>
  isIncoming(row) && (row.transfer_kind === 'peer' || Boolean(paymentAppIn(row.merchant)));

/** How close a payment must be to a debt. The less its sender's name says, the closer. */
const FITS = {
  friend: (cents, owed) => cents <= roundUp(owed, 5_00),
  unnamed: (cents, owed) => owed - 1 <= cents && cents <= roundUp(owed, 1_00),
  stranger: (cents, owed) => cents === owed && cents % 1_00 > 0,
};

/** The friends whose debts a row fits, each with only the debts that it could pay. */
function payersOf(row, friends, fits) {
  const lastDay = addDays(row.date, DAYS_EARLY);
  const cents = -row.amount_cents;
  return friends.flatMap(({ name, openDebts }) => {
    const debts = openDebts.filter((debt) => debt.purchase.date <= lastDay);
    const fitting =
      fits(cents, totalOwed(debts)) || debts.some((debt) => fits(cents, debt.owedCents));
    return fitting ? { name, debts } : [];
  });
}

/** What a friend paid by hand on each day. One payment may have settled several debts. */
function paymentsByHand({ name, debts }) {
  const cash = debts.flatMap((debt) => debt.paybacks).filter(({ kind }) => kind === 'cash');
  return [...groupBy(cash, (payback) => payback.date)].map(([date, paybacks]) => ({
    name,
    date,
    paybacks,
    cents: sumCents(paybacks, (payback) => payback.amount_cents),
  }));
}

function suggestionFor(row, friends) {
  const sender = personOf(row.merchant);
  const words = sender && splitWords(sender);
  const named = friends.filter((friend) => sender && mayBeSamePerson(friend.words, words));
  const isNear = ({ date }) =>
    isWithin(date, { from: addDays(row.date, -DAYS_TO_ARRIVE), to: addDays(row.date, DAYS_EARLY) });

  return {
    row,
    payers:
      named.length > 0
        ? payersOf(row, named, FITS.friend)
        : payersOf(row, friends, sender ? FITS.stranger : FITS.unnamed),
    recorded: (sender ? named : friends)
      .flatMap((friend) => friend.byHand.get(-row.amount_cents) ?? [])
      .find(isNear),
  };
}

/**
 * The rows that may be paybacks and have had no answer yet, newest first. Each comes with the
 * `payers` whose debts it fits, and any payment `recorded` by hand that it may be the bank's side of.
 */
export function suggestedPaybacks(book) {
  const friends = friendsIn(book).map((friend) => ({
    name: friend.name,
    words: splitWords(friend.name),
    openDebts: friend.debts.filter((debt) => debt.owedCents > 0),
    byHand: groupBy(paymentsByHand(friend), (payment) => payment.cents),
  }));
  if (friends.length === 0) return [];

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
    .map((row) => suggestionFor(row, friends))
    .filter(({ payers, recorded }) => payers.length > 0 || recorded);
}
