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
/** Wider characters keep the model from detecting a column of prices as vertical text. */
const STRETCH_FACTOR = 1.2;
const MARGIN_LINE_COUNT = 5;
/** Rotation blurs small text, so a smaller skew is not corrected. */
const MIN_SKEW_RADIANS = 0.04;

/** Runs the model on a resized `picture`. The outlines are in `picture`'s own coordinates. */
async function detectOutlines(engine, picture, scaleX, scaleY = scaleX) {
  const outlines = await engine.findOutlines(await scalePicture(picture, scaleX, scaleY));
  const undoScale = ({ x, y }) => ({ x: (x + 0.5) / scaleX - 0.5, y: (y + 0.5) / scaleY - 0.5 });
  return outlines.map((outline) => outline.map(undoScale));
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

/** The page's bands, widest first. `stretched` widens the model's input at a constant area. */
export async function detectBands(engine, page, { scale, stretched }) {
  const stretch = stretched ? STRETCH_FACTOR : 1;
  const outlines = await detectOutlines(engine, page, scale * stretch, scale / stretch);
  const bands = joinOverlapping(outlines.map(bandOf));
  return bands.sort((a, b) => getWidth(b) - getWidth(a)).slice(0, MAX_BAND_COUNT);
}
