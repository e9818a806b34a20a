import { expect, test } from './app';

const rows = (app) => app.id(/^country-[A-Z]{2}$/);

test('the list sorts by each column, both ways', async ({ app }) => {
  await app.open('/countries');
  await expect(rows(app).first()).toHaveAccessibleName('Albania, ALL, VAT 20%, Interest tax 15%');
  for (const [column, lowest, highest] of [
    ['vatStandard', 'Switzerland', 'Hungary'],
    ['interestTax', 'Bosnia and Herzegovina', 'Denmark'],
    ['currency', 'Albania', 'Ukraine'],
    ['name', 'Albania', 'United Kingdom'],
  ]) {
    await app.tap(`option-${column}`);
    await expect(rows(app).first()).toContainText(lowest);
    await app.tap(`option-${column}`);
    await expect(rows(app).first()).toContainText(highest);
  }
});

test('a search leads to a profile, and the way back keeps it', async ({ app }) => {
  await app.open('/countries');
  await app.id('country-search').fill('Allemagne');
  await rows(app).click();
  await expect(app.id('hero')).toContainText('Your country · EU member');
  await expect(app.id(/^result-/)).toHaveText(['Euro', 'ECB', '19%', '7%', '26.375%', '€1,000.00']);
  await expect(app.id('card-interestTax')).toContainText('Withheld at source');
  await expect(app.id('interest-note')).toContainText('church tax');
  await expect(app.id('open-salary')).toContainText('2026 rules');
  await expect(app.id('use-country')).toHaveCount(0);
  await app.tap('all-countries');
  await expect(app.id('country-search')).toHaveValue('Allemagne');
});

test('a profile says what is missing, estimated or old', async ({ app }) => {
  await app.open('/countries/DK');
  await expect(app.result('vatReduced')).toHaveText('None');
  await expect(app.id('card-interestTax')).toContainText(/an estimate.*older sources/);
  await expect(app.id('open-salary')).toContainText('Not supported');
  await app.visit('/countries/AL');
  await expect(app.result('rateSource')).toHaveText('No ECB or BNR rate');
  await app.visit('/countries/BA');
  await expect(app.result('rateSource')).toHaveText('Pegged to the euro');
});

test('an enacted change is announced, then applies on its day', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date('2027-04-05T23:30:00+02:00'));
  await app.open('/countries/GB');
  await expect(app.result('interestTax')).toHaveText('20%');
  await expect(app.id('upcoming')).toHaveText('Tax on interest from 6 Apr 2027: 22%');

  await page.clock.setSystemTime(new Date('2027-04-06T00:30:00+02:00'));
  await page.reload();
  await expect(app.result('interestTax')).toHaveText('22%');
  await expect(app.id('upcoming')).toHaveCount(0);
});

test('a source has its date, and opens in the browser', async ({ app, context }) => {
  await app.open('/countries/FI');
  const source = app.id('card-interestTax').getByRole('link');
  await expect(source).toContainText('22 Jan 2025');
  const request = context.waitForEvent('request', (sent) => sent.isNavigationRequest());
  await source.click();
  expect((await request).url()).toBe('https://taxsummaries.pwc.com/finland/individual/income-determination');
});

test('a tool opens with the country’s figures and leaves the settings alone', async ({ app }) => {
  await app.open('/vat');
  await app.tap('option-7');
  await app.tap('open-profile');
  await app.tap('all-countries');
  await app.id('country-search').fill('hungary');
  await rows(app).click();
  await app.tap('open-vat');
  await expect(app.result('gross')).toHaveText('HUF 127.00');
  expect((await app.stored()).settings).toMatchObject({ countryCode: 'DE', currency: 'EUR' });
});

for (const [before, after] of [
  ['EUR', 'PLN'],
  ['CHF', 'CHF'],
]) {
  test(`"Use this country" moves from Germany to Poland, and from ${before} to ${after}`, async ({ app }) => {
    await app.open('/countries/PL', { settings: { language: 'es', currency: before } });
    await app.tap('use-country');
    await expect(app.id('hero')).toContainText('Su país');
    expect((await app.stored()).settings).toMatchObject({
      language: 'es',
      countryCode: 'PL',
      currency: after,
    });
  });
}

test('a code in lower case is read, and an unknown one leads to the list', async ({ app }) => {
  await app.open('/countries/ro');
  await expect(app.result('rateSource')).toHaveText('BNR');
  await app.visit('/countries/XX');
  await expect(app.id('unknown-country')).toBeVisible();
  await app.tap('all-countries');
  await expect(app.id('country-AL')).toBeVisible();
});
