import { WORLD_BANK_ERROR } from '../support/economyReplies';
import { expect, test } from './app';
import { answerWorldBank, faultsOf } from './feeds';

test('Economy opens on the user’s country, and compares up to three', async ({ app, page }) => {
  await answerWorldBank(page);
  await app.open('/economy', { settings: { countryCode: 'IT' } });
  await expect(app.result('country')).toHaveText('Italy');
  await expect(app.result('value')).toHaveText('7.0%');
  await expect(app.result('year')).toHaveText('2022');

  for (const code of ['AL', 'AT']) {
    await app.tap('add-country');
    await app.tap(`country-${code}`);
  }
  await expect(app.id('legend')).toHaveText([/Italy/, /Albania/, /Austria/]);
  await expect(app.id('add-country')).toBeHidden();
  await app.tap('compared-AL');
  await expect(app.id('legend')).toHaveText([/Italy/, /Austria/]);
});

test('each indicator has its unit, and debt is named for what it measures', async ({ app, page }) => {
  await answerWorldBank(page);
  await app.open('/economy');
  await app.tap('option-GDP');
  await expect(app.result('value')).toHaveText('$4.25tn');
  await app.tap('option-DEBT');
  await expect(app.result('value')).toHaveText('63.0%');
  await expect(app.id('hero')).toContainText('General government debt');
  await expect(app.id('credit')).toContainText('Quarterly Public Sector Debt');

  await app.visit('/economy?country=RS&indicator=DEBT');
  await expect(app.id('unpublished')).toBeVisible();
  await expect(app.id('retry')).toBeHidden();
});

test('without figures there is Retry, and no fault takes saved ones away', async ({ app, page }) => {
  await app.open('/economy');
  await expect(app.id('feed-empty')).toContainText('No figures yet');
  await answerWorldBank(page);
  await app.tap('retry');
  await expect(app.result('value')).toHaveText('7.0%');
  await expect(app.id('cached-badge')).toBeHidden();

  for (const fault of [
    WORLD_BANK_ERROR,
    ...Object.values(faultsOf('[{"pages":1},[{"date":"2023","value":99}]]')),
  ]) {
    const requests = await answerWorldBank(page, fault);
    await app.tap('refresh');
    await expect.poll(() => requests).toHaveLength(1);
    await expect(app.id('refresh')).toBeEnabled();
    await expect(app.id('cached-badge')).toBeVisible();
    await expect(app.result('value')).toHaveText('7.0%');
  }
});

test('Inflation counts the years after the first, both ways, and names a missing one', async ({
  app,
  page,
}) => {
  await answerWorldBank(page);
  await app.open('/inflation');
  await app.fill({ amount: 100, startYear: 2020, endYear: 2022 });
  await expect(app.result('equivalentValue')).toHaveText('€110.21');
  await expect(app.result('cumulativePct')).toHaveText('10.21%');

  await app.fill({ startYear: 2022, endYear: 2020 });
  await expect(app.result('equivalentValue')).toHaveText('€90.74');

  await app.fill({ startYear: 2018 });
  await expect(app.id('prompt')).toHaveText('There is no inflation figure for 2019');
  await expect(app.result('equivalentValue')).toBeHidden();
});

test('Inflation works offline on the series that Economy saved', async ({ app, page }) => {
  await answerWorldBank(page);
  await app.open('/economy');
  await expect(app.result('value')).toBeVisible();
  await page.unrouteAll();
  await page.clock.setSystemTime(new Date('2027-02-07T10:00:00+01:00'));
  await app.visit('/inflation?amount=100&startYear=2020&endYear=2022');
  await expect(app.result('equivalentValue')).toHaveText('€110.21');
  await expect(app.id('cached-badge')).toBeVisible();
  await expect(app.id('credit')).toContainText('1 month ago');
});
