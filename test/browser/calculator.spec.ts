import { expect, NOW, test } from './app';

test('an invalid field has a message, and there is no result to save', async ({ app }) => {
  await app.open('/loan?principal=-5&annualRatePct=101&months=720');
  await expect(app.error('principal')).toHaveText('Enter 0 or more.');
  await expect(app.error('annualRatePct')).toHaveText('Enter a value from 0% to 100%.');
  await expect(app.error('months')).toHaveText('Enter a term from 1 to 600 months.');
  await expect(app.id('prompt')).toHaveText('Check the 3 marked fields');
  await expect(app.id(/^result-/)).toHaveCount(0);
  await expect(app.id('save-scenario')).toBeDisabled();
});

test('an empty field has no result, and a message only once it is left', async ({ app }) => {
  await app.open('/loan');
  await app.fill({ principal: '' });
  await expect(app.id('prompt')).toBeVisible();
  await expect(app.error('principal')).toHaveCount(0);
  await app.field('principal').blur();
  await expect(app.error('principal')).toHaveText('Enter a number.');
});

test('an ambiguous number offers both readings', async ({ app }) => {
  await app.open('/loan');
  await app.fill({ principal: '100.000' });
  await expect(app.id(/^reading-/)).toHaveText(['100000', '100.00']);
  await app.tap('reading-0');
  await expect(app.result('payment')).toHaveText('€527.84');
});

test('an error in a folded field opens its fold', async ({ app }) => {
  await app.open('/loan?upfrontFees=abc');
  await expect(app.error('upfrontFees')).toBeVisible();
});

test('switching the unit of a term keeps its value', async ({ app }) => {
  await app.open('/loan?principal=7000&annualRatePct=0&months=7');
  await app.tap('unit-months');
  await expect(app.field('months')).toHaveValue('0.58');
  await expect(app.result('payment')).toHaveText('€1,000.00');
  await app.fill({ months: '2,5' });
  await app.tap('unit-months');
  await expect(app.field('months')).toHaveValue('30');
});

test('the last input is kept across a restart, and a link leaves it alone', async ({ app, page }) => {
  await app.open('/loan');
  await app.fill({ principal: '15,38' });
  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).toContain('15.38');
  await app.visit('/loan?principal=999');
  await expect(app.field('principal')).toHaveValue('999');
  await app.visit('/loan');
  await expect(app.field('principal')).toHaveValue('15.38');
});

test('Copy gives the inputs and results in words', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/loan', { settings: { language: 'de' } });
  await app.tap('copy');
  await expect(app.id('toast')).toHaveText('Kopiert');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain('Laufzeit: 25 Jahre');
  expect(text).toMatch(/Monatsrate: 1\.055,67\s€/);
});

test('the details catch up with a run of keystrokes, and never outlast an error', async ({ app, page }) => {
  await app.open('/pension?salaryGrowthPct=0');
  await app.field('salary').focus();
  await page.clock.pauseAt(Date.parse(NOW) + 3_600_000);
  await app.fill({ salary: '4' });
  await app.field('salary').pressSequentially('321');
  await page.clock.runFor(300);
  await expect(app.result('finalSalary')).toHaveText('€4,321.00');

  await app.field('salary').pressSequentially('0x');
  await page.clock.runFor(50);
  await expect(app.result('finalSalary')).toBeHidden();
});
