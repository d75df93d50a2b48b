/** Allows the browser's real notifications. Returns a function for the titles since the page loaded. */
export async function watchNotifications({ page }) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    globalThis.notifications = [];
    globalThis.Notification = class extends Notification {
      constructor(...parts) {
        super(...parts);
        globalThis.notifications.push(this);
      }
    };
  });
  return () => page.evaluate(() => globalThis.notifications.map(({ title }) => title));
}
