import { expect, test } from './app';

const chosen = (page) => page.getByRole('radio', { checked: true });

test('three choices lead to Home, and a restart stays there', async ({ app, page }) => {
  await app.visit('/');
  await expect(page).toHaveURL(/\/welcome$/);
  await app.tap('language-ro');
  await expect(app.id('title')).toHaveText('Bun venit în Florin');
  await app.tap('continue');

  await app.id('country-search').fill('deutschland');
  await expect(page.getByRole('radio')).toHaveText([/Germania.*Deutschland · EUR/]);
  await app.tap('country-DE');
  await app.tap('continue');

  await expect(chosen(page)).toContainText('Euro');
  await app.id('currency-search').fill('elvetia');
  await app.tap('currency-CHF');
  await expect(app.id('choices')).toContainText('Română · Germania · CHF');
  await app.tap('continue');

  await expect(app.id('tool-loan')).toBeVisible();
  await page.reload();
  await expect(app.id('tool-loan')).toBeVisible();
  expect((await app.stored()).settings).toMatchObject({ language: 'ro', countryCode: 'DE', currency: 'CHF' });
});

for (const [locale, language, countryCode, currency] of [
  ['fr-CH', 'fr', 'CH', 'CHF'],
  ['pl-PL', 'en', 'PL', 'PLN'],
  ['es-MX', 'es', 'ES', 'EUR'],
]) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test(`First run suggests ${language}, ${countryCode} and ${currency}`, async ({ app, page }) => {
      await app.visit('/welcome');
      await expect(app.id(`language-${language}`)).toBeChecked();
      await app.tap('continue');
      await expect(page.getByRole('radio').first()).toHaveAttribute('data-testid', `country-${countryCode}`);
      await app.tap('continue');
      await expect(page.getByRole('radio').first()).toHaveAttribute('data-testid', `currency-${currency}`);
      await app.tap('continue');
      await expect(app.id('tool-loan')).toBeVisible();
      expect((await app.stored()).settings).toMatchObject({ language, countryCode, currency });
    });
  });
}

test('going back keeps each choice, and a currency chosen apart outlasts a new country', async ({ app }) => {
  await app.visit('/welcome');
  for (const id of ['continue', 'country-AT', 'continue', 'currency-USD', 'back', 'back']) await app.tap(id);
  await app.tap('language-it');
  await app.tap('continue');
  await expect(app.id('country-AT')).toBeChecked();
  await app.tap('country-AL');
  await app.tap('continue');
  await expect(app.id('choices')).toContainText('Italiano · Albania · USD');
});

test('a search that finds nothing says so, and can be cleared', async ({ app, page }) => {
  await app.visit('/welcome');
  await app.tap('continue');
  await app.id('country-search').pressSequentially('atlantis');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await page.getByLabel('Clear the search').click();
  await expect(chosen(page)).toContainText('United Kingdom');
});
