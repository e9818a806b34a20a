import { expect, test } from './app';
import { answerBanks } from './feeds';

const ROMANIA = { settings: { countryCode: 'RO', currency: 'RON' } };

/** Published offers give the down payment and the residual as amounts. */
async function switchToAmounts(app) {
  await app.tap('unit-downPayment');
  await app.tap('unit-residual');
}

async function expectResults(app, texts) {
  for (const [name, text] of Object.entries(texts)) await expect(app.result(name)).toHaveText(text);
}

test('at first sight there are five fields, and the whole cost', async ({ app }) => {
  await app.open('/');
  await app.tap('tool-leasing');
  await expect(app.id(/^field-/)).toHaveCount(5);
  await expectResults(app, {
    payment: '€451.42',
    aprPct: '6.17%',
    costOfCredit: '€4,001.12',
    totalIfReturned: '€23,251.12',
    totalIfBought: '€39,001.12',
    trueMonthlyCost: '€645.86',
    leasingFactor: '1.29',
  });
  await expect(app.id('cost-breakdown').getByRole('img')).toHaveAccessibleName(/Interest €4,001\.12/);
  await app.tap('schedule');
  await app.tap('year-3');
  await expect(app.id('month-36')).toHaveAccessibleName(/Payment 451\.42.*Balance 15,750\.00/);
});

test('switching a unit keeps the value', async ({ app }) => {
  await app.open('/leasing?price=13995&downPayment=3000&residual=4296.59&annualRatePct=6.72&months=48');
  await app.tap('unit-residual');
  await expect(app.field('residual')).toHaveValue('30.7009');
  await expectResults(app, { payment: '€183.59', residual: '€4,296.59' });
  await app.tap('unit-residual');
  await expect(app.field('residual')).toHaveValue('4296.59');
});

test('a British PCP (paulrigbygroup.co.uk)', async ({ app }) => {
  await app.open('/leasing', { settings: { countryCode: 'GB', currency: 'GBP' } });
  await switchToAmounts(app);
  await app.fill({
    price: '13,995',
    downPayment: '3,000',
    residual: '4,296.59',
    annualRatePct: '12.9',
    months: '48',
  });
  await app.tap('terms');
  await app.tap('option-GB');
  await expectResults(app, { payment: '£221.40', aprPct: '12.90%', totalIfBought: '£17,923.79' });
  await expect(app.id('terms')).toContainText('Effective rate · In arrears · Residual a month later');
});

test('a Spanish offer with an opening fee, in Spanish (cupra.com)', async ({ app }) => {
  await app.open('/leasing', { settings: { language: 'es', countryCode: 'ES' } });
  await switchToAmounts(app);
  await app.fill({
    price: '34.541,71',
    downPayment: '7.693,71',
    residual: '23.290,19',
    annualRatePct: '6,95',
    months: '48',
  });
  await app.tap('terms');
  await app.tap('option-ES');
  await app.fill({ upfrontFees: '939,68' });
  await expectResults(app, { payment: '220,00 €', aprPct: '8,34 %', totalIfBought: '42.483,58 €' });
});

test('an Irish hire purchase, advertised at 7.4% APR (autoboland.ie)', async ({ app }) => {
  await app.open('/leasing', { settings: { countryCode: 'IE' } });
  await app.fill({ price: '23,900', downPayment: '25', residual: '0', annualRatePct: '6.9', months: '60' });
  await app.tap('terms');
  await app.tap('option-IE');
  await app.fill({ upfrontFees: '75', purchaseFee: '75' });
  await expectResults(app, { payment: '€354.09', totalIfBought: '€27,370.40' });
  expect(parseFloat(await app.result('aprPct').innerText())).toBeCloseTo(7.4, 1);
});

test('an Italian offer with a financed fee, in the words of its market (notizieauto.it)', async ({
  app,
  page,
}) => {
  await app.open('/leasing');
  await switchToAmounts(app);
  await app.fill({ price: '17900', downPayment: '4760', residual: '10150', annualRatePct: '4.99' });
  await app.tap('terms');
  await app.tap('option-IT');
  await app.fill({ financedFees: '399', upfrontFees: '34.84', monthlyFees: '4.50' });
  await expectResults(app, { payment: '€144.85', paymentWithFees: '€149.35' });
  await expect(page.getByText('Maxirata')).toBeVisible();
});

test("the user's market comes first, and an assumed preset is only a starting point", async ({
  app,
  page,
}) => {
  await app.open('/leasing');
  await app.tap('terms');
  const first = page.getByRole('radiogroup', { name: 'Usual terms by market' }).getByRole('radio').first();
  await expect(first).toHaveText('Germany');
  await first.click();
  await expect(app.id('market-note')).toContainText('A starting point');
  await expect(app.id('option-advance')).toBeChecked();
});

