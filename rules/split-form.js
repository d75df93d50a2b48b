/** Turns a split's shares into the fields of its form, and back. */
import * as z from 'zod';
import { parseDollars, plainDollars } from './money.js';
import { typedDollars } from './schemas/fields.js';
import {
  droppedFriendProblem,
  friendName,
  shareAmount,
  shareList,
  sharesProblem,
} from './schemas/paybacks.js';
import { dividePurchase } from './splits.js';

export const toSplitFields = (shares) => ({
  method: shares.some((share) => share.amount_cents) ? 'amounts' : 'evenly',
  shares: shares.map(({ amount_cents: cents, ...share }) => ({
    ...share,
    amount_cents: cents ? plainDollars(cents) : '',
  })),
});

const fieldsOf = (method, amount_cents) =>
  z.object({
    method: z.literal(method),
    shares: z.array(z.object({ id: z.string(), friend: friendName, amount_cents })),
  });

/** Reads the fields into shares. A problem with the shares as a whole is an error of `method`. */
export const splitForm = (totalCents, debts) =>
  z
    .discriminatedUnion('method', [
      fieldsOf(
        'evenly',
        z.string().transform(() => null),
      ),
      fieldsOf('amounts', typedDollars(shareAmount)),
    ])
    .transform(({ shares }, context) => {
      const message =
        shareList.safeParse(shares).error?.issues[0].message ??
        sharesProblem(shares, totalCents) ??
        droppedFriendProblem(debts, shares);
      if (message) context.addIssue({ code: 'custom', message, path: ['method'] });
      return shares;
    });

/** How the fields divide the purchase so far. A blank or unreadable amount is nothing yet. */
export function previewSplit({ method, shares }, totalCents) {
  if (method === 'evenly')
    return dividePurchase(
      totalCents,
      shares.map(() => ({})),
    );
  const friendCents = shares.map(
    (share) => shareAmount.safeParse(parseDollars(share.amount_cents).cents).data ?? 0,
  );
  return { ownCents: friendCents.reduce((left, cents) => left - cents, totalCents), friendCents };
}
