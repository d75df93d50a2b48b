/** Text as people type or paste it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { similarMerchants } from '../merchants.js';
import { resetRequest } from '../schemas/accounts.js';
import { entryFields } from '../schemas/transactions.js';
import { foldText } from '../text.js';

test('letters with a stroke fold like accented ones', () => {
  assert.equal(foldText('Phở Đà Nẵng, Smørrebrød, Łódź'), 'pho da nang smorrebrod lodz');
});

test('an emoji does not stop two merchant names from matching', () => {
  assert.ok(similarMerchants('Peet’s ☕', 'PEETS COFFEE #1204'));
  assert.ok(similarMerchants('🏠Rent', 'February rent'));
});

test('an e-mail address ignores pasted zero-width characters and a curly apostrophe', () => {
  const { email } = resetRequest.parse({ email: '\u202aO’Brien@UCLA.edu\u200b ' });
  assert.equal(email, "o'brien@ucla.edu");
});

test('a merchant of only zero-width characters is empty', () => {
  const { error } = entryFields.merchant.safeParse('\u200b');
  assert.equal(error.issues[0].message, 'Merchant can’t be empty.');
});
