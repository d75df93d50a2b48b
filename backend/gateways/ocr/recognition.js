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
const UPRIGHT_CONFIDENCE = 0.93;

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

async function measureMeanConfidence(engine, strips) {
  let sum = 0;
  for (const strip of strips) sum += (await engine.readStrip(strip)).confidence;
  return sum / strips.length;
}

/** Compares the confidence of a few median-width bands with that of their 180° rotations. */
export async function isUpsideDown(engine, page, bands) {
  const samples = bands.slice(0, Math.ceil(bands.length / 2)).slice(-ORIENTATION_SAMPLE_COUNT);
  const strips = samples.map((band) => flattenBand(page, band, STRIP_HEIGHT));
  const confidence = await measureMeanConfidence(engine, strips);
  if (confidence > UPRIGHT_CONFIDENCE) return false;

  const rotatedStrips = strips.map((strip) => ({ ...strip, data: strip.data.toReversed() }));
  return (await measureMeanConfidence(engine, rotatedStrips)) > confidence;
}
