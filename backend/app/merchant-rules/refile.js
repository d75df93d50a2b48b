/** A bank row's category is the student's own choice, else their rule's, else the bank's. */

/** Rules for deposits are kept apart, so that filing tuition cannot turn aid into a refund. */
export const IS_DEPOSIT = "(amount_cents < 0 and bank_category in ('income', 'transfer'))";

const RULED_CATEGORY = `coalesce((
  select r.category from merchant_rules r
  where r.user_id = transactions.user_id and r.merchant_key = transactions.merchant_key
    and r.for_deposits = ${IS_DEPOSIT}
), bank_category)`;

/** Applies the student's rules to the bank rows that `which` picks out. */
export const refile = ({ trx, student }, which) =>
  trx('transactions')
    .where({ user_id: student.id, source: 'bank', category_chosen: false })
    .where(which)
    .whereRaw(`category <> ${RULED_CATEGORY}`)
    .update({ category: trx.raw(RULED_CATEGORY) });
