/** Redraws the icons and the splash picture from jar.svg: `node dev/draw-icons.js`. */
import path from 'node:path';
import sharp from 'sharp';
import config from './app.config.js';

const SIZE = 1024;
const asset = (name) => path.join(import.meta.dirname, '../mobile/assets', name);

async function drawJar(height, background) {
  const jar = await sharp(asset('jar.svg')).resize({ height }).toBuffer();
  return sharp({ create: { width: SIZE, height: SIZE, channels: 4, background } }).composite([
    { input: jar },
  ]);
}

const icon = await drawJar(760, config.android.adaptiveIcon.backgroundColor);
await icon.removeAlpha().toFile(asset('icon.png'));

// Android crops this one to a circle of two thirds of its width.
const foreground = await drawJar(540, 'transparent');
await foreground.toFile(asset('jar.png'));

// Android draws only the alpha channel of a notification icon, and recommends white pixels.
await sharp(asset('jar.svg'))
  .resize(96, 96, { fit: 'contain', background: 'transparent' })
  .linear(0, 255)
  .toFile(asset('notification-icon.png'));
