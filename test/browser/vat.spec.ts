import { expect, test } from './app';

async function visitCountry(app, code) {
  await app.tap('country-chip');
  await app.id('country-search').fill(code);
  await app.tap(`country-${code}`);
}

test('acceptance 3: in Romania, 19% out of 119 leaves 100.00 and 19.00', async ({ app }) => {
  await app.open('/', { settings: { countryCode: 'RO', currency: 'RON' } });
  await app.tap('tool-vat');
  await expect(app.field('ratePct')).toHaveValue('21');
  await app.tap('option-extract');
  await app.fill({ amount: 119, ratePct: 19 });
  await expect(app.result('net')).toHaveText('RON 100.00');
  await expect(app.result('vat')).toHaveText('RON 19.00');
  await expect(app.result('gross')).toHaveText('RON 119.00');
});

test('a link fills the form, and half a cent rounds up', async ({ app }) => {
  await app.open('/vat?amount=2.5&mode=add&ratePct=19');
  await expect(app.id(/^result-/)).toHaveText(['€2.98', '€0.48', '€2.50']);
  await app.visit('/vat?amount=9.99&mode=extract&ratePct=20');
  await expect(app.id(/^result-/)).toHaveText(['€8.33', '€1.66', '€9.99']);
});

test('the chips are the country’s rates, and follow the typed one', async ({ app }) => {
  await app.open('/vat', { settings: { countryCode: 'FR' } });
  await expect(app.id(/^option-\d/)).toHaveText([
    '20% standard',
    '10% reduced',
    '5.5% reduced',
    '2.1% reduced',
  ]);
  await app.tap('option-5.5');
  await expect(app.result('gross')).toHaveText('€105.50');
  await app.fill({ ratePct: '2,1' });
  await expect(app.id('option-2.1')).toBeChecked();
  await app.fill({ ratePct: 101 });
  await expect(app.error('ratePct')).toBeVisible();
  await expect(app.id(/^result-/)).toHaveCount(0);
});

test('the country chip brings that country’s rates and currency, and leaves the settings', async ({
  app,
}) => {
  await app.open('/vat');
  await app.fill({ amount: 200 });
  await app.tap('option-7');
  await visitCountry(app, 'CH');
  await expect(app.field('ratePct')).toHaveValue('8.1');
  await expect(app.result('gross')).toHaveText('CHF 216.20');
  expect((await app.stored()).settings).toMatchObject({ countryCode: 'DE', currency: 'EUR' });
});

test('a rate of the user’s own stays until the standard one is chosen again', async ({ app }) => {
  await app.open('/vat');
  await app.fill({ ratePct: 16 });
  await visitCountry(app, 'PT');
  await expect(app.id('option-23')).toBeVisible();
  await expect(app.field('ratePct')).toHaveValue('16');
  await app.tap('option-23');
  await visitCountry(app, 'IT');
  await expect(app.field('ratePct')).toHaveValue('22');
});
