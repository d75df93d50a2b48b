/** Recognizes the text in a page's bands. */
import { STRIP_HEIGHT } from './engine.js';
import { flattenBand } from './pictures.js';

const MIN_CONFIDENCE = 0.5;
/** A result below this confidence is retried on a horizontally stretched strip. */
const RETRY_CONFIDENCE = 0.85;
/** The model drops characters from double-height text, so that is retried sooner. */
const CONDENSED_RETRY_CONFIDENCE = 0.97;
const CONDENSED_CHARACTER_PIXELS = 13;
const STRETCH_FACTOR = 1.7;
const ORIENTATION_SAMPLE_COUNT = 5;
const UPRIGHT_CONFIDENCE = 0.95;

const scoreResult = ({ text, confidence }) => text.replaceAll(' ', '').length * confidence ** 3;

async function recognizeBand(engine, page, band) {
  const strip = flattenBand(page, band, STRIP_HEIGHT);
  const result = await engine.readStrip(strip);
  const isCondensed = strip.width < CONDENSED_CHARACTER_PIXELS * result.text.length;
  const threshold = isCondensed ? CONDENSED_RETRY_CONFIDENCE : RETRY_CONFIDENCE;
  if (result.confidence >= threshold) return result;

  const retry = await engine.readStrip(flattenBand(page, band, STRIP_HEIGHT, STRETCH_FACTOR));
  return scoreResult(retry) > scoreResult(result) ? retry : result;
}

/** Returns each legible band with its `text` and `confidence`. */
export async function recognizeBands(engine, page, bands) {
  const runs = [];
  for (const band of bands) runs.push({ ...band, ...(await recognizeBand(engine, page, band)) });
  return runs.filter((run) => run.confidence >= MIN_CONFIDENCE);
}

/** Requires a word, because digits such as 0, 6, 8 and 9 are legible either way up. */
const isClearlyUpright = ({ text, confidence }) =>
  confidence >= UPRIGHT_CONFIDENCE && /[a-z]{5}/i.test(text);

/** Compares the confidence of a few median-width bands with that of their 180° rotations. */
export async function isUpsideDown(engine, page, bands) {
  const samples = bands.slice(0, Math.ceil(bands.length / 2)).slice(-ORIENTATION_SAMPLE_COUNT);
  let confidenceGain = 0;
  for (const band of samples) {
    const strip = flattenBand(page, band, STRIP_HEIGHT);
    const result = await engine.readStrip(strip);
    if (isClearlyUpright(result)) return false;

    const rotatedResult = await engine.readStrip({ ...strip, data: strip.data.toReversed() });
    confidenceGain += rotatedResult.confidence - result.confidence;
  }
  return confidenceGain > 0;
}
