/**
 * The OCR thread. A quick glance finds where the text is, how large and how tilted; that part of
 * the photo is then straightened and read at the size that suits the models.
 */
import { median } from '@quarterjar/rules/lists';
import { workerData } from 'piscina';
import { bandOf, joinOverlapping } from './bands.js';
import { loadEngine, STRIP_HEIGHT } from './engine.js';
import { commonDirection, turnPoint } from './outlines.js';
import {
  flattenBand,
  scaleForArea,
  scalePicture,
  straighten,
  turnPicture,
  withContrast,
} from './pictures.js';

const GLANCE_PIXELS = 400_000;
/** Memory grows with the area searched for text, and time with the number of runs read. */
const MAX_SEARCH_PIXELS = 850_000;
const MAX_RUNS = 400;
/** The height of a line, in pixels, at which text is best found. */
const SEARCH_LINE_HEIGHT = 28;
const MARGIN_LINES = 4;
/** Turning blurs small print, so a tilt below this many radians is left alone. */
const SLIGHT_TILT = 0.04;
const MIN_CONFIDENCE = 0.5;
const PLAINLY_LEGIBLE = 0.93;

let engine;

async function findOutlinesAt(picture, scale) {
  const outlines = await engine.findOutlines(await scalePicture(picture, scale));
  return outlines.map((outline) =>
    outline.map(({ x, y }) => ({ x: (x + 0.5) / scale - 0.5, y: (y + 0.5) / scale - 0.5 })),
  );
}

/** The levelled part of a photo that holds text, and its usual line height. Null without text. */
async function findPage(photo) {
  const outlines = await findOutlinesAt(photo, scaleForArea(photo, GLANCE_PIXELS));
  if (outlines.length === 0) return null;

  const tilt = commonDirection(outlines);
  const level = (outline) => outline.map((point) => turnPoint(point, -tilt));
  const lineHeight = median(outlines.map((outline) => bandOf(level(outline)).height));
  const direction = Math.abs(tilt) < SLIGHT_TILT ? 0 : tilt;
  const page = await straighten(photo, direction, outlines.flat(), MARGIN_LINES * lineHeight);
  return { page, lineHeight };
}

async function legibilityOf(strips) {
  let sum = 0;
  for (const strip of strips) sum += (await engine.readStrip(strip)).confidence;
  return sum / strips.length;
}

/** Text reads as noise upside down, so a few runs of middling length tell which end is the top. */
async function isUpsideDown(page, bands) {
  const samples = bands.slice(0, Math.ceil(bands.length / 2)).slice(-5);
  const strips = samples.map((band) => flattenBand(page, band, STRIP_HEIGHT));
  const asItLies = await legibilityOf(strips);
  if (asItLies > PLAINLY_LEGIBLE) return false;
  const turned = strips.map((strip) => ({ ...strip, data: strip.data.toReversed() }));
  return (await legibilityOf(turned)) > asItLies;
}

/** The longest first. */
async function findBands(page, scale) {
  const bands = joinOverlapping((await findOutlinesAt(page, scale)).map(bandOf));
  return bands.sort((a, b) => b.right - b.left - (a.right - a.left)).slice(0, MAX_RUNS);
}

async function readBands(page, bands) {
  const runs = [];
  for (const band of bands) {
    runs.push({ ...band, ...(await engine.readStrip(flattenBand(page, band, STRIP_HEIGHT))) });
  }
  return runs.filter((run) => run.text && run.confidence >= MIN_CONFIDENCE);
}

export default async function readPicture({ picture, again }) {
  engine ??= await loadEngine(workerData);
  const { page, lineHeight } =
    (await findPage(again ? await withContrast(picture) : picture)) ?? {};
  if (!page) return [];

  const scale = Math.min(SEARCH_LINE_HEIGHT / lineHeight, scaleForArea(page, MAX_SEARCH_PIXELS));
  const bands = await findBands(page, scale);
  if (!(await isUpsideDown(page, bands))) return readBands(page, bands);

  const upright = await turnPicture(page, Math.PI);
  return readBands(upright, await findBands(upright, scale));
}
