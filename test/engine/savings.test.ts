import fc from 'fast-check';
import { COMPOUNDINGS, savings } from '@/engine';
import cases from '../reference/savings.json';
import { anyAmount, anyPercent } from '../support/arbitraries';
import { cents, exactSavings } from '../support/exact';
import { testReferenceCases } from '../support/referenceCases';
import { testRefusals } from '../support/refusals';
import { expectSane } from '../support/sane';

const plan = { initial: 0, monthly: 0, annualRatePct: 0, years: 1, compounding: 'yearly', taxPct: 0 };
const hundredAMonth = { monthly: 100, annualRatePct: 12, years: 2 };

testReferenceCases(cases, savings);

test.each([
  [
    { initial: 1000, monthly: 100, years: 10 },
    { gross: 13_000, net: 13_000, netInterest: 0 },
  ],
  [{ ...hundredAMonth, compounding: 'yearly' }, { gross: 2683.92 }],
  [{ ...hundredAMonth, compounding: 'monthly' }, { gross: 2697.35 }],
  [{ ...hundredAMonth, compounding: 'simple' }, { gross: 2676 }],
  [
    { initial: 10_000, annualRatePct: 5, years: 10, taxPct: 26 },
    { gross: 16_288.95, net: 14_380.95, taxPaid: 1539.25 },
  ],
  [{ initial: 1e12, annualRatePct: 100, years: 50 }, { error: 'resultTooLarge' }],
])('%j gives %j', (input, expected) => {
  expect(savings({ ...plan, ...input })).toMatchObject(expected);
});

test.each([
  [{ initial: 2.5, annualRatePct: 19 }, { gross: 2.98 }],
  [{ initial: 1000, annualRatePct: 5, years: 3 }, { gross: 1157.63 }],
  [{ initial: 100_400, annualRatePct: 1, taxPct: 26.375, allowance: 1000 }, { taxPaid: 1.06 }],
])('the half cent in %j goes up', (input, expected) => {
  expect(savings({ ...plan, ...input })).toMatchObject(expected);
});

test('the years run from the initial sum, and an unused allowance lapses', () => {
  const input = { ...plan, initial: 1000, annualRatePct: 10, years: 2, taxPct: 50, allowance: 104 };
  expect(savings(input).byYear).toEqual([
    { year: 0, paidIn: 1000, netInterest: 0, taxPaid: 0, balance: 1000 },
    { year: 1, paidIn: 1000, netInterest: 100, taxPaid: 0, balance: 1100 },
    { year: 2, paidIn: 1000, netInterest: 207, taxPaid: 3, balance: 1207 },
  ]);
});

testRefusals(savings, plan, [
  ['initial', -1],
  ['monthly', NaN],
  ['annualRatePct', 101],
  ['years', 0],
  ['years', 51],
  ['years', 2.5],
  ['compounding', 'daily'],
  ['taxPct', 101],
  ['allowance', Infinity],
]);

test('every result equals exact arithmetic, and each year adds up', () => {
  const anyPlan = fc.record({
    initial: anyAmount,
    monthly: anyAmount,
    annualRatePct: anyPercent,
    years: fc.integer({ min: 1, max: 50 }),
    compounding: fc.constantFrom(...COMPOUNDINGS),
    taxPct: anyPercent,
    allowance: anyAmount,
  });
  fc.assert(
    fc.property(anyPlan, (input) => {
      const result = savings(input);
      const gross = exactSavings({ ...input, taxPct: 0 }).net;
      if (gross > 7e13) return expect(result).toEqual({ error: 'resultTooLarge' });
      expect(result).toMatchObject({ gross, ...exactSavings(input) });
      expectSane(result);
      expect(result.byYear.map((year) => cents(year.paidIn) + cents(year.netInterest))).toEqual(
        result.byYear.map((year) => cents(year.balance)),
      );
    }),
  );
});
