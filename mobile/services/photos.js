/** Gets a photo from the camera or the library, as the URI of a downscaled JPEG in the cache. */
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PlainError } from './api';
import { discardFile } from './localFiles';

/** At this size the text of a 100-line receipt is still legible. */
const MAX_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

async function renderDownscaled(context) {
  const original = await context.renderAsync();
  const scale = MAX_SIDE_PIXELS / Math.max(original.width, original.height);
  if (scale >= 1) return original;

  const width = Math.round(original.width * scale);
  original.release();
  return context.resize({ width }).renderAsync();
}

/** Deletes the file at `sourceUri`. Re-encoding also converts HEIC and drops the EXIF location. */
async function convertToJpeg(sourceUri) {
  try {
    const context = ImageManipulator.manipulate(sourceUri);
    const image = await renderDownscaled(context);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    context.release();
    image.release();
    return uri;
  } catch {
    throw new PlainError('That photo can’t be opened. Try another one.');
  } finally {
    discardFile(sourceUri);
  }
}

export async function takePhoto(cameraView) {
  const { uri } = await cameraView.takePictureAsync();
  return convertToJpeg(uri);
}

/** Resolves to null if the picker is cancelled. The picker returns a copy of the library's file. */
export async function choosePhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return canceled ? null : convertToJpeg(assets[0].uri);
}
