/** Renders docs/screens.png, the README's picture, from the web build and the demo student. */
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { LAUNCH_OPTIONS, PHONE, pointAt, serveWebBuild } from './browser/support/browser.js';
import { waitForTrendLine } from './browser/support/charts.js';
import { createPhone } from './browser/support/phone.js';
import { openDemoStudent } from './browser/support/screens.js';
import { startTestServer } from './server.js';

const OUTPUT_PATH = path.join(import.meta.dirname, '../docs/screens.png');
const GAP_PIXELS = 40;

async function captureScreens(phone) {
  const screenshots = [];
  const takeScreenshot = async () => screenshots.push(await phone.page.screenshot());

  await phone.tap('Yes, from Sam');
  await phone.tap('Review');
  await phone.tap('Merge');
  await phone.seesNo('Pending upload');
  await phone.page.reload();
  await phone.sees(/UC Davis$/);
  await takeScreenshot();

  await phone.openTab('Insights');
  await waitForTrendLine(phone, 7);
  await takeScreenshot();

  await phone.openTab('Advice');
  await phone.sees(/refreshes left/);
  await takeScreenshot();

  await phone.openTab('Budgets');
  await phone.sees('Weekly budgets');
  await takeScreenshot();

  await phone.tap(/After bills and goals/);
  await phone.sees('How it adds up');
  await takeScreenshot();
  return screenshots;
}

const server = await startTestServer();
const site = await serveWebBuild();
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  const context = await browser.newContext({ ...PHONE, deviceScaleFactor: 1.5 });
  await context.clock.setSystemTime(server.clock.now());
  await pointAt(context, server);
  const phone = createPhone(await context.newPage(), site);
  await openDemoStudent(phone, server);

  const screenshots = await captureScreens(phone);
  const join = { across: screenshots.length, shim: GAP_PIXELS, background: '#E0E0E0' };
  await sharp(screenshots, { join }).png({ palette: true }).toFile(OUTPUT_PATH);
} finally {
  await browser.close();
  site.stop();
  await server.stop();
}
