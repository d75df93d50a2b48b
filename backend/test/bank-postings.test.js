/** What happens to a student's edits when a pending row posts under a new id. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lunch, studentWithBank } from './support/banks.js';
import { serverForFile } from './support/server.js';

const server = await serverForFile();

const removePendingRow = ({ login }) => login.remove('p1');
const addPostedRow = ({ login }) => login.add(lunch({ id: 't1', amount: 14, pending_id: 'p1' }));
const addUnnamedPostedRow = ({ login }) => login.add(lunch({ id: 't1', amount: 14 }));
const syncBank = ({ sync }) => sync();

for (const [how, steps] of Object.entries({
  'on the next page': [removePendingRow, addPostedRow],
  'in a later sync': [removePendingRow, syncBank, addPostedRow],
  'before its removal': [addPostedRow, syncBank, removePendingRow],
  'without naming the pending row': [removePendingRow, syncBank, addUnnamedPostedRow],
})) {
  test(`edits survive a charge that posts ${how}`, async () => {
    const linked = await studentWithBank(server, [lunch({ id: 'p1', pending: true })]);
    const { student, login, sync, stored, week } = linked;
    const [{ id }] = await stored();
    await student.patch(`/transactions/${id}`, { category: 'education', note: 'Club lunch' });
    assert.deepEqual([(await week()).spentCents, (await week()).pendingCents], [0, 12_00]);

    login.pageSize = 1;
    for (const step of [...steps, syncBank]) await step(linked);
    login.modify('t1', { code: 'FOOD_AND_DRINK_COFFEE' });
    await sync();

    const shown = (await stored()).map((row) => [row.id, row.pending, row.category, row.note]);
    assert.deepEqual(shown, [[id, false, 'education', 'Club lunch']]);
    assert.equal((await week()).spentCents, 14_00);
  });
}

test('edits are copied to an unnamed posting that arrived before the removal', async () => {
  const linked = await studentWithBank(server, [lunch({ id: 'p1', pending: true })]);
  const [{ id }] = await linked.stored();
  await linked.student.patch(`/transactions/${id}`, { category: 'education', note: 'Club lunch' });

  for (const step of [addUnnamedPostedRow, syncBank, removePendingRow, syncBank])
    await step(linked);

  const rows = (await linked.stored()).map((row) => [row.pending, row.category, row.note]);
  assert.deepEqual(rows, [[false, 'education', 'Club lunch']]);
});

test('edits are not copied to the posting of a different pending row', async () => {
  const { student, login, sync, stored } = await studentWithBank(server, [
    lunch({ id: 'p1', pending: true }),
  ]);
  const [{ id }] = await stored();
  await student.patch(`/transactions/${id}`, { note: 'Club lunch' });
  login.add(lunch({ id: 'p2', pending: true }));
  await sync();

  login.post('p2');
  login.remove('p1');
  await sync();

  assert.deepEqual(
    (await stored()).map((row) => row.note),
    [''],
  );
});
