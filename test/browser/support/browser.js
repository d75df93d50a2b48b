/** The browser that the app is tried in, and a server for its web build. */
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import which from 'which';
import { TIME_ZONE } from '../../server.js';

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--disable-gpu',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${path.join(import.meta.dirname, 'latte.wav')}`,
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: TIME_ZONE,
};

export async function serveWebBuild() {
  const folder = path.join(import.meta.dirname, '../../../dev/dist');
  const server = express().use(express.static(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

export const pointAt = (context, server) =>
  context.addInitScript((url) => (globalThis.TEST_API_URL = url), server.url);

/** Opens the app, signed in as `student` when one is given. */
export async function openApp(page, site, student) {
  if (student) {
    await page.goto(`${site.url}/metadata.json`);
    const credentials = JSON.stringify({ token: student.token, studentId: student.id });
    await page.evaluate((value) => localStorage.setItem('quarterjar.session', value), credentials);
  }
  await page.goto(site.url);
}
