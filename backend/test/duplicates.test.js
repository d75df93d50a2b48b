import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_NOTE_LENGTH } from '@quarterjar/rules/schemas/transactions';
import { coffee, lunch, studentWithBank } from './support/banks.js';
import { blankPicture, imageForm } from './support/receipts.js';
import { assertRefused, serverForFile } from './support/server.js';

const server = await serverForFile();
const photo = await blankPicture(30, 40).jpeg().toBuffer();
const LATTE = {
  category: 'education',
  note: 'Study group',
  items: [{ name: 'Latte', price_cents: 4_50 }],
};

const studentsPart = ({ source, category, note, items }) => [
  source,
  category,
  note,
  items[0]?.name,
];
const twinOf = async (student, { id }) => (await student.get(`/transactions/${id}`)).duplicate_of;

async function mergedCoffee(fields) {
  const linked = await studentWithBank(server, [coffee({ id: 'c1', ...fields })]);
  const entry = await linked.student.buy(LATTE);
  await linked.student.put(`/transactions/${entry.id}/receipt`, imageForm(photo));
  await linked.student.post(`/transactions/${entry.id}/merge`);

  async function assertOneRowFrom(source) {
    const rows = await linked.stored();
    assert.deepEqual(rows.map(studentsPart), [[source, 'education', 'Study group', 'Latte']]);
    assert.equal((await linked.student.send('GET', rows[0].receipt_image_path)).status, 200);
  }
  return { ...linked, entry, assertOneRowFrom };
}

test('an entry is flagged whichever side comes first, and both count until decided', async () => {
  const { student, login, sync, stored, week } = await studentWithBank(server, [coffee()]);
  const [bankCoffee] = await stored();
  assert.equal((await student.buy({ date: '2026-10-05' })).duplicate_of, bankCoffee.id);

  const groceries = await student.buy({ merchant: 'Trader Joes', amount_cents: 31_40 });
  assert.equal(groceries.duplicate_of, null);
  login.add({ name: "TRADER JOE'S #552 DAVIS CA", amount: 31.4 });
  await sync();

  assert.ok(await twinOf(student, groceries));
  assert.equal((await week()).spentCents, 2 * (4_50 + 31_40));
});

test('another merchant, amount, day or currency is no duplicate, nor are two bank rows', async () => {
  const { student, stored } = await studentWithBank(server, [
    { merchant_name: 'Shell', amount: 20, date: '2026-10-06' },
    coffee({ amount: 20 }),
    coffee({ amount: 20 }),
    coffee({ iso_currency_code: 'EUR' }),
  ]);
  await student.buy({ merchant: 'Campus Barber', amount_cents: 20_00, date: '2026-10-05' });
  await student.buy({ amount_cents: 20_00, date: '2026-10-04' });
  await student.buy({ amount_cents: 19_99 });
  await student.buy();
  assert.deepEqual(
    (await stored()).filter((row) => row.duplicate_of),
    [],
  );
});

test('a restaurant receipt matches a bank row that is higher by a tip', async () => {
  const { student } = await studentWithBank(server, [lunch({ amount: 24 })]);
  const receipt = (amount_cents) =>
    student.buy({ source: 'receipt', merchant: 'Chipotle', category: 'food', amount_cents });
  assert.equal((await receipt(12_00)).duplicate_of, null);
  assert.equal((await receipt(25_00)).duplicate_of, null);
  assert.ok((await receipt(20_00)).duplicate_of);
});

test('a bank row pairs with the nearest entry only, and with the next when that one goes', async () => {
  const { student } = await studentWithBank(server, [coffee()]);
  const monday = await student.buy({ date: '2026-10-05' });

  for (const [method, action, body] of [
    ['DELETE', ''],
    ['PATCH', '', { date: '2026-08-01' }],
    ['PATCH', '', { amount_cents: 9_00 }],
    ['POST', '/keep'],
  ]) {
    const sameDay = await student.buy();
    assert.ok(sameDay.duplicate_of);
    assert.equal(await twinOf(student, monday), null);
    await student.send(method, `/transactions/${sameDay.id}${action}`, body);
    assert.equal(await twinOf(student, monday), sameDay.duplicate_of);
  }
});

