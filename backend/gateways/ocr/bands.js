/**
 * A band is the ribbon that a roughly level run of text follows, however the paper curls:
 * `{left, right, height, middles}`, with the y of its middle at even steps from left to right.
 */
import { median } from '@quarterjar/rules/lists';
import { extentOf } from './outlines.js';

function sliceAt(outline, x) {
  const crossings = outline
    .map((point, index) => [outline.at(index - 1), point])
    .filter(([from, to]) => from.x <= x !== to.x <= x)
    .map(([from, to]) => ({ y: from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x) }));
  const [top, bottom] = extentOf(crossings, 'y');
  return { middle: (top + bottom) / 2, height: bottom - top };
}

function traceBand(left, right, height, middleOf) {
  const steps = Math.ceil((right - left) / (2 * height));
  const middles = Array.from({ length: steps + 1 }, (_, step) =>
    middleOf(left + (step * (right - left)) / steps),
  );
  return { left, right, height, middles };
}

export const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** The value at a fractional place, from the values at the whole places on either side. */
export const between = (from, to, place) => from + (to - from) * (place % 1);

export function middleAt({ left, right, middles }, x) {
  const place = clamp((x - left) / (right - left), 0, 1) * (middles.length - 1);
  return between(middles[Math.floor(place)], middles[Math.ceil(place)], place);
}

/** An outline marks only the core of its text, so the band is padded by about the core's height. */
export function bandOf(outline) {
  const [start, end] = extentOf(outline, 'x');
  const length = end - start;
  const slices = [0.2, 0.35, 0.5, 0.65, 0.8].map((part) => sliceAt(outline, start + part * length));
  const core = Math.max(1, median(slices.map((slice) => slice.height)));
  const padding = (0.9 * core * length) / (core + length);
  // Its ends are rounded, so they are measured from a little way in.
  const inset = Math.min(core, length) / 2;
  const middleOf = (x) => sliceAt(outline, clamp(x, start + inset, end - inset)).middle;
  return traceBand(start - padding, end + padding, core + 2 * padding, middleOf);
}

function runsInto(first, second) {
  const [low, high] = [first.height, second.height].sort((a, b) => a - b);
  const step = Math.abs(first.middles.at(-1) - second.middles[0]);
  const overlap = first.right - second.left;
  return overlap > low / 5 && second.right > first.right && step < low / 4 && high < 1.7 * low;
}

/** Bands that overlap would each read the character between them, making "0.6" and "63" of 0.63. */
export function joinOverlapping(bands) {
  const joined = [];
  for (const band of bands.toSorted((a, b) => a.left - b.left)) {
    const index = joined.findIndex((first) => runsInto(first, band));
    const first = joined[index];
    if (first) {
      const middleOf = (x) => middleAt(x < band.left ? first : band, x);
      joined[index] = traceBand(
        first.left,
        band.right,
        Math.max(first.height, band.height),
        middleOf,
      );
    } else {
      joined.push(band);
    }
  }
  return joined;
}
