/**
 * The OCR thread. A quick glance finds where the text is, how large and which way up; that part of
 * the photo is then straightened and read at the size that suits the models.
 */
import { workerData } from 'piscina';
import { commonDirection, faceBox, scaleBox } from './boxes.js';
import { loadEngine } from './engine.js';
import { decode, scaleForArea, scalePicture, straighten } from './pictures.js';

const GLANCE_PIXELS = 350_000;
/** Memory grows with the area searched for text, and time with the number of boxes read. */
const MAX_SEARCH_PIXELS = 850_000;
const MAX_BOXES = 400;
/** The heights of a line, in pixels, at which text is best found and best read. */
const SEARCH_LINE_HEIGHT = 28;
const READ_LINE_HEIGHT = 48;
const MARGIN_LINES = 4;
const MIN_CONFIDENCE = 0.5;

const engine = await loadEngine(workerData);

const longest = (boxes, count) => boxes.toSorted((a, b) => b.width - a.width).slice(0, count);

async function findBoxesAt(picture, scale) {
  const boxes = await engine.findBoxes(await scalePicture(picture, scale));
  return boxes.map((box) => scaleBox(box, 1 / scale));
}

/** Text reads as noise upside down, so a few lines tell which end is the top. */
async function uprightDirection(photo, samples, direction) {
  const legibility = async (way) => {
    const runs = await engine.readBoxes(
      photo,
      samples.map((box) => faceBox(box, way)),
    );
    return runs.reduce((sum, run) => sum + run.text.length * run.confidence ** 4, 0);
  };
  const reverse = direction + Math.PI;
  return (await legibility(direction)) >= (await legibility(reverse)) ? direction : reverse;
}

/** The upright part of a photo that holds text, and its usual line height. Null without text. */
async function findPage(photo) {
  const found = await findBoxesAt(photo, scaleForArea(photo, GLANCE_PIXELS));
  if (found.length === 0) return null;

  const along = commonDirection(found);
  const boxes = found.map((box) => faceBox(box, along));
  const lineHeight = boxes.map((box) => box.height).sort((a, b) => a - b)[boxes.length >> 1];
  const samples = longest(boxes, Math.ceil(boxes.length / 2)).slice(-4);
  const direction = await uprightDirection(photo, samples, along);
  return { page: await straighten(photo, direction, boxes, MARGIN_LINES * lineHeight), lineHeight };
}

export default async function readPhoto({ image, zoom }) {
  const { page, lineHeight } = (await findPage(await decode(image))) ?? {};
  if (!page) return [];

  const scale = Math.min(SEARCH_LINE_HEIGHT / lineHeight, scaleForArea(page, MAX_SEARCH_PIXELS));
  const found = await findBoxesAt(page, scale * zoom);
  const readScale = (scale * READ_LINE_HEIGHT) / SEARCH_LINE_HEIGHT;
  const boxes = longest(found, MAX_BOXES).map((box) => scaleBox(faceBox(box, 0), readScale));
  const runs = await engine.readBoxes(await scalePicture(page, readScale), boxes);
  return runs.filter((run) => run.text && run.confidence >= MIN_CONFIDENCE);
}