test('editing the amount of a paired entry frees its bank row for another entry', async () => {
  const { student, stored } = await studentWithBank(server, [coffee()]);
  const [bankRow] = await stored();
  const pairedEntry = await student.buy();
  const otherEntry = await student.buy({ date: '2026-10-06' });

  await student.patch(`/transactions/${pairedEntry.id}`, { amount_cents: 9_00 });

  assert.equal(await twinOf(student, pairedEntry), null);
  assert.equal(await twinOf(student, otherEntry), bankRow.id);
});

test('keep never asks again', async () => {
  const { student, login, sync } = await studentWithBank(server, [
    coffee({ id: 'p', pending: true }),
  ]);
  const entry = await student.buy();
  await student.post(`/transactions/${entry.id}/keep`);
  login.post('p');
  login.add(coffee());
  await sync();
  assert.equal(await twinOf(student, entry), null);
  assertRefused(await student.send('POST', `/transactions/${entry.id}/merge`), 409);
});

test('merge leaves the bank’s row with the student’s details, through replays and posting', async () => {
  const { student, entry, login, sync, week, assertOneRowFrom } = await mergedCoffee({
    pending: true,
  });
  await assertOneRowFrom('bank');

  assert.equal((await student.post(`/transactions/${entry.id}/merge`)).id, entry.duplicate_of);
  await student.buy({ id: entry.id });
  login.post('c1');
  await sync();

  await assertOneRowFrom('bank');
  assert.equal((await week()).spentCents, 4_50);
  assert.equal((await student.buy()).duplicate_of, null);
});

test('merge keeps the notes of both rows', async () => {
  const { student } = await studentWithBank(server, [coffee()]);
  const { id, duplicate_of } = await student.buy({ note: 'With Sam' });
  await student.patch(`/transactions/${duplicate_of}`, { note: 'Oat milk' });
  assertRefused(await student.send('POST', `/transactions/${duplicate_of}/merge`), 400);
  assert.equal((await student.post(`/transactions/${id}/merge`)).note, 'With Sam\nOat milk');
});

test('the entry comes back when the bank removes its row or is unlinked', async () => {
  const removed = await mergedCoffee();
  removed.login.remove('c1');
  await removed.sync();
  await removed.assertOneRowFrom('manual');

  const unlinked = await mergedCoffee();
  await unlinked.student.delete(`/banks/${unlinked.bank.id}`);
  await unlinked.assertOneRowFrom('manual');
});

test('an entry that came back is merged again when the charge posts after all', async () => {
  const { login, sync, assertOneRowFrom } = await mergedCoffee({ pending: true });
  login.remove('c1');
  await sync();
  await assertOneRowFrom('manual');

  login.add(coffee({ pending_id: 'c1' }));
  await sync();
  await assertOneRowFrom('bank');
});

test('a flag goes with its bank row, and phones hear of it', async () => {
  for (const pending of [true, false]) {
    const { student, login, sync } = await studentWithBank(server, [coffee({ id: 'c1', pending })]);
    const entry = await student.buy();
    const { next_cursor } = await student.get('/changes');
    login.remove('c1');
    await sync();

    const changes = await student.list(`/changes?cursor=${next_cursor}`);
    const recordOf = (id) => changes.find((change) => change.id === id).record;
    assert.equal(recordOf(entry.id).duplicate_of, null);
    assert.equal(recordOf(entry.duplicate_of), null);
  }
});

test('merge does not truncate notes whose combined length exceeds MAX_NOTE_LENGTH', async () => {
  const { student } = await studentWithBank(server, [coffee()]);
  const longNote = 'a'.repeat(MAX_NOTE_LENGTH);
  const { id, duplicate_of } = await student.buy({ note: longNote });
  await student.patch(`/transactions/${duplicate_of}`, { note: 'Oat milk' });
  assert.equal((await student.post(`/transactions/${id}/merge`)).note, `${longNote}\nOat milk`);
});
