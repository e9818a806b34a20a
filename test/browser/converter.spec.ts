import { hasSamples, readSample } from '../support/feedSamples';
import { expect, test } from './app';
import { answerBanks } from './feeds';

test.beforeEach(({ page }) => answerBanks(page));

async function pick(app, side, currency) {
  await app.tap(`select-${side}`);
  await app.id('currency-search').fill(currency);
  await app.tap(`currency-${currency}`);
}

test('opens on an example, with the rate both ways, its day and its source', async ({ app }) => {
  await app.open('/');
  await app.tap('tool-converter');
  await expect(app.result('converted')).toHaveText('$110.00');
  await expect(app.result('rate')).toHaveText('1.1000 USD');
  await expect(app.result('inverse')).toHaveText('0.9091 EUR');
  await expect(app.id('rate-date')).toHaveText('6 Jan 2027');
  await expect(app.id('credit')).toContainText('Source: European Central Bank');
  await expect(app.id('cached-badge')).toBeHidden();
  await expect(app.id('disclaimer')).toBeVisible();

  await app.fill({ amount: '1250,5' });
  await expect(app.result('converted')).toHaveText('$1,375.55');
  await app.fill({ amount: '-5' });
  await expect(app.error('amount')).toBeVisible();
  await expect(app.result('converted')).toBeHidden();
});

test('swaps, takes the source from the pair, and reopens on the last pair', async ({ app, page }) => {
  await app.open('/converter');
  await app.tap('swap');
  await expect(app.result('converted')).toHaveText('€90.91');
  await expect(app.id('hero')).toContainText('Calculated');

  await pick(app, 'to', 'RON');
  await expect(app.result('converted')).toHaveText('RON 450.00');
  await expect(app.id('rate-date')).toHaveText('5 Jan 2027');
  await expect(app.id('credit')).toContainText('Source: National Bank of Romania');

  await expect.poll(() => page.evaluate(() => localStorage.getItem('florin.cache.inputs'))).toContain('RON');
  await page.reload();
  await expect(app.result('converted')).toHaveText('RON 450.00');

  await pick(app, 'from', 'RON');
  await expect(app.result('converted')).toHaveText('$22.22');
});

test("starts on the country's pair, and on another country's from its link", async ({ app, page }) => {
  await app.open('/converter', { settings: { countryCode: 'RO', currency: 'RON' } });
  await expect(app.result('converted')).toHaveText('RON 500.00');
  await expect(app.id('hero')).toContainText('BNR reference rate of');
  await app.tap('swap');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('florin.cache.inputs'))).toContain('RON');

  await app.visit('/converter?country=GB');
  await expect(app.result('converted')).toHaveText('£85.00');
  expect((await app.stored()).settings.countryCode).toBe('RO');
});

test('the chart gives the high and the low, and a day under the finger', async ({ app }) => {
  await app.open('/converter');
  await expect(app.result('low')).toHaveText('1.0800');
  await expect(app.result('average')).toHaveText('1.1100');
  await expect(app.result('high')).toHaveText('1.1500');
  await expect(app.result('changePct')).toHaveText('+1.85%');
  await app.tap('chart');
  await expect(app.id('legend')).toContainText(/1\.1500.*22 Dec/);
});

for (const [to, reason] of [
  ['ALL', /^Neither the European Central Bank nor/],
  ['JPY', /latest list has no rate/],
]) {
  test(`says why there is no rate for ${to}, with no chart or Retry`, async ({ app }) => {
    await app.open(`/converter?from=EUR&to=${to}`);
    await expect(app.id('prompt')).toHaveText(reason);
    await expect(app.id(/^(result-converted|chart|retry)$/)).toHaveCount(0);
    await expect(app.id('new-alert')).toBeEnabled({ enabled: to === 'JPY' });
  });
}

test('the dinar is marked as approximate', async ({ app }) => {
  await app.open('/converter?amount=100&from=EUR&to=RSD');
  await expect(app.result('converted')).toHaveText('RSD 11,764.71');
  await expect(app.id('hero')).toContainText('Approximate');
});

test("shows the right figures from the banks' real files", async ({ app, page }) => {
  test.skip(!hasSamples, 'The real replies are not part of the repository');
  await answerBanks(page, {
    ecb: readSample('ecb-daily-2026-05-28.xml'),
    bnr: readSample('bnr-daily-2026-05-28.xml'),
  });
  for (const [from, to, rate, converted] of [
    ['EUR', 'USD', '1.1617', '$11,617.00'],
    ['GBP', 'USD', '1.3404', '$13,404.49'],
    ['EUR', 'RON', '5.2484', 'RON 52,484.00'],
    ['HUF', 'RON', '0.01477', 'RON 147.71'],
    ['EUR', 'RSD', '117.4139', 'RSD 1,174,138.70'],
    ['BAM', 'RON', '2.6835', 'RON 26,834.64'],
  ]) {
    await app.open(`/converter?amount=10000&from=${from}&to=${to}`);
    await expect(app.result('rate')).toHaveText(`${rate} ${to}`);
    await expect(app.result('converted')).toHaveText(converted);
    await expect(app.id('rate-date')).toHaveText('28 May 2026');
  }
});
