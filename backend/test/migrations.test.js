import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScratchDatabase } from '../../dev/database.js';
import { connect } from '../app/core/database.js';

test('each migration goes up, down to exactly what was there, and up again', async (t) => {
  const database = await createScratchDatabase();
  const db = connect(database.url, console);
  t.after(() => db.destroy().then(database.drop));
  const columns = () =>
    db('information_schema.columns')
      .where({ table_schema: 'public' })
      .orderBy(['table_name', 'column_name'])
      .select('table_name', 'column_name', 'data_type');

  const [, pending] = await db.migrate.list();
  assert.ok(pending.length > 0);
  for (const { file } of pending) {
    const before = await columns();
    await db.migrate.up();
    await db.migrate.down();
    assert.deepEqual(await columns(), before, file);
    await db.migrate.up();
  }
});
