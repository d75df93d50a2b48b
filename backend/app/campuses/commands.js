/** Loads content/campuses into the database. A new university is one more file there. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { oneProcessAtATime } from '../core/database.js';

const FOLDER = path.join(import.meta.dirname, '../../content/campuses');

const readJson = async (name) => JSON.parse(await readFile(path.join(FOLDER, name), 'utf8'));

export async function loadContent({ db }) {
  const campuses = await Promise.all((await readdir(FOLDER)).map(readJson));

  await oneProcessAtATime(db, async (trx) => {
    await trx('campuses').update({ active: false });
    await trx('campuses')
      .insert(campuses.map(({ id, name, calendar }) => ({ id, name, calendar, active: true })))
      .onConflict('id')
      .merge();
  });
}
