import { expect, test } from './app';

test('discount', async ({ app }) => {
  await app.open('/');
  await app.id('tool-quick-tools').first().click();
  await app.fill({ price: '49,99' });
  await app.tap('option-30');
  await expect(app.result('finalPrice')).toHaveText('€34.99');
  await expect(app.result('saving')).toHaveText('€15.00');
});

test('margin and markup follow from the price, and the price from either', async ({ app }) => {
  await app.open('/quick-tools?tool=margin&cost=80&marginPct=20');
  await expect(app.result('price')).toHaveText('€100.00');
  await expect(app.result('markupPct')).toHaveText('25.00%');
  await app.fill({ marginPct: '100' });
  await expect(app.error('marginPct')).toHaveText('A margin must be below 100%.');

  await app.tap('option-markupPct');
  await app.fill({ cost: '10', markupPct: '150' });
  await expect(app.result('price')).toHaveText('€25.00');
  await expect(app.result('marginPct')).toHaveText('60.00%');

  await app.tap('option-price');
  await app.fill({ price: '8' });
  await expect(app.result('profit')).toHaveText('−€2.00');
  await expect(app.result('marginPct')).toHaveText('−25.00%');
  await app.fill({ cost: '0' });
  await expect(app.result('marginPct')).toHaveText('100.00%');
  await expect(app.result('markupPct')).toHaveCount(0);
});

test('the shares of a bill add up to it', async ({ app }) => {
  await app.open('/quick-tools?tool=split&bill=30&people=7');
  await expect(app.result('shares')).toHaveText('4 × €4.29 + 3 × €4.28');
  await app.tap('option-5');
  await expect(app.result('total')).toHaveText('€31.50');
  await expect(app.result('share')).toHaveText('€4.50');
  await app.fill({ people: '0' });
  await expect(app.error('people')).toBeVisible();
});

test('unit prices compare across units of one kind', async ({ app }) => {
  await app.open('/quick-tools?tool=unitPrice');
  await expect(app.result('cheaper')).toHaveText('Offer B');
  await expect(app.result('unitPriceA')).toHaveText('€7.50 / kg');
  await expect(app.result('savingPct')).toHaveText('20.00%');

  await app.id('offer-A').getByTestId('option-ml').click();
  await expect(app.error('unitB')).toContainText('the same way');
  await app.id('offer-B').getByTestId('option-l').click();
  await app.fill({ priceB: '11.25', quantityB: '1.5' });
  await expect(app.result('unitPriceB')).toHaveText('€7.50 / litre');
  await expect(app.result('cheaper')).toHaveText('Same price');
});

test("a link's values stay with their tool, and each tool keeps what was typed", async ({ app }) => {
  await app.open('/quick-tools?tool=discount&price=40&discountPct=50');
  await app.fill({ price: '60' });
  await app.tap('option-margin');
  await expect(app.field('price')).toHaveValue('100');
  await app.tap('option-discount');
  await expect(app.result('finalPrice')).toHaveText('€30.00');
});
