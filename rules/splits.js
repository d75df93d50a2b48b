/** Divides a purchase between the student and their friends, to the cent. */
import { groupBy } from './lists.js';
import { sumCents } from './money.js';

const amountOf = (record) => record.amount_cents ?? 0;

/** What the shares that name an amount add up to. */
export const fixedCents = (shares) => sumCents(shares, amountOf);

/**
 * `{ownCents, friendCents}`, which add up to the purchase. A share with no amount takes an even
 * part of what the others leave, as the student does, who also takes the first odd cent. If a bank
 * lowers a charge below the fixed shares, they shrink in proportion.
 */
export function dividePurchase(totalCents, shares) {
  const available = Math.max(0, totalCents);
  const fixed = fixedCents(shares);
  const rest = Math.max(0, available - fixed);
  const even = shares.filter((share) => !share.amount_cents);
  const ways = even.length + 1;

  const friendCents = shares.map((share) => {
    if (even.includes(share)) {
      return Math.floor(rest / ways) + Number(even.indexOf(share) + 1 < rest % ways);
    }
    return Math.floor((share.amount_cents * Math.min(available, fixed)) / fixed);
  });
  return { ownCents: totalCents - sumCents(friendCents), friendCents };
}

/**
 * Where each friend on a split stands. A share is always paid + written off + owed; `extraCents` is
 * what a friend paid beyond a share that has since shrunk.
 */
export function debtsOfSplit(split, totalCents, paybacks = []) {
  const { friendCents } = dividePurchase(totalCents, split.shares);

  return split.shares.map((share, index) => {
    const own = paybacks.filter((payback) => payback.share_id === share.id);
    const forgiven = sumCents(own, (each) => (each.kind === 'write_off' ? each.amount_cents : 0));
    const received = sumCents(own, amountOf) - forgiven;
    const shareCents = friendCents[index];
    const paidCents = Math.min(received, shareCents);
    const writtenOffCents = Math.min(forgiven, shareCents - paidCents);

    return {
      id: share.id,
      friend: share.friend,
      split,
      paybacks: own,
      shareCents,
      paidCents,
      writtenOffCents,
      owedCents: shareCents - paidCents - writtenOffCents,
      extraCents: received - paidCents,
    };
  });
}

export const paybacksBySplit = (book) => groupBy(book.paybacks ?? [], (each) => each.split_id);

/** Makes a function from a row to the student's share of it, written-off debts included. */
export function ownShareIn(book) {
  const splits = new Map(book.splits?.map((split) => [split.transaction_id, split]));
  const paybacks = paybacksBySplit(book);

  return ({ id, amount_cents }) => {
    const split = splits.get(id);
    if (!split) return amount_cents;
    const debts = debtsOfSplit(split, amount_cents, paybacks.get(split.id));
    return amount_cents - sumCents(debts, (debt) => debt.paidCents + debt.owedCents);
  };
}
