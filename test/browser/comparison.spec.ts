import { randomUUID } from 'node:crypto';
import { expect, test } from './app';
import { answerBanks } from './feeds';

const car = { price: 35_000, downPayment: 7000, residual: 15_750, annualRatePct: 6, months: 36 };
const carInLei = { price: 175_000, downPayment: 35_000, residual: 70_000, annualRatePct: 7, months: 48 };

/** A device with these scenarios, saved a day apart. */
function saved(tool, rows) {
  const scenarios = rows.map(([name, inputs, currency = 'EUR'], place) => ({
    id: randomUUID(),
    tool,
    name,
    currency,
    inputs,
    createdAt: `2027-01-0${place + 1}T10:00:00.000Z`,
  }));
  return { scenarios };
}

async function saveAs(app, name) {
  await app.tap('save-scenario');
  await app.fill({ name });
  await app.tap('save-entry');
  await expect(app.id('sheet')).toHaveCount(0);
}

test('three offers are saved, compared and shared', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/leasing');
  await saveAs(app, 'Bank');
  await app.tap('option-check');
  await app.tap('terms');
  await app.fill({ payment: '459', upfrontFees: '490' });
  await saveAs(app, 'Dealer');
  await app.tap('unit-downPayment');
  await app.fill({ payment: '369', downPayment: '9000', residual: '50', upfrontFees: '690' });
  await saveAs(app, 'Online');

  await app.tap('compare');
  await expect(app.id('verdict-0')).toHaveText(/Cheapest if you buy the car\s*Bank\s*€762\.88 less/);
  await expect(app.id('verdict-1')).toHaveText(/Cheapest if you return the car\s*Online\s*€277\.12 less/);
  await expect(app.id(/^result-aprPct-/)).toHaveText(['6.17%', '7.46%', '8.75%']);
  await expect(app.id('best-totalIfBought')).toHaveText('39,001.12');
  await expect(app.id('best-totalIfReturned')).toHaveText('22,974.00');

  await app.tap('share');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/buy the car: Bank[^]*Name: Dealer[^]*APR: 7\.46%/);

  await app.id('compared').nth(1).click();
  await expect(app.result('aprPct')).toHaveText('7.46%');
});

test('different terms and currencies are ranked per month, at a dated rate', async ({ app, page }) => {
  await answerBanks(page);
  await app.open(
    '/compare?tool=leasing',
    saved('leasing', [
      ['Berlin', car],
      ['Cluj', carInLei, 'RON'],
    ]),
  );
  await expect(app.id('verdict-0')).toHaveText(/Cheapest per month.*Cluj/);
  await expect(app.id('verdict-1')).toHaveText(/APR.*Berlin/);
  await expect(app.id('best-totalIfBought')).toHaveCount(0);
  await expect(app.id('comparison-notes')).toHaveText(/totals are not ranked.*to EUR .* 5 Jan 2027/);
});

test('without exchange rates the APR decides', async ({ app }) => {
  await app.open(
    '/compare?tool=leasing',
    saved('leasing', [
      ['Berlin', car],
      ['Cluj', carInLei, 'RON'],
    ]),
  );
  await expect(app.id('verdict-0')).toHaveText(/APR.*Berlin/);
  await expect(app.id(/^result-price-/)).toHaveText(['€35,000.00', 'RON 175,000.00']);
});

test('loans: the newest three are compared until others are chosen', async ({ app }) => {
  const loans = [3, 4, 5, 6].map((annualRatePct) => [
    `At ${annualRatePct}`,
    { principal: 10_000, annualRatePct, months: 48, upfrontFees: null },
  ]);
  await app.open('/compare?tool=loan', saved('loan', loans));
  await expect(app.id('verdict-0')).toHaveText(/Lowest total cost\s*At 4/);
  await app.tap('choose');
  await expect(app.id('entry').last()).toBeDisabled();
  await app.id('entry').first().click();
  await app.id('entry').last().click();
  await app.tap('done');
  await expect(app.id('compared')).toHaveText([/At 3/, /At 4/, /At 5/]);
  await expect(app.id('verdict-0')).toContainText('At 3');
});

test('savings: the highest value after tax wins', async ({ app }) => {
  const plan = { initial: 10_000, monthly: 0, years: 10, compounding: 'yearly', allowance: null };
  const plans = [
    ['Taxed', { ...plan, annualRatePct: 5, taxPct: 26 }],
    ['Tax-free', { ...plan, annualRatePct: 4, taxPct: 0 }],
  ];
  await app.open('/compare?tool=savings', saved('savings', plans));
  await expect(app.id('verdict-0')).toHaveText(/Tax-free\s*€421\.49 more/);
  await expect(app.id(/^result-netReturnPct-/)).toHaveText(['3.70%', '4.00%']);
});

test('scenarios that no longer compute are named and left out', async ({ app }) => {
  const offers = [
    ['Good', car],
    ['Text', { ...car, price: 'much' }],
    ['Range', { ...car, months: 0 }],
  ];
  await app.open('/compare?tool=leasing', saved('leasing', offers));
  await expect(app.id('broken')).toHaveText([/Text/, /Range/]);
  await expect(app.id('too-few')).toBeVisible();
});
