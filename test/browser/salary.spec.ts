import { expect, test } from './app';
import { answerBanks } from './feeds';

const amountIn = (text) => Number(text.replace('−', '-').replace(/[^\d.-]/g, ''));

test('acceptance 12: salary support', async ({ app }) => {
  await app.open('/', { settings: { countryCode: 'NO', currency: 'NOK' } });
  await app.tap('tool-salary');
  await expect(app.id('unsupported')).toContainText('Not supported: Norway');
  await expect(app.id('hero')).toBeHidden();
  await expect(app.id(/^option-/)).toHaveCount(6);

  await app.tap('option-GB');
  await expect(app.result('netAnnual')).toContainText('£');
  expect((await app.stored()).settings).toMatchObject({ countryCode: 'NO', currency: 'NOK' });
});

// Each figure is a case of test/reference/salary-<country>.json.
for (const [countryCode, grossAnnual, taps, typed, net] of [
  ['DE', 60_000, ['select-taxClass', 'option-3'], {}, '€42,128.00'],
  ['ES', 32_000, [], { children: 2 }, '€24,918.44'],
  ['FR', 42_000, ['switch-cadre'], {}, '€30,357.62'],
  ['GB', 50_300, ['switch-scotland'], {}, '£38,179.13'],
  ['IT', 33_100, ['select-region', 'option-trento'], {}, '€25,124.98'],
  ['RO', 48_600, ['select-period', 'option-janJun'], {}, 'RON 30,888.00'],
]) {
  test(`${countryCode}: another situation gives the reference net`, async ({ app }) => {
    await app.open('/salary', { settings: { countryCode } });
    await app.fill({ grossAnnual });
    await expect(app.result('netAnnual')).not.toHaveText(net);
    await app.tap('situation');
    for (const id of taps) await app.tap(id);
    await app.fill(typed);
    await expect(app.result('netAnnual')).toHaveText(net);
    await expect(app.result('net')).toHaveText(net);
    await expect(app.id('tax-year')).toContainText('2026');
  });
}

test('a German payslip has its local names, and its lines add up by year and by month', async ({ app }) => {
  await app.open('/salary?grossAnnual=96000&churchTaxPercent=9');
  await expect(app.id('payslip')).toContainText(/Lohnsteuer.*Kirchensteuer/);
  const lines = 'gross health care pension unemployment incomeTax solidaritySurcharge churchTax'.split(' ');
  for (const [period, gross] of Object.entries({ year: '€96,000.00', month: '€8,000.00' })) {
    await app.tap(`option-${period}`);
    await expect(app.result('gross')).toHaveText(gross);
    let sum = 0;
    for (const line of lines) sum += amountIn(await app.result(line).innerText());
    expect(sum).toBeCloseTo(amountIn(await app.result('net').innerText()), 4);
  }
});

test('net to gross finds a gross that reaches the net', async ({ app }) => {
  await app.open('/salary');
  await app.tap('option-net');
  await app.tap('option-monthly');
  await app.fill({ netMonthly: '3000' });
  await expect(app.result('netMonthly')).toHaveText(/^€3,000\.\d\d$/);
  const gross = amountIn(await app.result('grossMonthly').innerText());

  await app.tap('option-gross');
  await app.fill({ grossMonthly: (gross - 0.01).toFixed(2) });
  await expect(app.result('netMonthly')).toHaveText(/^€2,999\.\d\d$/);
});

test('each country remembers its own situation, also after a restart', async ({ app, page }) => {
  await app.open('/salary');
  await app.tap('situation');
  await app.tap('switch-saxony');
  await expect(app.id('assumptions')).toContainText('Saxony');

  await app.tap('country-chip');
  await app.id('country-search').fill('uk');
  await app.tap('country-GB');
  await app.tap('situation');
  await app.tap('switch-scotland');
  await page.clock.runFor(1000);
  await page.reload();
  await app.tap('situation');
  await expect(app.id('switch-scotland')).toBeChecked();
  await app.visit('/salary');
  await expect(app.id('assumptions')).toContainText('Saxony');
});

test('the same gross abroad is converted at a dated rate, or says that there is none', async ({
  app,
  page,
}) => {
  await app.open('/salary?grossAnnual=40000');
  await app.tap('abroad');
  await expect(app.id(/^abroad-/)).toHaveCount(5);
  await expect(app.result('netFR')).toContainText('€');
  await expect(app.id('abroad-GB')).toContainText('No rates yet');

  await answerBanks(page);
  await page.reload();
  await app.tap('abroad');
  // £34,000 less 20% tax above £12,579 and 8% National Insurance above £12,570.
  await expect(app.result('netGB')).toHaveText('£28,001.40');
  await expect(app.id('abroad-GB')).toContainText('£34,000.00, at the ECB rate of 6 Jan 2027');
});
