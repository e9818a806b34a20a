import fc from 'fast-check';
import { coinPrice, coinPricing, holdingProfit, isFailure, portfolio, toCents } from '@/engine';
import { anyAmount } from '../support/arbitraries';
import { expectSane } from '../support/sane';

const tables = {
  ECB: { date: '2027-01-06', rates: { USD: 1.1 } },
  BNR: { date: '2027-01-05', rates: { EUR: 5, USD: 4.5 } },
};

const inDollars = { quantity: 0.5, buyPrice: 55_000, buyCurrency: 'USD', price: 60_000 };
const inEuros = { quantity: 2, buyPrice: 3000, buyCurrency: 'EUR', price: 2500 };

describe('holdingProfit', () => {
  test('works in the currency of the purchase', () => {
    expect(holdingProfit({ ...inDollars, tables })).toEqual({
      value: 33_000,
      cost: 27_500,
      profit: 5500,
      profitPct: 20,
    });
  });

  test('a loss is negative, and euros need no rates', () => {
    expect(holdingProfit({ ...inEuros, tables: {} })).toMatchObject({ profit: -1000 });
  });

  test('a price far below a cent keeps its digits, and free coins have no percentage', () => {
    const airdrop = { quantity: 1_000_000, buyPrice: 0, buyCurrency: 'EUR', price: 0.00001234 };
    expect(holdingProfit({ ...airdrop, tables })).toEqual({
      value: 12.34,
      cost: 0,
      profit: 12.34,
      profitPct: null,
    });
  });

  test.each([
    ['noPrice', { price: null }],
    ['noRates', { tables: {} }],
    ['notQuoted', { buyCurrency: 'CHF' }],
    ['notPublished', { buyCurrency: 'ALL' }],
    ['outOfRange', { quantity: -1 }],
    ['resultTooLarge', { quantity: 1e12 }],
  ])('gives %s and no figure', (error, change) => {
    expect(holdingProfit({ ...inDollars, tables, ...change })).toMatchObject({ error });
  });
});

describe('portfolio', () => {
  test('converts before it adds', () => {
    expect(portfolio({ holdings: [inDollars, inEuros], currency: 'EUR', tables })).toMatchObject({
      value: 35_000,
      cost: 31_000,
      profit: 4000,
      leftOut: [],
    });
  });

  test('leaves out both the value and the cost of a holding with no price or no rate', () => {
    const leftOut = [
      { ...inEuros, price: null },
      { ...inEuros, buyCurrency: 'MKD' },
    ];
    const result = portfolio({ holdings: [inEuros, ...leftOut], currency: 'RON', tables });
    expect(result).toMatchObject({ value: 25_000, cost: 30_000, leftOut });
  });

  test('has no total, rather than 0, when nothing has a price', () => {
    const result = portfolio({ holdings: [{ ...inEuros, price: null }], currency: 'EUR', tables });
    expect(result).toEqual({ error: 'nothingPriced' });
  });

  test('gives a named error, or figures in which cost and profit add up to the value', () => {
    const anySize = fc.oneof(anyAmount, fc.double({ min: 0, max: 1e12, noNaN: true }));
    const anyCurrency = fc.constantFrom('EUR', 'USD', 'RON', 'BAM', 'CHF', 'ALL');
    const anyHolding = fc.record({
      quantity: anySize,
      buyPrice: anySize,
      buyCurrency: anyCurrency,
      price: fc.option(anySize),
    });
    fc.assert(
      fc.property(fc.array(anyHolding), anyCurrency, (holdings, currency) => {
        const results = [
          portfolio({ holdings, currency, tables }),
          ...holdings.map((holding) => holdingProfit({ ...holding, tables })),
        ];
        expectSane(results);
        for (const { cost, profit, value } of results.filter((result) => !isFailure(result))) {
          if (Math.max(cost, value) <= 1e12) expect(toCents(cost) + toCents(profit)).toBe(toCents(value));
        }
      }),
    );
  });
});

test.each([
  ['EUR', 'EUR', 100],
  ['RON', 'RON', 500],
  ['BAM', 'BAM', 195.583],
  ['CHF', 'EUR', 100],
  ['ALL', 'EUR', 100],
])('with %s chosen, a coin of 100 euros is priced in %s at %d', (wanted, shown, price) => {
  const { currency, conversion } = coinPricing({ currency: wanted, tables });
  expect([currency, coinPrice({ price: 100, conversion })]).toEqual([shown, expect.closeTo(price, 9)]);
});
