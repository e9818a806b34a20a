import { ecbFile } from '../support/rateFiles';
import { expect, test } from './app';
import { answerBanks, faultsOf } from './feeds';

const DOLLARS = '/converter?amount=100&from=EUR&to=USD';
const unreachable = (route) => route.abort('internetdisconnected');

async function expectCachedResult(app) {
  await expect(app.id('cached-badge')).toHaveText('Cached');
  await expect(app.result('converted')).toHaveText('$110.00');
  await expect(app.id('rate-date')).toHaveText('6 Jan 2027');
  await expect(app.result('high')).toHaveText('1.1500');
}

async function convertOnline(app, page) {
  const requests = await answerBanks(page);
  await app.open(DOLLARS);
  await expect(app.result('high')).toHaveText('1.1500');
  await expect(app.id('cached-badge')).toBeHidden();
  return requests;
}

test('acceptance 5: offline converter', async ({ app, page, context }) => {
  await convertOnline(app, page);
  await answerBanks(page, { ecb: unreachable, bnr: unreachable });
  await context.setOffline(true);
  await expectCachedResult(app);

  // The page itself has to load for a restart; the banks stay out of reach.
  await context.setOffline(false);
  await page.clock.setSystemTime(new Date('2027-01-08T18:00:00+01:00'));
  await page.reload();
  await expectCachedResult(app);
});

test('acceptance 6: converter without cache', async ({ app, page }) => {
  await app.open('/');
  await app.tap('tool-converter');
  await expect(app.id('feed-empty')).toContainText('No rates yet; connect once');
  await expect(app.result('converted')).toBeHidden();
  await expect(app.id('retry')).toBeVisible();

  await page.clock.runFor(1000);
  await answerBanks(page);
  await app.tap('retry');
  await expect(app.result('converted')).toHaveText('$110.00');
});

test('reconnecting fetches the rates with no tap', async ({ app, page, context }) => {
  await app.open(DOLLARS);
  await expect(app.id('retry')).toBeVisible();
  await context.setOffline(true);
  await answerBanks(page);
  await context.setOffline(false);
  await expect(app.result('converted')).toHaveText('$110.00');
});

const NEWER = ecbFile({ '2027-01-07': { USD: 9 } });

for (const [fault, ecb] of Object.entries({
  ...faultsOf(NEWER),
  'zero and negative rates': { '2027-01-07': { USD: 0, GBP: -1 } },
  'an older reply': { '2027-01-05': { USD: 9 } },
})) {
  test(`after ${fault} the saved rates stay, marked as cached`, async ({ app, page }) => {
    await convertOnline(app, page);
    const requests = await answerBanks(page, { ecb });
    await app.tap('refresh');
    await expect(app.id('toast')).toContainText('could not be fetched');
    await expectCachedResult(app);
    expect(requests).toHaveLength(2);
  });
}

test('a stall shows a skeleton and then Retry', async ({ app, page }) => {
  const stall = () => undefined;
  const requests = await answerBanks(page, { ecb: stall, bnr: stall });
  await app.open(DOLLARS);
  await expect(app.id('skeleton')).toBeVisible();
  await expect.poll(() => requests).toHaveLength(2);
  await page.clock.fastForward(10_000);
  await expect(app.id('retry')).toBeVisible();
});

test('a restart within the hour asks neither bank again', async ({ app, page }) => {
  const requests = await convertOnline(app, page);
  await page.reload();
  await expectCachedResult(app);
  expect(requests.map((url) => url.split('/').at(-1)).sort()).toEqual([
    'eurofxref-daily.xml',
    'eurofxref-hist-90d.xml',
    'nbrfxrates.xml',
  ]);
});

test('with nothing from the ECB, the BNR serves the pair under its own name', async ({ app, page }) => {
  await answerBanks(page, { ecb: unreachable });
  await app.open(DOLLARS);
  await expect(app.result('converted')).toHaveText('$111.11');
  await expect(app.id('rate-date')).toHaveText('5 Jan 2027');
  await expect(app.id('credit')).toContainText('National Bank of Romania');
});

test('a rate turns amber after seven days', async ({ app, page }) => {
  await answerBanks(page, { ecb: { '2026-12-30': { USD: 1.1 } }, bnr: { '2026-12-31': { EUR: 5 } } });
  await app.open(DOLLARS);
  await expect(app.id('stale-badge')).toHaveCSS('background-color', 'rgb(255, 237, 213)');
  await app.visit('/converter?from=EUR&to=RON');
  await expect(app.id('rate-date')).toHaveText('31 Dec 2026');
  await expect(app.id('stale-badge')).toBeHidden();
});

test('the pegged mark converts with no feed at all', async ({ app }) => {
  await app.open('/converter?amount=500&from=EUR&to=BAM');
  await expect(app.result('converted')).toHaveText('BAM 977.92');
  await expect(app.result('source')).toHaveText('Fixed rate');
  await expect(app.id('hero')).toContainText('1.95583');
});
