import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkDestination } from '../bank-link.js';
import { bankTrouble, describeAge, unexplainedPayment } from '../bank-notices.js';

const NOW = Date.parse('2026-10-07T12:00:00Z');

test('a WebView stays only on Plaid’s own pages', () => {
  for (const [url, destination] of [
    ['https://cdn.plaid.com/link/v2', 'plaid'],
    ['about:blank', 'plaid'],
    ['https://quarterjar.example/api/link-done?from=plaid', 'done'],
    ['https://login.bank.example/oauth', 'elsewhere'],
    ['https://plaid.com.bank.example/', 'elsewhere'],
    ['bankapp://authorize', 'elsewhere'],
  ]) {
    assert.equal(linkDestination(url, 'https://secure.plaid.com/hl/1'), destination, url);
  }
});

test('a bank’s data is called old after a day, unless something else is more pressing', () => {
  const fresh = { status: 'active', data_as_of: '2026-10-06T12:30:00Z' };
  const old = { status: 'active', data_as_of: '2026-10-06T11:30:00Z' };
  assert.equal(bankTrouble([fresh], NOW), undefined);
  assert.deepEqual(bankTrouble([fresh, old], NOW), { condition: 'stale', bank: old });
  assert.equal(bankTrouble([old, { status: 'needs_reauth' }], NOW).condition, 'expired');
  assert.equal(describeAge(old.data_as_of, NOW), '1 day ago');
  assert.equal(describeAge('2026-10-07T12:03:00Z', NOW), 'just now');
});

test('only recent, unanswered money sent to a person is asked about', () => {
  const payment = {
    merchant: 'Zelle to Maya',
    transfer_kind: 'peer',
    category: 'transfer',
    amount_cents: 18_00,
    date: '2026-10-05',
  };
  const isAsked = (changes, merchant_rules = []) =>
    Boolean(
      unexplainedPayment(
        { transactions: [{ ...payment, ...changes }], merchant_rules },
        '2026-10-07',
      ),
    );

  assert.ok(isAsked({}));
  assert.ok(!isAsked({ amount_cents: -18_00 }));
  assert.ok(!isAsked({ transfer_kind: 'own' }));
  assert.ok(!isAsked({ category_chosen: true }));
  assert.ok(!isAsked({ date: '2026-09-01' }));
  assert.ok(!isAsked({}, [{ merchant_key: 'zelletomaya' }]));
});
