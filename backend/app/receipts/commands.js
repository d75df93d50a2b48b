/** Keeping and removing a purchase's photo. Both are safe to repeat, as phones replay them. */
import { hash } from 'node:crypto';
import { defineDailyLimit } from '../core/limits.js';
import { write } from '../core/write.js';
import { getTransaction } from '../transactions/queries.js';
import { checkPhoto, jpegToKeep } from './photos.js';

const PHOTOS_A_DAY = 200;

const photoLimit = defineDailyLimit({
  name: 'photo',
  points: PHOTOS_A_DAY,
  message: `You can save ${PHOTOS_A_DAY} receipt photos a day. Try this one again tomorrow.`,
});

/** A queued photo may arrive after its entry was merged, and then belongs to the bank's row. */
async function shownId(db, student, id) {
  const row = await db('transactions').where({ id, user_id: student.id }).first('merged_into');
  return (await getTransaction(db, student, row?.merged_into ?? id)).id;
}

const setPath = ({ clock }, trx, id, path) =>
  trx('transactions').where({ id }).update({ receipt_image_path: path, updated_at: clock.now() });

export async function storePhoto(context, student, entryId, file) {
  await checkPhoto(file);
  await photoLimit.take(context, student);
  const jpeg = await jpegToKeep(file);
  // A new photo gets a new address, so that no phone shows the old one from its cache.
  const version = hash('sha256', jpeg).slice(0, 12);

  return write(context, student.id, async ({ trx }) => {
    const id = await shownId(trx, student, entryId);
    await trx('receipt_images')
      .insert({ user_id: student.id, transaction_id: id, jpeg })
      .onConflict('transaction_id')
      .merge(['jpeg']);
    await setPath(context, trx, id, `/transactions/${id}/receipt?v=${version}`);
    return getTransaction(trx, student, id);
  });
}

export const removePhoto = (context, student, entryId) =>
  write(context, student.id, async ({ trx }) => {
    const id = await shownId(trx, student, entryId);
    await trx('receipt_images').where({ transaction_id: id }).delete();
    await setPath(context, trx, id, null);
  });
