import { test as base, expect } from '@playwright/test';
import { storageOf } from '../support/deviceData';
import { serve } from '../support/serve';

export { expect };

/** The page's clock starts here, a Thursday, and runs on. */
export const NOW = '2027-01-07T10:00:00+01:00';

/** Runs in the page, and only once, so that a reload is a restart. */
function seedOnce(items) {
  if (location.hostname !== '127.0.0.1' || sessionStorage.seeded) return;
  Object.assign(localStorage, items);
  sessionStorage.seeded = true;
}

function driverOf(page, origin) {
  // Screens lower in the stack stay in the page, hidden.
  const id = (testId) => page.getByTestId(testId).filter({ visible: true });
  return {
    id,
    field: (name) => id(`field-${name}`),
    error: (name) => id(`error-${name}`),
    result: (name) => id(`result-${name}`),
    tap: (testId) => id(testId).click(),
    /** Starts the app at a route with whatever the device holds: nothing, at first. */
    visit: (route) => page.goto(origin + route),
    /** The same on a device past First run: English, Germany and EUR, unless `settings` says otherwise. */
    async open(route, device) {
      await page.addInitScript(seedOnce, storageOf(device));
      await page.goto(origin + route);
    },
    async fill(texts) {
      for (const [name, text] of Object.entries(texts)) await id(`field-${name}`).fill(String(text));
    },
    stored: () => page.evaluate(() => JSON.parse(localStorage.getItem('florin.data'))),
  };
}

/** Every test runs offline unless it routes a feed itself, and fails on any console error or warning. */
export const test = base.extend({
  build: ['dist', { scope: 'worker', option: true }],
  now: [NOW, { option: true }],
  allowedComplaints: [/^Failed to load resource/, { option: true }],
  origin: [
    async ({ build }, provide) => {
      const server = await serve(build);
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, context, origin, now, allowedComplaints }, provide) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    await context.route(
      (url) => url.hostname !== '127.0.0.1',
      (route) => route.abort('internetdisconnected'),
    );
    await page.clock.setSystemTime(new Date(now));
    await provide(driverOf(page, origin));
    expect(complaints.filter((text) => !allowedComplaints.test(text))).toEqual([]);
  },
});
