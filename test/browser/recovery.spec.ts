import { demoData } from '../../dev/demoData';
import { expect, test } from './app';
import { breakStorage, exportFile, mendStorage } from './device';

const scenarios = demoData('2027-01-07').scenarios.slice(0, 2);
const storedText = (page) => page.evaluate(() => localStorage['florin.data']);

async function restartWith(page, key, text) {
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, text]);
  await page.reload();
}

test('a failed read shows no First run, and Retry opens the screen that was asked for', async ({
  page,
  app,
}) => {
  await page.addInitScript(breakStorage, 'getItem');
  await app.open('/scenarios', { scenarios });
  await expect(app.id('storage-failed')).toContainText('could not be read');
  await app.tap('retry');
  await expect(app.id('toast')).toContainText('still cannot be read');

  await page.evaluate(mendStorage);
  await app.tap('retry');
  await expect(app.id('entry')).toHaveCount(2);
});

for (const [kind, text, message] of [
  ['damaged data', '{"format":"florin","version":1,"debts":[{"name":"Küche","bal', 'damaged'],
  ['data from a newer version', '{"format":"florin","version":99,"accounts":[]}', 'Update Florin'],
]) {
  test(`${kind} is kept and can be exported, until a reset is confirmed`, async ({ page, app }) => {
    await app.open('/');
    await restartWith(page, 'florin.data', text);
    await expect(app.id('storage-failed')).toContainText(message);
    expect((await exportFile(page, app)).text).toBe(text);
    await app.tap('delete-all');
    expect(await storedText(page)).toBe(text);

    await app.tap('confirm');
    await expect(app.id('language-en')).toBeVisible();
    expect(await storedText(page)).toBeUndefined();
  });
}

test('a damaged cache is dropped and the app opens', async ({ page, app }) => {
  await app.open('/loan');
  await restartWith(page, 'florin.cache.inputs', '{"loan":{"princ');
  await expect(app.result('payment')).toHaveText('€1,055.67');
  expect(await page.evaluate(() => localStorage.getItem('florin.cache.inputs'))).toBeNull();
});

test('a save onto a full disk shows an error and keeps the input', async ({ page, app }) => {
  await app.open('/loan');
  await app.tap('save-scenario');
  await app.fill({ name: 'Offer from the bank' });
  await page.evaluate(breakStorage, 'setItem');
  await app.tap('save-entry');
  await expect(app.id('save-error')).toContainText('storage may be full');
  await expect(app.field('name')).toHaveValue('Offer from the bank');
  await expect(app.id('toast')).toHaveCount(0);

  await page.evaluate(mendStorage);
  await app.tap('save-entry');
  await expect(app.id('sheet')).toHaveCount(0);
  expect((await app.stored()).scenarios).toMatchObject([{ name: 'Offer from the bank' }]);
});

test.describe('a screen that throws on sums of over ten million', () => {
  test.use({ allowedComplaints: /^Failed to load resource|Injected crash/ });
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      const { get } = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        value(number) {
          if (number > 1e7) throw new Error('Injected crash');
          return get.call(this)(number);
        },
      });
    }),
  );

  test('comes back with its example on Retry', async ({ app }) => {
    await app.open('/loan');
    await app.fill({ principal: '20000000' });
    await expect(app.id('crashed')).toBeVisible();
    await app.tap('retry');
    await expect(app.result('payment')).toHaveText('€1,055.67');
  });

  test('is not crashed twice by a remembered input', async ({ page, app }) => {
    await app.open('/loan');
    await restartWith(page, 'florin.cache.inputs', '{"loan":{"principal":20000000}}');
    await expect(app.id('crashed')).toBeVisible();
    await page.reload();
    await expect(app.result('payment')).toHaveText('€1,055.67');
  });

  test('leads back to Home from a link, with every entry kept', async ({ app }) => {
    await app.open('/loan?principal=20000000', { scenarios });
    await app.tap('home');
    await app.tap('tool-loan');
    await expect(app.result('payment')).toHaveText('€1,055.67');
    expect(await app.stored()).toMatchObject({ scenarios });
  });
});
