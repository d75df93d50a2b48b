/** What a split and a payback may hold, for the forms and the server alike. */
import * as z from 'zod';
import { formatMoney } from '../money.js';
import { claimedCents, friendKey } from '../paybacks.js';
import { fixedCents } from '../splits.js';
import { day, id, oneOf, positiveCents, record, requiredText } from './fields.js';

export const MAX_FRIENDS = 20;
const MAX_FRIEND_LENGTH = 40;
export const MAX_DECLINED = 200;

export const friendName = requiredText('Name', MAX_FRIEND_LENGTH);
export const shareAmount = positiveCents('A share');
export const paybackAmount = positiveCents('Amount');

const allDifferent = (keyOf) => (list) => new Set(list.map(keyOf)).size === list.length;

const share = record({
  id: id(),
  friend: friendName,
  amount_cents: shareAmount.nullable().default(null),
});

export const shareList = z
  .array(share, 'Shares must be a list.')
  .min(1, 'Add at least one friend.')
  .max(MAX_FRIENDS, `A purchase can be split with at most ${MAX_FRIENDS} friends.`)
  .refine(
    allDifferent(({ friend }) => friendKey(friend)),
    'Two friends have the same name. Add an initial to tell them apart.',
  )
  .refine(
    allDifferent((each) => each.id),
    'Each share needs an id of its own.',
  );

export const newSplit = record({ transaction_id: id('The transaction'), shares: shareList });

export const splitChanges = record({
  shares: shareList,
  declined_ids: z
    .array(id(), 'Declined payments must be a list.')
    .max(MAX_DECLINED, `At most ${MAX_DECLINED} payments can be declined.`),
}).partial();

export const newPayback = record({
  split_id: id('The split'),
  share_id: id('The share'),
  kind: oneOf('Kind', ['transfer', 'cash', 'write_off']),
  amount_cents: paybackAmount,
  date: day(),
  transaction_id: id('The transaction').nullable().default(null),
});

/** A message when the friends' shares come to more than the purchase, or null. */
export function sharesProblem(list, totalCents) {
  const fixed = fixedCents(list);
  if (fixed <= Math.max(0, totalCents)) return null;
  return `Your friends’ shares add up to ${formatMoney(fixed)}, more than the ${formatMoney(totalCents)} purchase.`;
}

/** A message when a payment is more than its friend owes, or null. */
export function overpaymentProblem(name, owedCents, cents) {
  if (cents <= owedCents) return null;
  return owedCents > 0
    ? `${name} owes only ${formatMoney(owedCents)}.`
    : `${name} has already settled this.`;
}

/** A message when new shares leave out a friend who has settled part of theirs, or null. */
export function droppedFriendProblem(debts, list) {
  const dropped = debts.find(
    (debt) => debt.paybacks.length > 0 && !list.some((each) => each.id === debt.id),
  );
  return dropped
    ? `${dropped.friend} has settled some of this. Undo that in Owed to you first.`
    : null;
}

/** A message when an edit leaves a row smaller than the paybacks that came from it, or null. */
export function shrunkenPaybackProblem(row, paybacks) {
  const claimed = claimedCents(row, paybacks);
  if (claimed <= Math.max(0, -row.amount_cents)) return null;
  return `${formatMoney(claimed)} of this is a payback. Choose again who it’s from.`;
}
