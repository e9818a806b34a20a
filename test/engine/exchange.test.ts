import fc from 'fast-check';

import {
  alertRate,
  alertStep,
  convertCurrency,
  countries,
  currencyCodes,
  exchangeRate,
  firstPair,
  isRateOutOfDate,
  pairSource,
  rateHistory,
} from '@/engine';

import { anyAmount } from '../support/arbitraries';
import { expectSane } from '../support/sane';

const ECB = { date: '2027-01-06', rates: { USD: 1.19, GBP: 0.85, RON: 5.01, IDR: 20_000 } };
const BNR = { date: '2027-01-05', rates: { EUR: 5, USD: 4, HUF: 0.013, RSD: 0.0447, CHF: 5.5 } };
const both = { ECB, BNR };

const convert = (amount, from, to, tables = both) => convertCurrency({ amount, from, to, tables });

const anyCurrency = fc.constantFrom(...currencyCodes);
const anyDay = fc.record({
  date: fc.integer({ min: 10, max: 31 }).map((day) => `2027-01-${day}`),
  rates: fc.dictionary(anyCurrency, fc.oneof(fc.double({ min: 1e-8, max: 1e8 }), fc.double()), {
    minKeys: 25,
  }),
});

describe('the source of a pair', () => {
  test.each([
    ['EUR', 'USD', 'ECB'],
    ['HUF', 'ISK', 'ECB'],
    ['BAM', 'USD', 'ECB'],
    ['EUR', 'RON', 'BNR'],
    ['MDL', 'USD', 'BNR'],
    ['BAM', 'AED', 'BNR'],
    ['EUR', 'BAM', 'fixed'],
    ['ALL', 'ALL', 'fixed'],
    ['ALL', 'EUR', null],
    ['RON', 'MKD', null],
  ])('%s/%s: %s', (from, to, source) => {
    expect(pairSource({ from, to })).toBe(source);
  });

  test('both sides come from one bank and one day', () => {
    expect(convert(1, 'USD', 'RON')).toMatchObject({ rate: 4, source: 'BNR', date: BNR.date });
    expect(convert(1, 'GBP', 'USD')).toMatchObject({ rate: 1.4, source: 'ECB', date: ECB.date });
  });

  test('the other bank serves a pair, under its own name, only while its own has nothing', () => {
    expect(convert(1, 'EUR', 'USD', { BNR })).toMatchObject({ rate: 1.25, source: 'BNR', date: BNR.date });
    expect(convert(1, 'EUR', 'CHF')).toEqual({ error: 'notQuoted' });
  });

  test('a missing rate has its reason', () => {
    expect(convert(1, 'EUR', 'ALL')).toEqual({ error: 'notPublished' });
    expect(convert(1, 'EUR', 'USD', {})).toEqual({ error: 'noRates' });
    expect(convert(1, 'EUR', 'RSD', { ECB })).toEqual({ error: 'noRates' });
    expect(convert(1, 'EUR', 'constructor')).toEqual({ error: 'outOfRange', field: 'to' });
  });

  test.each([
    ['EUR', 'USD', { calculated: false, pegged: false, approximate: false }],
    ['USD', 'EUR', { calculated: true }],
    ['EUR', 'RON', { calculated: false }],
    ['RON', 'EUR', { calculated: true }],
    ['BAM', 'RON', { calculated: true, pegged: true }],
    ['EUR', 'BAM', { calculated: false, pegged: true, date: null, rate: 1.95583 }],
    ['EUR', 'RSD', { calculated: true, approximate: true }],
  ])('%s/%s is marked %j', (from, to, marks) => {
    expect(exchangeRate({ from, to, tables: both })).toMatchObject(marks);
  });
});

describe('converting', () => {
  test.each([
    [10_000, 'HUF', 'RON', 130],
    [1_000_000, 'IDR', 'EUR', 50],
    [500, 'RON', 'EUR', 100],
    [2.5, 'EUR', 'USD', 2.98],
    [-2.5, 'EUR', 'USD', -2.98],
    [-0.01, 'IDR', 'EUR', 0],
    [500, 'EUR', 'BAM', 977.92],
    [195.58, 'BAM', 'USD', 119],
    [999_999_999_999.5, 'EUR', 'USD', 1_189_999_999_999.41],
    [12.34, 'ALL', 'ALL', 12.34],
  ])('%d %s in %s is %d', (amount, from, to, converted) => {
    expect(convert(amount, from, to).converted).toBe(converted);
  });

  test('refuses a result whose cents cannot be told apart', () => {
    expect(convert(1e12, 'EUR', 'IDR')).toEqual({ error: 'resultTooLarge' });
  });

  test('gives a sane result or a named error for any rates', () => {
    const tables = fc.record({ ECB: fc.option(anyDay), BNR: fc.option(anyDay) });
    const input = fc.record({
      amount: fc.oneof(anyAmount, fc.double()),
      from: anyCurrency,
      to: anyCurrency,
      tables,
    });
    fc.assert(
      fc.property(input, (values) => {
        const result = convertCurrency(values);
        expectSane(result);
        if (result.error) return;
        const exact = values.amount * result.rate;
        const allowed = 0.00501 * (1 + result.rate) + Math.abs(exact) * 1e-15;
        expect(Math.abs(result.converted - exact)).toBeLessThanOrEqual(allowed);
      }),
    );
  });
});

