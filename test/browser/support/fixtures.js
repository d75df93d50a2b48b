/** The real app against the real server. Both clocks start at the tests' Wednesday noon. */
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server.js';
import { pointAt, serveWebBuild } from './browser.js';
import { createPhone } from './phone.js';

// The browser itself logs each refused or failed request, which tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to|GPU stall|software WebGL/;

const perWorker = (start) => [
  // eslint-disable-next-line no-empty-pattern
  async ({}, use) => {
    const running = await start();
    await use(running);
    await running.stop();
  },
  { scope: 'worker' },
];

export const test = base.extend({
  server: perWorker(startTestServer),
  site: perWorker(serveWebBuild),

  /** Every test also checks that the console stays clean. */
  async phone({ page, context, server, site }, use) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      const isComplaint = ['error', 'warning'].includes(message.type());
      if (isComplaint && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
    });

    async function setTime(time) {
      server.clock.set(time);
      await context.clock.setSystemTime(server.clock.now());
    }

    await setTime();
    await pointAt(context, server);
    await use({ ...createPhone(page, site), setTime, complaints });
    expect(complaints).toEqual([]);
  },
});

export { expect };
