/** Loads the campuses and their tips into the database. A campus whose file is gone goes inactive. */
import { oneProcessAtATime } from '../core/database.js';
import { readCampuses } from './content.js';

export async function loadContent({ db }) {
  const campuses = await readCampuses();

  await oneProcessAtATime(db, async (trx) => {
    await trx('campuses').update({ active: false });
    await trx('campuses')
      .insert(campuses.map(({ tips, ...campus }) => ({ ...campus, active: true })))
      .onConflict('id')
      .merge();

    await trx('tips').delete();
    await trx('tips').insert(
      campuses.flatMap(({ id, tips }) =>
        tips.map((tip, position) => ({ ...tip, campus_id: id, position })),
      ),
    );
  });
}
