import { coin, coinGeckoReply } from '../support/economyReplies';
import { expect, test } from './app';
import { answerBanks, answerCoinGecko, faultsOf } from './feeds';

const MINUTE = 60_000;

test('prices have their 24-hour change and their source, however small', async ({ app, page }) => {
  await answerCoinGecko(page);
  await app.open('/crypto');
  await expect(app.id('coin')).toHaveText([
    /Bitcoin.*€60,000\.00\+1\.20%/,
    /Ethereum.*€2,500\.00−2\.50%/,
    /Shiba.*€0\.00001234/,
  ]);
  await expect(app.id('credit')).toContainText('Powered by CoinGecko');
});

test('a holding’s profit is worked out in the currency it was bought in', async ({ app, page }) => {
  await answerBanks(page);
  await answerCoinGecko(page);
  await app.open('/crypto');
  await app.tap('option-portfolio');
  await expect(app.id('no-holdings')).toBeVisible();
  await app.tap('add-entry');
  await app.fill({ quantity: '0,5', buyPrice: '55000' });
  await app.tap('select-currency');
  await app.tap('currency-USD');
  await app.tap('save-entry');
  await expect(app.id('entry')).toContainText('$33,000.00+$5,500.00');
  await expect(app.result('profit')).toHaveText('+€5,000.00');
});

test('a coin that leaves the list keeps its last price, with its age', async ({ app, page }) => {
  const holdings = [{ id: '1', coinId: 'shiba', quantity: 1e6, buyPrice: 0.00001, buyCurrency: 'EUR' }];
  await answerCoinGecko(page);
  await app.open('/crypto', { holdings });
  await app.tap('option-portfolio');
  await expect(app.result('value')).toHaveText('€12.34');

  await answerCoinGecko(page, coinGeckoReply([coin('bitcoin', 61_000)]));
  await page.clock.fastForward(180 * MINUTE);
  await app.tap('refresh');
  await expect(app.id('entry')).toContainText('Last price: 2 hours ago');
  await expect(app.result('value')).toHaveText('€12.34');
});

test('without prices there is Retry, and no fault takes saved ones away', async ({ app, page }) => {
  await app.open('/crypto');
  await expect(app.id('feed-empty')).toContainText('No prices yet');
  const first = await answerCoinGecko(page);
  await app.tap('retry');
  await expect(app.id('toast')).toContainText('limits requests');
  expect(first).toEqual([]);
  await page.clock.fastForward(MINUTE);
  await app.tap('retry');
  await expect(app.id('coin')).toHaveCount(3);

  for (const fault of Object.values(faultsOf(coinGeckoReply([coin('bitcoin', 1)])))) {
    const requests = await answerCoinGecko(page, fault);
    await page.clock.fastForward(15 * MINUTE);
    await app.tap('refresh');
    await expect.poll(() => requests).toHaveLength(1);
    await expect(app.id('refresh')).toBeEnabled();
    await expect(app.id('cached-badge')).toBeVisible();
    await expect(app.id('coin').first()).toContainText('€60,000.00');
  }
});
