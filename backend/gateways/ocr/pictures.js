/** Scales, turns and cuts pictures. A picture is `{width, height, data}`, in greys. */
import sharp from 'sharp';
import { between, clamp, middleAt } from './bands.js';
import { extentOf, turnPoint } from './outlines.js';

const MAX_SIDE = 2600;

const open = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 1 } });

async function render(pipeline) {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** Strengthens faded or blurred print. */
export const withContrast = (picture) => render(open(picture).normalise().sharpen());

/** The factor that gives a picture this many pixels, short of stretching a thin one without end. */
export const scaleForArea = ({ width, height }, pixels) =>
  Math.min(Math.sqrt(pixels / (width * height)), MAX_SIDE / Math.max(width, height));

export function scalePicture(picture, scaleX, scaleY) {
  const width = Math.ceil(picture.width * scaleX);
  const height = Math.ceil(picture.height * scaleY);
  return render(open(picture).resize(width, height, { fit: 'fill' }));
}

export const turnPicture = (picture, angle) =>
  render(open(picture).rotate((angle * 180) / Math.PI, { background: 'gray' }));

/** Turns a picture so that `direction` points right, and keeps only a margin around some points. */
export async function straighten(picture, direction, points, margin) {
  const turned = await turnPicture(picture, -direction);
  const offsets = points.map(({ x, y }) =>
    turnPoint({ x: x - picture.width / 2, y: y - picture.height / 2 }, -direction),
  );
  const span = (axis, size) => {
    const [first, last] = extentOf(offsets, axis);
    const start = Math.max(0, Math.floor(size / 2 + first - margin));
    return [start, Math.min(size, Math.ceil(size / 2 + last + margin)) - start];
  };
  const [left, width] = span('x', turned.width);
  const [top, height] = span('y', turned.height);
  return render(open(turned).extract({ left, top, width, height }));
}

function greyAt({ data, width, height }, atX, atY) {
  const x = clamp(atX, 0, width - 2);
  const y = clamp(atY, 0, height - 2);
  const above = Math.floor(y) * width + Math.floor(x);
  const below = above + width;
  return between(
    between(data[above], data[above + 1], x),
    between(data[below], data[below + 1], x),
    y,
  );
}

/** Resamples a curved band into a straight strip, `height` pixels high. */
export function flattenBand(picture, band, height, stretchFactor = 1) {
  const step = band.height / height;
  const width = Math.max(height / 2, Math.ceil((stretchFactor * (band.right - band.left)) / step));
  const data = new Uint8Array(width * height);
  for (let column = 0; column < width; column += 1) {
    const x = band.left + (column * step) / stretchFactor;
    const top = middleAt(band, x) - (band.height - step) / 2;
    for (let row = 0; row < height; row += 1) {
      data[row * width + column] = greyAt(picture, x, top + row * step);
    }
  }
  return { width, height, data };
}
