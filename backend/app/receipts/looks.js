/** Reads a picture once and, when its figures don't add up or it shows no date, once more. */
import { readReceipt } from './reader/index.js';

const FIGURES = ['amount_cents', 'items'];

const doubtedFigures = ({ doubts }) => doubts.filter((field) => FIGURES.includes(field));

/** The figures of the reading that adds up better, with the surer merchant and date of the two. */
function mergeReadings(first, second) {
  if (second.amounts.length === 0) return first;
  const figures = doubtedFigures(second).length < doubtedFigures(first).length ? second : first;
  const isDoubted = (field) => first.doubts.includes(field) && second.doubts.includes(field);
  const surer = (field) =>
    first.doubts.includes(field) && !isDoubted(field)
      ? second[field]
      : (first[field] ?? second[field]);
  return {
    ...figures,
    merchant: surer('merchant'),
    date: surer('date'),
    doubts: [...doubtedFigures(figures), ...['merchant', 'date'].filter(isDoubted)],
  };
}

export async function readPicture(ocr, picture, hints) {
  const first = readReceipt(await ocr.read(picture), hints);
  if (first.doubts.every((field) => field === 'merchant' && first.merchant)) return first;
  return mergeReadings(first, readReceipt(await ocr.read(picture, { again: true }), hints));
}
