import { addDays } from '@quarterjar/rules/days';
import sharp from 'sharp';
import { palettes } from '../../mobile/constants/theme.js';
import { TODAY } from '../server.js';
import { expect, test } from './support/fixtures.js';

const { teal, category: tints } = palettes.light;

// Skia draws in a wider colour space than the page's, which shifts each colour a little.
const TOLERANCE = 32;

const card = (phone, name) => phone.page.getByRole('group', { name });

/** How far across a card's chart, from 0 to 1, each pixel of a colour lies. */
async function pixelsOf(chartCard, color) {
  const picture = sharp(await chartCard.locator('canvas').screenshot()).removeAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const wanted = Buffer.from(color.slice(1), 'hex');
  const places = [];
  for (let pixel = 0; pixel < info.width * info.height; pixel += 1) {
    const isNear = (value, channel) => Math.abs(data[pixel * 3 + channel] - value) < TOLERANCE;
    if (wanted.every(isNear)) places.push((pixel % info.width) / info.width);
  }
  return places;
}

async function shareOfFood(phone) {
  const donut = card(phone, 'Spending by category');
  const food = await pixelsOf(donut, tints.food.strong);
  const groceries = await pixelsOf(donut, tints.groceries.strong);
  return food.length / (food.length + groceries.length);
}

/** Returns a function that tells whether any script loaded so far holds Skia or victory-native. */
function watchForEngine(page) {
  const scripts = [];
  page.on('response', (answer) => answer.url().endsWith('.js') && scripts.push(answer.text()));
  return async () => (await Promise.all(scripts)).some((code) => /CanvasKit|PolarChart/.test(code));
}

test('acceptance 8: trend ranges', async ({ phone, server }) => {
  const student = await server.signUp();
  const buy = (age, amount_cents, category) =>
    student.buy({ date: addDays(TODAY, -age), amount_cents, category });
  await buy(0, 12_25, 'food');
  await buy(6, 7_75, 'food');
  await buy(7, 10_00, 'food');
  await buy(29, 30_01, 'groceries');
  await buy(30, 19_99, 'groceries');
  await buy(59, 40_00, 'groceries');
  await buy(3, -500_00, 'income');
  await buy(4, 80_00, 'transfer');

  const hasEngine = watchForEngine(phone.page);
  await phone.open(student);
  await phone.ringShows('$12.25', '$100');
  expect(await hasEngine()).toBe(false);
  await phone.openTab('Insights');

  for (const [days, total, foodShare] of [
    [7, '$20.00', 1],
    [30, '$60.01', 0.5],
    [90, '$120.00', 0.25],
  ]) {
    await phone.radio(`${days} days`).click();
    const trend = card(phone, `Spending in the last ${days} days`);
    await expect(trend.getByText(total, { exact: true })).toBeVisible();
    await expect.poll(() => shareOfFood(phone)).toBeCloseTo(foodShare, 1);
    await expect.poll(async () => (await pixelsOf(trend, teal)).length).toBeGreaterThan(300);
  }
  expect(await hasEngine()).toBe(true);

  const line = phone.page.getByRole('slider', { name: 'Spending by day' });
  const { width } = await line.boundingBox();
  await line.click({ position: { x: width - 3, y: 60 } });
  await phone.sees('Today: $12.25');
  await line.press('ArrowLeft');
  await phone.sees('Yesterday: $0.00');

  await phone.tap(/^Groceries \$90.00/);
  await phone.sees('Transactions');
  await phone.sees('$19.99');
  await expect(phone.button(/\$7.75/)).toHaveCount(0);

  await phone.setOffline(true);
  await phone.addPurchase({ Amount: '60', Merchant: 'Chipotle' }, 'Food');
  await phone.openTab('Insights');
  await phone.sees('$180.00');
  await expect.poll(() => shareOfFood(phone)).toBeCloseTo(0.5, 1);
});

test('an empty range says so, and the summaries step back a week at a time', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy({ date: '2026-09-28', amount_cents: 52_10, category: 'food' });
  await student.buy({ date: '2026-09-29', amount_cents: 4_50, category: 'drink' });
  await student.buy({ date: '2026-09-27', amount_cents: 76_60, category: 'groceries' });
  await phone.open(student);
  await phone.openTab('Insights');

  await phone.sees('No spending in the last 7 days');
  for (const line of [
    'Last week · Sep 28 – Oct 4',
    '$56.60',
    '$20.00 less than the week before',
    'Top category: Food, $52.10',
  ]) {
    await phone.sees(line);
  }

  await phone.tap('Earlier week');
  await phone.sees('2 weeks ago · Sep 21 – 27');
  await phone.sees('No spending the week before');
  await expect(phone.button('Earlier week')).toBeDisabled();
});
