import { expect, test } from './app';

test("early repayment opens on the loan's values and shows what the extra saves", async ({ app }) => {
  await app.open('/loan?principal=12000&annualRatePct=0&months=24');
  await app.tap('early-repayment');
  await app.fill({ extraMonthly: '500' });
  await expect(app.result('monthsSaved')).toHaveText('12');
  await expect(app.result('interestSaved')).toHaveText('€0.00');

  await app.fill({ principal: '200000', annualRatePct: '4', months: '300', extraMonthly: '200' });
  await expect(app.result('monthsSaved')).toHaveText('72');
  await expect(app.result('interestSaved')).toHaveText('€31,067.45');
  await expect(app.id('legend')).toContainText(['19 years', '25 years']);
});

test('no extra saves nothing', async ({ app }) => {
  await app.open('/early-repayment?principal=200000&annualRatePct=4&months=300&extraMonthly=0');
  await expect(app.result('monthsSaved')).toHaveText('0');
  await expect(app.result('interestSaved')).toHaveText('€0.00');
});
