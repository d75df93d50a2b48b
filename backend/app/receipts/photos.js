/** Checks an uploaded photo, and makes of it the picture that is read or the copy that is kept. */
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { invalid, tooLarge } from '../core/errors.js';

const FORMATS = ['jpg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
const READ_SIDE = 2600;
const KEPT_SIDE = 1800;

function refuseDamaged() {
  throw invalid('image', 'That photo is damaged and can’t be opened. Please take it again.');
}

/** Looks only at the file's header, so a refusal is quick. */
export async function checkPhoto(file) {
  const type = await fileTypeFromBuffer(file).catch(refuseDamaged);
  if (!FORMATS.includes(type?.ext)) {
    throw invalid('image', 'That file isn’t a photo that we can open. Use a JPEG, PNG or WebP.');
  }
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`The image can be at most ${MAX_MEGAPIXELS} megapixels.`);
  }
}

const shrunk = (file, side) =>
  sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });

/** `{width, height, data}`, with one byte of grey for each pixel. */
export async function pictureToRead(file) {
  const greys = shrunk(file, READ_SIDE).greyscale().raw();
  const { data, info } = await greys.toBuffer({ resolveWithObject: true }).catch(refuseDamaged);
  return { width: info.width, height: info.height, data };
}

/** sharp writes no metadata unless asked to, so the copy has no location, time or camera. */
export const jpegToKeep = (file) =>
  shrunk(file, KEPT_SIDE).jpeg({ quality: 72 }).toBuffer().catch(refuseDamaged);
