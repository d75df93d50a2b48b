/** What the server refuses of a split or a payback, given what it already holds. */
import { isIncoming, isPurchase } from '@quarterjar/rules/attachments';
import { formatMoney } from '@quarterjar/rules/money';
import { claimedCents } from '@quarterjar/rules/paybacks';
import {
  droppedFriendProblem,
  overpaymentProblem,
  sharesProblem,
  shrunkenPaybackProblem,
} from '@quarterjar/rules/schemas/paybacks';
import { futureDateProblem } from '@quarterjar/rules/schemas/transactions';
import { debtsOfSplit } from '@quarterjar/rules/splits';
import { invalid, notFound, refuseIf } from '../core/errors.js';
import { getTransaction } from '../transactions/queries.js';

const storedDebts = async (trx, split, purchase) =>
  debtsOfSplit(split, purchase.amount_cents, await trx('paybacks').where({ split_id: split.id }));

export async function checkSplit(purchase, { shares }, { trx }, existing) {
  if (!shares) return;
  if (!isPurchase(purchase)) {
    throw invalid('transaction_id', 'Only money spent in dollars can be split.');
  }
  refuseIf('shares', sharesProblem(shares, purchase.amount_cents));
  if (!existing) return;
  refuseIf('shares', droppedFriendProblem(await storedDebts(trx, existing, purchase), shares));
}

/** An edited row must still cover its friends' shares, or the paybacks that came from it. */
export async function checkEditedAmount(trx, row) {
  const ofRow = (table) => trx(table).where({ transaction_id: row.id });
  const split = await ofRow('splits').first();
  if (split) refuseIf('amount_cents', sharesProblem(split.shares, row.amount_cents));
  refuseIf('amount_cents', shrunkenPaybackProblem(row, await ofRow('paybacks')));
}

async function checkIncomingRow({ trx, student }, { transaction_id, amount_cents }) {
  const row = await getTransaction(trx, student, transaction_id);
  if (!isIncoming(row)) {
    throw invalid('transaction_id', 'Only money received in dollars can be a payback.');
  }
  const unclaimed =
    -row.amount_cents - claimedCents(row, await trx('paybacks').where({ transaction_id }));
  if (amount_cents > unclaimed) {
    throw invalid('amount_cents', `Only ${formatMoney(unclaimed)} of that payment is left to use.`);
  }
}

export async function checkPayback(scope, payback) {
  const { trx, student } = scope;
  const split = await trx('splits').where({ id: payback.split_id, user_id: student.id }).first();
  if (!split) throw notFound('split');

  const purchase = await getTransaction(trx, student, split.transaction_id);
  const debt = (await storedDebts(trx, split, purchase)).find(({ id }) => id === payback.share_id);
  if (!debt) throw notFound('share');

  refuseIf('amount_cents', overpaymentProblem(debt.friend, debt.owedCents, payback.amount_cents));
  refuseIf('date', futureDateProblem(payback.date, student.today));
  if ((payback.kind === 'transfer') !== Boolean(payback.transaction_id)) {
    throw invalid('transaction_id', 'A transfer names its transaction, and no other kind does.');
  }
  if (payback.transaction_id) await checkIncomingRow(scope, payback);
}
