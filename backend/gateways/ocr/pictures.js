/** Decodes, scales and straightens pictures. A picture is `{width, height, channels, data}`. */
import sharp from 'sharp';
import { cornersOf, turnPoint } from './boxes.js';

const MAX_SIDE = 2600;

const open = ({ data, ...raw }) => sharp(data, { raw });

async function render(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, channels: info.channels, data };
}

export const decode = (image) =>
  render(
    sharp(image, { autoOrient: true })
      .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  );

/** The factor that gives a picture this many pixels, short of stretching a thin one without end. */
export const scaleForArea = ({ width, height }, pixels) =>
  Math.min(Math.sqrt(pixels / (width * height)), MAX_SIDE / Math.max(width, height));

export function scalePicture(picture, factor) {
  const [width, height] = [picture.width, picture.height].map((side) => Math.ceil(side * factor));
  return render(open(picture).resize(width, height, { fit: 'fill' }));
}

/** Turns a picture so that `direction` points right, and keeps a margin around the boxes. */
export async function straighten(picture, direction, boxes, margin) {
  const degrees = (-direction * 180) / Math.PI;
  const turned = await render(open(picture).rotate(degrees, { background: 'gray' }));
  const corners = boxes
    .flatMap(cornersOf)
    .map(({ x, y }) => ({ x: x - picture.width / 2, y: y - picture.height / 2 }))
    .map((corner) => turnPoint(corner, -direction));
  const span = (axis, size) => {
    const places = corners.map((corner) => corner[axis] + size / 2);
    const start = Math.max(0, Math.floor(Math.min(...places) - margin));
    return [start, Math.min(size, Math.ceil(Math.max(...places) + margin)) - start];
  };
  const [left, width] = span('x', turned.width);
  const [top, height] = span('y', turned.height);
  return render(open(turned).extract({ left, top, width, height }));
}
