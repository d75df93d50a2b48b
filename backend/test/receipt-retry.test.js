/** When OCR runs a second time, and how the two results are merged. */
import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { readPicture } from '../app/receipts/looks.js';
import { DINER, runsOf } from './support/receipts.js';

const HINTS = { today: '2026-10-07' };
const WITHOUT_DATE = DINER.replace('10/06/2026', '');
const WITHOUT_ONE_PRICE = DINER.replace('5.25', '');

/** An OCR gateway that returns `texts` in order, one for each call. */
const createFakeOcr = (...texts) => ({ read: mock.fn(async () => runsOf(texts.shift())) });

test('a receipt that adds up is read once', async () => {
  const ocr = createFakeOcr(DINER);
  await readPicture(ocr, null, HINTS);
  assert.equal(ocr.read.mock.callCount(), 1);
});

test('the second pass supplies a missing date', async () => {
  const { date } = await readPicture(createFakeOcr(WITHOUT_DATE, DINER), null, HINTS);
  assert.equal(date, '2026-10-06');
});

test('stray digits that match in the second pass do not replace the total', async () => {
  const ocr = createFakeOcr('Total     $23.77', 'Pr C      7\nTotal     7');
  assert.equal((await readPicture(ocr, null, HINTS)).amount_cents, 23_77);
});

for (const [passName, texts] of Object.entries({
  first: [WITHOUT_DATE, WITHOUT_ONE_PRICE],
  second: [WITHOUT_ONE_PRICE, WITHOUT_DATE],
})) {
  test(`the items come from the ${passName} pass when only that one adds up`, async () => {
    const { items } = await readPicture(createFakeOcr(...texts), null, HINTS);
    assert.deepEqual(items[1], { name: 'Garlic Fries', price_cents: 5_25, qty: 1 });
  });
}
