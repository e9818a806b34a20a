import fc from 'fast-check';
import { everyYear, inflation, isFailure, publicDebt, publishedValues } from '@/engine';
import { anyAmount } from '../support/arbitraries';
import { expectSane } from '../support/sane';

const from2020 = (...values) => values.map((value, index) => ({ year: 2020 + index, value }));

describe('inflation', () => {
  const cpi = from2020(1, 3, 7);

  test.each([
    [2020, 2022, 110.21, 10.21],
    [2022, 2020, 90.74, 10.21],
    [2021, 2021, 100, 0],
    [2019, 2022, 111.31, 11.3121],
  ])('100 of %i is worth, in %i, %d', (startYear, endYear, equivalentValue, cumulativePct) => {
    expect(inflation({ amount: 100, startYear, endYear, cpi })).toMatchObject({
      equivalentValue,
      cumulativePct: expect.closeTo(cumulativePct, 9),
    });
  });

  test('prices up by a quarter take a fifth of the purchasing power', () => {
    const result = inflation({ amount: 100, startYear: 2020, endYear: 2021, cpi: from2020(0, 25) });
    expect(result.purchasingPowerPct).toBeCloseTo(-20, 9);
  });

  test('a rate of zero or below is a value, not a gap', () => {
    const result = inflation({ amount: 100, startYear: 2020, endYear: 2022, cpi: from2020(null, 0, -1.5) });
    expect(result.equivalentValue).toBe(98.5);
  });

  test('rounds half a cent up', () => {
    expect(inflation({ amount: 100.5, startYear: 2020, endYear: 2021, cpi }).equivalentValue).toBe(103.52);
  });

  test.each([
    ['null', 2020, 2022, 2021],
    ['null, going back', 2022, 2020, 2021],
    ['after the series', 2021, 2025, 2023],
    ['before the series', 2010, 2020, 2011],
  ])('names the first year that is %s', (_title, startYear, endYear, year) => {
    const result = inflation({ amount: 100, startYear, endYear, cpi: from2020(1, null, 7) });
    expect(result).toEqual({ error: 'missingYear', year });
  });

  test.each([
    ['amount', { amount: -1 }],
    ['startYear', { startYear: 2020.5 }],
    ['endYear', { endYear: 1e9 }],
    ['cpi', { cpi: from2020(1, -100, 7) }],
    ['cpi', { cpi: from2020(1, NaN, 7) }],
  ])('refuses an impossible %s', (field, change) => {
    const result = inflation({ amount: 100, startYear: 2020, endYear: 2022, cpi, ...change });
    expect(result).toEqual({ error: 'outOfRange', field });
  });

  test('hyperinflation can make the result too large', () => {
    const result = inflation({ amount: 1e12, startYear: 2020, endYear: 2022, cpi: from2020(0, 4735, 891) });
    expect(result).toEqual({ error: 'resultTooLarge' });
  });

  test('gives a finite answer or a named error for any series', () => {
    const anyYear = fc.integer({ min: 2018, max: 2100 });
    const seriesOf = (min, max) =>
      fc.array(fc.double({ min, max, noNaN: true }), { minLength: 75, maxLength: 81 });
    const anySeries = fc.oneof(seriesOf(-5, 30), seriesOf(-100, -99), seriesOf(-100, 1e13));
    fc.assert(
      fc.property(anyAmount, anyYear, anyYear, anySeries, (amount, startYear, endYear, values) => {
        const result = inflation({ amount, startYear, endYear, cpi: from2020(...values) });
        expectSane(result);
        if (!isFailure(result)) expect(result.equivalentValue).toBeGreaterThanOrEqual(0);
      }),
    );
  });
});

describe('publicDebt', () => {
  test('needs securities and loans, and counts absent deposits as 0', () => {
    const debt = publicDebt({
      securities: from2020(50, null, 50, 50, 50),
      loans: from2020(10, 10, null, 10),
      deposits: from2020(0.5, 0.5, 0.5, null),
    });
    expect(debt).toEqual(from2020(60.5, null, null, 60, null));
  });

  test('is finite and never below its securities', () => {
    const anyPart = fc.array(fc.option(anyAmount)).map((values) => from2020(...values));
    fc.assert(
      fc.property(fc.record({ securities: anyPart, loans: anyPart, deposits: anyPart }), (parts) => {
        const debt = publicDebt(parts);
        expectSane(debt);
        for (const { year, value } of publishedValues(debt)) {
          expect(value).toBeGreaterThanOrEqual(parts.securities[year - 2020].value);
        }
      }),
    );
  });
});

test('everyYear sorts a series, trims its empty ends and marks its gaps', () => {
  const scattered = [
    { year: 2019, value: null },
    ...from2020(1, null, null, 0, null).filter(({ year }) => year !== 2021),
  ];
  expect(everyYear(scattered.reverse())).toEqual(from2020(1, null, null, 0));
  expect(everyYear(from2020(null))).toEqual([]);
});
