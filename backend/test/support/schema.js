/** Reads the whole database by walking its schema, so that no table can be overlooked. */

/** Every row of the app's tables and of the job queue, as `{table, text}`. */
export async function everyRow(db) {
  const tables = await db('pg_tables').where({ schemaname: 'public' }).pluck('tablename');
  const selects = [...tables, 'graphile_worker.jobs'].map((table) =>
    db({ r: table }).select(db.raw('?::text as table, r::text as text', [table])),
  );
  return db.unionAll(selects).orderBy(['table', 'text']);
}

export const rowsMentioning = async (db, text) =>
  (await everyRow(db)).filter((row) => row.text.includes(text));