test('checking an offer names the terms behind its printed rate, and applies them', async ({ app }) => {
  await app.open('/leasing');
  await app.tap('option-check');
  await switchToAmounts(app);
  await app.fill({
    price: '13995',
    downPayment: '3000',
    residual: '4296.59',
    months: '48',
    payment: '221.40',
  });
  await expectResults(app, { aprPct: '13.01%', annualRatePct: '12.30%' });
  await app.fill({ printedRatePct: '6.72' });
  await expect(app.id('finding')).toContainText('The offer asks €37.81 more');
  await app.fill({ printedRatePct: '12.9' });
  await expect(app.id('apply-terms')).toContainText('Effective rate · Residual a month later');
  await app.tap('apply-terms');
  await expect(app.id('finding')).toContainText('The offer adds up');
  await expect(app.result('aprPct')).toHaveText('12.90%');
});

test('a hidden discount and a payment that no rate fits are said plainly', async ({ app }) => {
  await app.open('/leasing?price=42000&downPayment=0&residual=24000&payment=399&months=36');
  await expect(app.id('hidden-discount')).toContainText('€3,636.00 less than the price');
  await app.fill({ payment: '39900' });
  await expect(app.error('payment')).toContainText('No rate');
  await expect(app.result('aprPct')).toHaveCount(0);
});

test('a budget gives the highest price, which a change of unit keeps', async ({ app }) => {
  await app.open('/leasing');
  await app.fill({ price: '' });
  await app.tap('option-afford');
  await app.fill({ budget: '400' });
  await expectResults(app, { price: '€31,013.71', downPayment: '€6,202.74' });
  await app.tap('unit-downPayment');
  await expect(app.field('downPayment')).toHaveValue('6202.74');
  await expect(app.result('price')).toHaveText('€31,013.71');
});

test('bad input names its cause and shows no payment', async ({ app }) => {
  await app.open('/leasing');
  for (const [name, bad, message] of [
    ['downPayment', '100', 'must be less than the price'],
    ['residual', '100', 'leaves nothing to pay'],
    ['months', '601', 'from 1 to 600 months'],
    ['annualRatePct', '101', '100%'],
  ]) {
    const good = await app.field(name).inputValue();
    await app.fill({ [name]: bad });
    await expect(app.error(name)).toContainText(message);
    await expect(app.result('payment')).toHaveCount(0);
    await app.fill({ [name]: good });
  }
  await app.fill({ price: '30000', residual: '40', annualRatePct: '0' });
  await expectResults(app, { payment: '€333.33', aprPct: '0.00%' });
});

test('a Romanian business lease in euros shows VAT, and the payment in lei', async ({ app, page }) => {
  await answerBanks(page);
  await app.open('/leasing', ROMANIA);
  await app.tap('vat-and-currency');
  await app.tap('option-excluded');
  await app.tap('select-currency');
  await app.id('currency-search').fill('EUR');
  await app.tap('currency-EUR');
  await expect(app.field('vatPct')).toHaveValue('21');
  await expectResults(app, { payment: '€451.42', paymentWithVat: '€546.22' });
  await expect(app.id('converted-payment')).toHaveText(/2,257\.10 a month.*2,731\.10 with VAT.*5 Jan 2027/);
});

test('an edited VAT rate can follow the country again', async ({ app }) => {
  await app.open('/leasing?vatPct=7');
  await app.tap('vat-and-currency');
  await app.tap('reset-vatPct');
  await expect(app.field('vatPct')).toHaveValue('19');
});

test('without rates a foreign contract still works', async ({ app }) => {
  await app.open('/leasing?currency=EUR', ROMANIA);
  await expect(app.id('converted-payment')).toContainText('No rates yet');
  await expect(app.result('payment')).toHaveText('€451.42');
});

test('a lease stands beside a bank loan for the same car', async ({ app }) => {
  await app.open('/leasing');
  await app.tap('bank-loan');
  await app.fill({ loanRatePct: '0' });
  await expect(app.id('loan-verdict')).toHaveText('Owning the car costs €4,001.12 less with the loan.');
  await app.fill({ loanRatePct: '12' });
  await expect(app.id('loan-verdict')).toContainText('less with the lease');
  await app.tap('open-loan');
  await expect(app.field('principal')).toHaveValue('28000');
  await expect(app.result('payment')).toHaveText('€930.00');
});

test("Copy gives the terms and results in the user's language", async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/leasing?payment=459&upfrontFees=490', { settings: { language: 'de' } });
  await app.tap('copy');
  await expect(app.id('toast')).toBeVisible();
  const lines = (await page.evaluate(() => navigator.clipboard.readText()))
    .replaceAll('\u00a0', ' ')
    .split('\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'Rate laut Angebot: 459,00 €',
      'Vertragskonditionen: Sollzins · Nachschüssig · Restwert am Ende',
      'Einmalige Gebühren: 490,00 €',
      'Effektiver Jahreszins: 7,46 %',
      'Gesamt bei Kauf: 39.764,00 €',
    ]),
  );
});
