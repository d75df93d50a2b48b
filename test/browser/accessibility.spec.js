import axe from 'axe-core';
import { expect, test } from './support/fixtures.js';
import { visitFirstRunScreens, visitSignedInScreens } from './support/screens.js';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Audits the open modal screen, or else the whole page. Returns one line for each failing node. */
async function findViolations(page) {
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run(document.querySelector('[aria-modal]') ?? document, {
      resultTypes: ['violations'],
    }),
  );
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious or critical violation in the ${colorScheme} scheme`, async ({
    phone,
    server,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(axe.source);
    const auditScreen = async (name) => expect.soft(await findViolations(page), name).toEqual([]);

    await visitFirstRunScreens(phone, server, auditScreen);
    await visitSignedInScreens(phone, server, auditScreen);
  });
}
