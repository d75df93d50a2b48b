/**
 * Locates the text in a photo. A low-resolution pass gives its position, size and skew; that region
 * is then deskewed and detected again at the scale that suits the model.
 */
import { median } from '@quarterjar/rules/lists';
import { bandOf, joinOverlapping } from './bands.js';
import { commonDirection, turnPoint } from './outlines.js';
import { scaleForArea, scalePicture, straighten } from './pictures.js';

const LOW_RESOLUTION_PIXELS = 300_000;
/** Peak memory grows with the area of the detection model's input. */
const HIGH_RESOLUTION_PIXELS = 850_000;
/** With fewer outlines than this, the low resolution may have been too coarse for the text. */
const MIN_OUTLINE_COUNT = 15;
/** Recognition time grows with the number of bands. */
const MAX_BAND_COUNT = 400;
/** The line height, in pixels, at which detection is most accurate. */
const TARGET_LINE_HEIGHT = 28;
const MARGIN_LINE_COUNT = 5;
/** Rotation blurs small text, so a smaller skew is not corrected. */
const MIN_SKEW_RADIANS = 0.04;

/** Runs the model on `picture` resized by `scale`. The outlines are in `picture`'s coordinates. */
async function detectOutlines(engine, picture, scale) {
  const outlines = await engine.findOutlines(await scalePicture(picture, scale));
  const undoScale = (coordinate) => (coordinate + 0.5) / scale - 0.5;
  return outlines.map((outline) =>
    outline.map(({ x, y }) => ({ x: undoScale(x), y: undoScale(y) })),
  );
}

/** `{page, scale}`: the deskewed text region and the scale for `detectBands`. Null without text. */
export async function detectPage(engine, photo, { highResolution }) {
  const pixelCount = highResolution ? HIGH_RESOLUTION_PIXELS : LOW_RESOLUTION_PIXELS;
  const outlines = await detectOutlines(engine, photo, scaleForArea(photo, pixelCount));
  if (outlines.length < MIN_OUTLINE_COUNT && !highResolution) {
    return detectPage(engine, photo, { highResolution: true });
  }
  if (outlines.length === 0) return null;

  const skew = commonDirection(outlines);
  const deskewOutline = (outline) => outline.map((point) => turnPoint(point, -skew));
  const lineHeight = median(outlines.map((outline) => bandOf(deskewOutline(outline)).height));
  const direction = Math.abs(skew) < MIN_SKEW_RADIANS ? 0 : skew;
  const page = await straighten(photo, direction, outlines.flat(), MARGIN_LINE_COUNT * lineHeight);
  const maxScale = scaleForArea(page, HIGH_RESOLUTION_PIXELS);
  return { page, scale: Math.min(TARGET_LINE_HEIGHT / lineHeight, maxScale) };
}

const getWidth = (band) => band.right - band.left;

/** The page's bands, widest first. */
export async function detectBands(engine, page, scale) {
  const outlines = await detectOutlines(engine, page, scale);
  const bands = joinOverlapping(outlines.map(bandOf));
  return bands.sort((a, b) => getWidth(b) - getWidth(a)).slice(0, MAX_BAND_COUNT);
}