test('a rate is out of date from its eighth day', () => {
  expect(isRateOutOfDate({ date: '2026-12-30', today: '2027-01-07' })).toBe(true);
  expect(isRateOutOfDate({ date: '2026-12-31', today: '2027-01-07' })).toBe(false);
});

describe('the 30-day history', () => {
  const history = (days) => rateHistory({ from: 'EUR', to: 'USD', bank: 'ECB', days });

  test('sorts the days, and leaves out those that are too old or lack a side', () => {
    const result = history([
      { date: '2027-01-06', rates: { USD: 1.25 } },
      { date: '2026-12-07', rates: { USD: 9 } },
      { date: '2026-12-22', rates: { GBP: 0.85 } },
      { date: '2026-12-08', rates: { USD: 1 } },
      { date: '2026-12-23', rates: { USD: 1.5 } },
    ]);
    expect(result.points.map((point) => point.date)).toEqual(['2026-12-08', '2026-12-23', '2027-01-06']);
    expect(result).toMatchObject({ low: 1, high: 1.5, average: 1.25, changePct: 25 });
  });

  test('needs two days', () => {
    expect(history([ECB])).toEqual({ error: 'tooFewDays' });
  });

  test('is sane for any days', () => {
    const bank = fc.constantFrom('ECB', 'BNR');
    const input = fc.record({ from: anyCurrency, to: anyCurrency, bank, days: fc.array(anyDay) });
    fc.assert(fc.property(input, (values) => expectSane(rateHistory(values))));
  });
});

describe('the first pair', () => {
  test.each([
    ['EUR', 'EUR', 'EUR', 'USD'],
    ['EUR', 'CHF', 'EUR', 'CHF'],
    ['RON', 'RON', 'EUR', 'RON'],
    ['RON', 'EUR', 'EUR', 'RON'],
    ['GBP', 'PLN', 'GBP', 'PLN'],
    ['ALL', 'ALL', 'EUR', 'USD'],
    ['MKD', 'CHF', 'EUR', 'CHF'],
  ])('in a country with %s, thinking in %s, is %s/%s', (countryCurrency, currency, from, to) => {
    expect(firstPair({ countryCurrency, currency })).toEqual({ from, to });
  });

  test.each(countries)("in $code comes from the profile's source", ({ currency, rateSource }) => {
    const source = pairSource(firstPair({ countryCurrency: currency, currency }));
    expect(source).toBe(currency === 'BAM' ? 'fixed' : rateSource);
  });
});

describe('alerts', () => {
  test.each([
    ['above', [1.11, 1.12, 1.1, 1.11, 1.09, 1.11]],
    ['below', [1.09, 1.08, 1.1, 1.09, 1.11, 1.09]],
  ])('%s 1.10 fires on the first and last of %j', (direction, rates) => {
    let armed = true;
    const steps = rates.map((rate) => {
      const step = alertStep({ direction, threshold: 1.1, armed, rate });
      if (step !== 'wait') armed = step === 'arm';
      return step;
    });
    expect(steps).toEqual(['fire', 'wait', 'wait', 'wait', 'arm', 'fire']);
  });

  test('a published rate equals the same figure typed as a threshold', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 3e9 }), (units) => {
        const USD = Number(`${units}e-5`);
        expect(alertRate({ from: 'EUR', to: 'USD', tables: { ECB: { ...ECB, rates: { USD } } } }).rate).toBe(
          USD,
        );
      }),
    );
  });

  test("never watch the other bank's rate", () => {
    expect(alertRate({ from: 'EUR', to: 'RON', tables: { ECB } })).toEqual({ error: 'noRates' });
    expect(alertRate({ from: 'EUR', to: 'RON', tables: both }).rate).toBe(5);
  });
});
