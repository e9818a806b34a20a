import { expect, test } from './app';

test('acceptance 1: loan payment', async ({ app }) => {
  await app.open('/');
  await app.tap('tool-loan');
  await app.fill({ principal: '150000', annualRatePct: '3', months: '10' });
  await expect(app.result('payment')).toHaveText('€1,448.41');
  await app.fill({ principal: '200,000', annualRatePct: '4', months: '25' });
  await app.tap('option-annuity');
  await expect(app.result('payment')).toHaveText('€1,055.67');
  await expect(app.result('totalInterest')).toHaveText('€116,703.00');
  await expect(app.result('totalCost')).toHaveText('€316,703.00');
  await expect(app.id('disclaimer')).toBeVisible();
});

test('acceptance 2: zero-rate loan', async ({ app }) => {
  await app.open('/loan');
  await app.tap('unit-months');
  await app.fill({ principal: '12,000', annualRatePct: '0', months: '12' });
  await expect(app.result('payment')).toHaveText('€1,000.00');
  await expect(app.result('totalInterest')).toHaveText('€0.00');
});

test('equal principal shows the first and the last payment', async ({ app }) => {
  await app.open('/loan');
  await app.tap('option-equalPrincipal');
  await expect(app.result('payment')).toHaveText('€1,333.34');
  await expect(app.result('lastPayment')).toHaveText('€667.89');
  await expect(app.result('totalInterest')).toHaveText('€100,332.84');
});

test("fees give the APR of the European Commission's first example", async ({ app }) => {
  await app.open('/loan?principal=200000&annualRatePct=6&months=240');
  await app.tap('fees');
  await app.fill({ upfrontFees: '4000' });
  await expect(app.result('payment')).toHaveText('€1,432.86');
  await expect(app.result('aprPct')).toHaveText('6.43%');
});

test('a 600-month schedule opens year by year and ends at zero', async ({ app }) => {
  await app.open('/loan?principal=200000&annualRatePct=4&months=600');
  await app.tap('schedule');
  await expect(app.id('month-1')).toContainText('666.67');
  await app.tap('year-50');
  await expect(app.id('month-600')).toHaveAccessibleName(/Balance 0\.00$/);
  await expect(app.id(/^month-/)).toHaveCount(12);
  await expect(app.id('title')).toHaveText('€771.41');
});

test('a payment that covers only the interest comes with a warning', async ({ app }) => {
  await app.open('/loan?principal=1000&annualRatePct=30&months=600');
  await expect(app.result('payment')).toHaveText('€25.00');
  await expect(app.id('schedule')).toContainText('€1,025.00');
  await expect(app.id('interest-only')).toBeVisible();
});
