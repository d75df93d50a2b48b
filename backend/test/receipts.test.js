/** Scanning and keeping photos, through HTTP and the real OCR. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { linkBank } from '../../dev/link-bank.js';
import { blankPicture, DINER, drawReceipt, imageForm } from './support/receipts.js';
import { assertRefused, serverForFile, TODAY } from './support/server.js';

const server = await serverForFile();
const { language } = server.standIns;
const blank = await blankPicture(300, 400).jpeg().toBuffer();

const scan = (student, bytes) => student.send('POST', '/ai/parse-receipt', imageForm(bytes));
const keep = (student, id, bytes) =>
  student.send('PUT', `/transactions/${id}/receipt`, imageForm(bytes));

describe('scanning', () => {
  for (const [way, turn] of Object.entries({
    upright: 0,
    tilted: -14,
    sideways: 90,
    'upside-down': 184,
  })) {
    test(`a photo that is ${way} becomes a draft that adds up`, async () => {
      language.reset();
      const student = await server.signUp();
      const { transcript, items, ...draft } = (await scan(student, await drawReceipt(DINER, turn)))
        .body;

      assert.deepEqual(draft, {
        merchant: 'Blue Door Diner',
        amount: 36.18,
        date: '2026-10-06',
        category: 'food',
      });
      assert.deepEqual(items[0], { name: 'Veggie Burger', price_cents: 23_00, qty: 2 });
      assert.deepEqual(
        items.map((item) => item.price_cents),
        [23_00, 5_25, 3_75, -3_20, 2_38, 5_00],
      );
      assert.deepEqual(
        items.slice(-2).map((item) => item.name),
        ['Tax', 'Tip'],
      );
      assert.match(transcript, /Subtotal 28.80/);
      assert.deepEqual(language.requests, []);
      assert.deepEqual(await student.list('/transactions'), []);
    });
  }

  test('a doubtful receipt goes to the language model without its card number', async () => {
    language.reset();
    language.script(JSON.stringify({ merchant: 'Aggie Grill', amount: 99, items: [] }));
    const nameless = `${DINER.replace('Blue Door Diner', '')}\nJoin our Aggie Grill club`;
    const { body } = await scan(await server.signUp(), await drawReceipt(nameless));

    assert.deepEqual([body.merchant, body.amount], ['Aggie Grill', 36.18]);
    const sent = language.requests[0].messages.at(-1).content;
    assert.match(sent, /Visa/);
    assert.doesNotMatch(sent, /4111|1234/);
  });

  test('a photo with no receipt in it gives an empty draft, whatever its shape', async () => {
    const student = await server.signUp();
    const empty = {
      merchant: null,
      amount: null,
      date: null,
      category: null,
      items: [],
      transcript: '',
    };
    for (const size of [
      [300, 400],
      [1, 1],
      [9000, 2],
    ]) {
      assert.deepEqual(
        (
          await scan(
            student,
            await blankPicture(...size)
              .png()
              .toBuffer(),
          )
        ).body,
        empty,
      );
    }
  });

  test('the day’s limit is stated, and lifts at the student’s midnight', async () => {
    const student = await server.signUp();
    await server.db('rate_limits').insert({ key: `scan:${student.id}:${TODAY}`, points: 200 });
    const refused = await scan(student, blank);
    assertRefused(refused, 429);
    assert.match(refused.body.error.message, /200 receipts a day/);

    server.clock.set('2026-10-08T00:00:01-07:00');
    assert.equal((await scan(student, blank)).status, 200);
  });
});

test('a file that is no usable photo is refused by both routes', async () => {
  const student = await server.signUp();
  const { id } = await student.buy();
  const files = [
    [400, /empty/, Buffer.alloc(0)],
    [400, /isn’t a photo/, Buffer.from('Total 4.50')],
    [400, /isn’t a photo/, Buffer.from('<svg width="9" height="9"/>')],
    [400, /damaged/, (await drawReceipt(DINER)).subarray(0, 5000)],
    [413, /10 MB/, Buffer.concat([blank, Buffer.alloc(10 * 2 ** 20)])],
    [
      413,
      /50 megapixels/,
      await blankPicture(7200, 7000).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ];
  for (const [status, reason, bytes] of files) {
    for (const answer of [await scan(student, bytes), await keep(student, id, bytes)]) {
      assertRefused(answer, status);
      assert.match(answer.body.error.message, reason);
    }
  }
  assert.equal((await student.get(`/transactions/${id}`)).receipt_image_path, null);
});

describe('keeping the photo', () => {
  const photosOf = (student) => server.db('receipt_images').where({ user_id: student.id });

  test('it is kept upright, shrunk and without its location', async () => {
    const student = await server.signUp();
    const { id } = await student.buy();
    const original = await blankPicture(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 32/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { body: row } = await keep(student, id, original);

    const { headers, body } = await student.send('GET', row.receipt_image_path);
    const { width, height, exif } = await sharp(body).metadata();
    assert.equal(headers.get('Content-Type'), 'image/jpeg');
    assert.deepEqual({ width, height, exif }, { width: 1350, height: 1800, exif: undefined });
  });

  test('sending it again changes nothing, and another photo gets another address', async () => {
    const student = await server.signUp();
    const { id } = await student.buy();
    const pathAfter = async (bytes) => (await keep(student, id, bytes)).body.receipt_image_path;

    const first = await pathAfter(blank);
    assert.equal(await pathAfter(blank), first);
    assert.notEqual(await pathAfter(await blankPicture(50, 50).png().toBuffer()), first);
    assert.equal((await photosOf(student)).length, 1);
  });

  test('it goes when it is removed, or its purchase deleted', async () => {
    const student = await server.signUp();
    const [kept, deleted] = [await student.buy(), await student.buy()];
    for (const { id } of [kept, deleted]) await keep(student, id, blank);

    await student.delete(`/transactions/${kept.id}/receipt`);
    await student.delete(`/transactions/${deleted.id}`);

    assert.equal((await student.get(`/transactions/${kept.id}`)).receipt_image_path, null);
    assertRefused(await student.send('GET', `/transactions/${kept.id}/receipt`), 404);
    assertRefused(await keep(student, deleted.id, blank), 404);
    assert.deepEqual(await photosOf(student), []);
  });

  for (const order of ['before', 'after']) {
    test(`the bank’s row shows a photo that arrived ${order} the merge`, async () => {
      const student = await server.signUp();
      await linkBank(server, student, {
        rows: [{ merchant_name: 'Campus Café', amount: 4.5, date: TODAY }],
      });
      const entry = await student.buy({ source: 'receipt' });

      if (order === 'before') await keep(student, entry.id, blank);
      await student.post(`/transactions/${entry.id}/merge`);
      if (order === 'after') await keep(student, entry.id, blank);

      const { receipt_image_path: path } = await student.get(`/transactions/${entry.duplicate_of}`);
      assert.ok(path.startsWith(`/transactions/${entry.duplicate_of}/receipt`));
      assert.equal((await sharp(await student.get(path)).metadata()).width, 300);
    });
  }
});
