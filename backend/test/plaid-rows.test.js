import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toAccount, toBankRow } from '../app/banks/plaid-rows.js';

function filed(code, amount, name = 'SOMEWHERE') {
  const [primary] = code?.split(':') ?? [];
  const personal_finance_category = code && { primary, detailed: code.replace(':', '_') };
  const row = toBankRow({ name, amount, personal_finance_category });
  return [row.bank_category, row.transfer_kind].filter(Boolean).join(' ');
}

test('money out is filed by its detailed code, then its primary, then as other', () => {
  for (const [code, expected, name] of [
    ['FOOD_AND_DRINK:COFFEE', 'drink'],
    ['FOOD_AND_DRINK:GROCERIES', 'groceries'],
    ['FOOD_AND_DRINK:A_NEW_CODE', 'food'],
    ['A_NEW_PRIMARY:CODE', 'other'],
    [null, 'other'],
    ['GENERAL_SERVICES:EDUCATION', 'education'],
    ['RENT_AND_UTILITIES:RENT', 'housing'],
    ['RENT_AND_UTILITIES:RENT', 'housing peer', 'ZELLE TO OAK APARTMENTS'],
    ['LOAN_PAYMENTS:CREDIT_CARD_PAYMENT', 'transfer own'],
    ['LOAN_PAYMENTS:CREDIT_CARD_PAYMENT', 'transfer own', 'VENMO CREDIT CARD AUTOPAY'],
    ['LOAN_PAYMENTS:BNPL', 'shopping'],
    ['TRANSFER_OUT:WITHDRAWAL', 'transfer own'],
    ['TRANSFER_OUT:ACCOUNT_TRANSFER', 'transfer peer', 'VENMO PAYMENT'],
    ['TRANSFER_OUT:TRANSFER_OUT_FROM_APPS', 'transfer peer'],
    [null, 'transfer peer', 'CASH APP*SAM LEE'],
    ['BANK_FEES:INSUFFICIENT_FUNDS', 'other', 'RETURNED ITEM FEE VENMO'],
  ]) {
    assert.equal(filed(code, 10, name), expected, code);
  }
});

test('money in lowers spending only when it is a refund', () => {
  for (const [code, expected, name] of [
    ['GENERAL_MERCHANDISE:ELECTRONICS', 'shopping'],
    ['GENERAL_MERCHANDISE:BOOKSTORES_AND_NEWSSTANDS', 'education'],
    ['BANK_FEES:OVERDRAFT_FEES', 'other'],
    ['GENERAL_SERVICES:EDUCATION', 'income'],
    ['GOVERNMENT_AND_NON_PROFIT:TAX_PAYMENT', 'income'],
    ['RENT_AND_UTILITIES:RENT', 'income'],
    ['FOOD_AND_DRINK:COFFEE', 'income', 'PEETS PAYROLL'],
    ['FOOD_AND_DRINK:RESTAURANT', 'transfer peer', 'ZELLE FROM SAM LEE'],
    ['OTHER:OTHER', 'income'],
    [null, 'income'],
    ['LOAN_DISBURSEMENTS:STUDENT', 'transfer'],
    ['TRANSFER_IN:CASH_ADVANCES_AND_LOANS', 'transfer'],
    ['TRANSFER_IN:DEPOSIT', 'transfer', 'MOBILE CHECK DEPOSIT'],
    ['TRANSFER_IN:DEPOSIT', 'transfer own', 'ATM CASH DEPOSIT'],
    ['LOAN_PAYMENTS:OTHER_PAYMENT', 'transfer own'],
  ]) {
    assert.equal(filed(code, -10, name), expected, code);
  }
});

test('a row is named by Plaid’s merchant, else by its descriptor', () => {
  const nameOf = (name, merchant_name) => toBankRow({ name, merchant_name, amount: 5 }).merchant;
  assert.equal(nameOf('SQ *PHILZ 0042', 'Philz Coffee'), 'Philz Coffee');
  assert.equal(nameOf('SQ *PHILZ 0042', null), 'Philz');
  assert.equal(nameOf('VENMO PAYMENT 1029', 'Maya Chen'), 'Venmo to Maya Chen');
  assert.equal(nameOf('VENMO *MAYA CHEN', 'Venmo'), 'Venmo to Maya Chen');
  assert.equal(nameOf(' ', null), 'Bank transaction');
});

test('amounts become exact cents, and halves round away from zero', () => {
  const centsOf = (amount) => toBankRow({ amount }).amount_cents;
  fc.assert(
    fc.property(fc.integer(), (cents) => centsOf(cents / 100) === cents),
    { seed: 1 },
  );
  assert.deepEqual([1.005, -1.005, 0.004].map(centsOf), [101, -101, 0]);
});

test('a balance in another currency is not offered as dollars', () => {
  const balances = { current: 900, iso_currency_code: 'CAD' };
  assert.equal(toAccount({ balances }).balance_cents, null);
});

test('an account transfer is the student’s own money unless it names aid, wages or rent', () => {
  for (const [code, amount, name, expected] of [
    ['TRANSFER_IN:ACCOUNT_TRANSFER', -100, 'ONLINE TRANSFER FROM SAV 2222', 'transfer own'],
    ['TRANSFER_IN:ACCOUNT_TRANSFER', -2900, 'UC REGENTS DES:REFUND', 'transfer'],
    ['TRANSFER_IN:ACCOUNT_TRANSFER', -400, 'ASUCLA PAYROLL', 'transfer'],
    ['TRANSFER_OUT:ACCOUNT_TRANSFER', 700, 'BILL PAY TANDEM PROPERTIES', 'transfer'],
  ]) {
    assert.equal(filed(code, amount, name), expected, name);
  }
});
