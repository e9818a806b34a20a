import { LANGUAGES } from '../../shared/i18n/languages';
import { expect, test } from './app';
import { layoutFaults } from './layoutFaults';
import { visitViews } from './views';

const SCREENS = [
  { width: 820, height: 1180 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** What shows where a text is missing or a number has gone wrong. */
const UNFINISHED = /NaN|undefined|Infinity|{{|\b[a-z]+\.[a-z]+[A-Z.]\w*[A-Z]/;

test.use({ build: '.cache/demo', contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 900_000 });

/**
 * Waits for a browser frame, which dispatches pending resize events, and then for React to render.
 * `page.clock` replaces `requestAnimationFrame` with a timer, so a ResizeObserver detects the frame.
 */
function waitForRender(page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => {
      const observer = new ResizeObserver(() => {
        observer.disconnect();
        resolve();
      });
      observer.observe(document.body);
    });
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/** FLORIN_SCREENSHOTS=<folder> keeps a picture of each view, at its full length, light and dark. */
async function keepPictures(page, name, { width, height }) {
  const hidden = await page.evaluate(() =>
    Math.max(...[...document.querySelectorAll('div')].map((view) => view.scrollHeight - view.clientHeight)),
  );
  const hasModal = await page.locator('[aria-modal=true]').count();
  await page.setViewportSize({ width, height: hasModal ? height : height + hidden });
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitForRender(page);
    await page.screenshot({ path: `${process.env.FLORIN_SCREENSHOTS}/${name}.${width}.${colorScheme}.png` });
  }
}

for (const language of LANGUAGES) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: language });

    for (const textSize of [100, 200]) {
      test(`every view fits every screen at ${textSize}% text size`, async ({ app, page, context }) => {
        const browser = await context.newCDPSession(page);
        await browser.send('Page.enable');
        await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * textSize) / 100 } });
        const faults = [];
        await visitViews({ app, page }, language, async (view) => {
          expect.soft(await page.locator('body').innerText(), view).not.toMatch(UNFINISHED);
          for (const screen of SCREENS) {
            await page.setViewportSize(screen);
            await waitForRender(page);
            for (const fault of await page.evaluate(layoutFaults, textSize > 100))
              faults.push(`${view} at ${screen.width}: ${fault}`);
            if (process.env.FLORIN_SCREENSHOTS)
              await keepPictures(page, `${view}.${language}.${textSize}`, screen);
          }
        });
        expect(faults).toEqual([]);
      });
    }
  });
}

test('the demo’s ad stands at the foot of Home and covers no tile', async ({ app }) => {
  await app.open('/');
  const lastTile = app.id('tool-quick-tools').last();
  await lastTile.scrollIntoViewIfNeeded();
  const [tile, ad] = [await lastTile.boundingBox(), await app.id('ad-slot').boundingBox()];
  expect(tile.y + tile.height).toBeLessThanOrEqual(ad.y);
});
