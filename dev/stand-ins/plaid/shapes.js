/** A login's accounts and rows as Plaid writes them. Each Item gives them ids of its own. */

const PRIMARY =
  /^(?:\w+?_AND_(?:DRINK|UTILITIES|NON_PROFIT)|(?:LOAN|TRANSFER|BANK|GENERAL|HOME|PERSONAL)_[A-Z]+|[A-Z]+)/;

const accountId = (item, index) => `${item.id}-account-${index}`;
const transactionId = (item, id) => `${item.id}-${id}`;

export const linkedAccount = (item, { index, balance, ...account }) => ({
  id: accountId(item, index),
  ...account,
});

export const fullAccount = (item, { index, balance, currency = 'USD', ...account }) => ({
  account_id: accountId(item, index),
  official_name: null,
  balances: {
    available: null,
    current: balance,
    limit: null,
    iso_currency_code: currency,
    unofficial_currency_code: null,
  },
  ...account,
});

export const removedTransaction = (item, row) => ({
  transaction_id: transactionId(item, row.id),
  account_id: accountId(item, row.account),
});

export const transaction = (item, { id, account, code, pending_id, ...fields }) => ({
  transaction_id: transactionId(item, id),
  account_id: accountId(item, account),
  pending_transaction_id: pending_id ? transactionId(item, pending_id) : null,
  personal_finance_category: code
    ? { primary: PRIMARY.exec(code)[0], detailed: code, confidence_level: 'HIGH', version: 'v2' }
    : null,
  name: fields.merchant_name?.toUpperCase(),
  merchant_name: null,
  authorized_date: null,
  iso_currency_code: 'USD',
  unofficial_currency_code: null,
  payment_channel: 'in store',
  counterparties: [],
  ...fields,
});
