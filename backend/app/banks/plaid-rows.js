/** Turns Plaid's transactions and accounts into the fields that we store. */
import { readableMerchant, tidyDescriptor } from '@quarterjar/rules/descriptors';
import { paymentAppIn, peerPaymentName } from '@quarterjar/rules/peer-payments';
import { MAX_NAME_LENGTH } from '@quarterjar/rules/schemas/transactions';
import { classify } from './plaid-categories.js';

/** Halves round away from zero, so a refund undoes its charge. 1.005 × 100 is 100.49999999999999. */
const toCents = (amount) =>
  Math.sign(amount) * Math.round(Number((Math.abs(amount) * 100).toFixed(4))) || 0;

const currencyOf = (money) => money.iso_currency_code ?? money.unofficial_currency_code ?? 'USD';

function merchantOf({ merchant_name, name, amount }, app) {
  const descriptor = name ?? '';
  const party = tidyDescriptor(merchant_name ?? '');
  if (app) return peerPaymentName(app, descriptor, { sent: amount > 0, party });
  return party || readableMerchant(descriptor) || 'Bank transaction';
}

export function toBankRow(transaction) {
  const { name, merchant_name, counterparties } = transaction;
  const parties = (counterparties ?? []).map((party) => party.name);
  const app = paymentAppIn([name, merchant_name, ...parties].join(' '));
  const { category, transfer_kind } = classify(transaction, app);
  const merchant = merchantOf(transaction, transfer_kind === 'peer' && app);

  return {
    external_id: transaction.transaction_id,
    pending_external_id: transaction.pending_transaction_id,
    external_account_id: transaction.account_id,
    merchant: merchant.slice(0, MAX_NAME_LENGTH).toWellFormed(),
    amount_cents: toCents(transaction.amount),
    currency: currencyOf(transaction),
    date: transaction.authorized_date ?? transaction.date,
    pending: transaction.pending,
    bank_category: category,
    transfer_kind,
  };
}

export function toAccount({ account_id, name, mask, type, subtype, balances }) {
  // A balance in another currency is left out, so that nothing can add it up as dollars.
  const hasDollarBalance = balances && currencyOf(balances) === 'USD';
  const balance = hasDollarBalance ? (balances.current ?? balances.available) : null;
  return {
    external_id: account_id,
    name: tidyDescriptor(name ?? '') || 'Account',
    mask: mask ?? null,
    type: type ?? 'other',
    subtype: subtype ?? null,
    balance_cents: typeof balance === 'number' ? toCents(balance) : null,
  };
}
