/** From a photo to a draft for the editor. Nothing is stored. */
import { draftFrom } from '../capture/draft.js';
import { Refusal } from '../core/errors.js';
import { defineDailyLimit } from '../core/limits.js';
import { readPicture } from './looks.js';
import { checkPhoto, pictureToRead } from './photos.js';
import { recentMerchants } from './queries.js';

const SCANS_A_DAY = 200;

const scanLimit = defineDailyLimit({
  name: 'scan',
  points: SCANS_A_DAY,
  message: `You can scan ${SCANS_A_DAY} receipts a day. Add this one by hand, or scan it tomorrow.`,
});

const busy = () =>
  new Refusal(503, 'busy', 'Lots of receipts are being read right now. Try again in a moment.', {
    retryAfterSeconds: 10,
  });

export async function scanReceipt(context, student, file) {
  await checkPhoto(file);
  await scanLimit.take(context, student);
  const picture = await pictureToRead(file);
  const hints = {
    today: student.today,
    usualMerchants: await recentMerchants(context.db, student),
  };

  const reading = await readPicture(context.gateways.ocr, picture, hints).catch(async (error) => {
    await scanLimit.giveBack(context, student);
    throw error.code === 'busy' ? busy() : error;
  });
  return draftFrom(context, student, reading);
}
