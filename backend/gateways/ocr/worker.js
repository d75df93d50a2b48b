/** The OCR worker thread: detects the page, corrects its orientation and recognizes its text. */
import { workerData } from 'piscina';
import { detectBands, detectPage } from './detection.js';
import { loadEngine } from './engine.js';
import { turnPicture, withContrast } from './pictures.js';
import { isUpsideDown, recognizeBands } from './recognition.js';

let engine;

export default async function readRuns({ picture, again }) {
  engine ??= await loadEngine(workerData);
  const photo = again ? await withContrast(picture) : picture;
  const { page, scale } = (await detectPage(engine, photo, { highResolution: again })) ?? {};
  if (!page) return [];

  const bandOptions = { scale, stretched: again };
  const bands = await detectBands(engine, page, bandOptions);
  if (!(await isUpsideDown(engine, page, bands))) return recognizeBands(engine, page, bands);

  const uprightPage = await turnPicture(page, Math.PI);
  return recognizeBands(engine, uprightPage, await detectBands(engine, uprightPage, bandOptions));
}
