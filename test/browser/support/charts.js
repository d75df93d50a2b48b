/** Reads a chart's canvas, to assert that it was really drawn. */
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { palettes } from '../../../mobile/constants/theme.js';

// Skia renders in a wider color space than the page, which shifts each channel slightly.
const CHANNEL_TOLERANCE = 32;
const MIN_LINE_PIXEL_COUNT = 300;

export const getChartCard = (phone, name) => phone.page.getByRole('group', { name });

async function countPixels(chartCard, hexColor) {
  const screenshot = await chartCard.locator('canvas').screenshot();
  const rgb = await sharp(screenshot).removeAlpha().raw().toBuffer();
  const expected = Buffer.from(hexColor.slice(1), 'hex');
  let pixelCount = 0;
  for (let offset = 0; offset < rgb.length; offset += 3) {
    const isNear = (value, channel) => Math.abs(rgb[offset + channel] - value) < CHANNEL_TOLERANCE;
    if (expected.every(isNear)) pixelCount += 1;
  }
  return pixelCount;
}

export async function waitForTrendLine(phone, dayCount) {
  const trendCard = getChartCard(phone, `Spending in the last ${dayCount} days`);
  await expect
    .poll(() => countPixels(trendCard, palettes.light.teal))
    .toBeGreaterThan(MIN_LINE_PIXEL_COUNT);
}

/** The fraction that is food, in a donut of food and groceries. */
export async function measureFoodShare(phone) {
  const { food, groceries } = palettes.light.category;
  const donut = getChartCard(phone, 'Spending by category');
  const foodPixelCount = await countPixels(donut, food.strong);
  const groceryPixelCount = await countPixels(donut, groceries.strong);
  return foodPixelCount / (foodPixelCount + groceryPixelCount);
}
