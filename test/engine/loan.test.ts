import fc from 'fast-check';
import { loan, scheduleByYear } from '@/engine';
import cases from '../reference/loan.json';
import { anyAmount, anyPercent, anyTerm } from '../support/arbitraries';
import { cents, exactLoan } from '../support/exact';
import { testReferenceCases } from '../support/referenceCases';
import { testRefusals } from '../support/refusals';
import { expectSane } from '../support/sane';

const mortgage = { principal: 200_000, annualRatePct: 4, months: 300 };
const oftenNone = fc.oneof(fc.constant(0), anyAmount);
const anyLoan = fc.record({
  principal: anyAmount,
  annualRatePct: anyPercent,
  months: anyTerm,
  type: fc.constantFrom('annuity', 'equalPrincipal'),
  extraMonthly: oftenNone,
  upfrontFees: oftenNone,
  monthlyFees: oftenNone,
});

function expectExact(input) {
  const exact = exactLoan(input);
  const result = loan(input);
  if (exact.totalCost > 7e13) return expect(result).toEqual({ error: 'resultTooLarge' });
  const { schedule, ...figures } = exact;
  expect(result).toMatchObject(figures);
  expect(JSON.stringify(result.schedule)).toBe(JSON.stringify(schedule));
}

testReferenceCases(cases, loan);

test.each([
  [mortgage, { payment: 1055.67, lastPayment: 1057.67, totalInterest: 116_703, repaysOnlyAtEnd: false }],
  [
    { principal: 1000, annualRatePct: 0, months: 3 },
    { payment: 333.33, lastPayment: 333.34 },
  ],
  [
    { principal: 1000, annualRatePct: 30, months: 600 },
    { payment: 25, lastPayment: 1025, repaysOnlyAtEnd: true },
  ],
  [
    { principal: 100, annualRatePct: 0, months: 600 },
    { payment: 0.17, months: 589, lastPayment: 0.04 },
  ],
  [
    { ...mortgage, type: 'equalPrincipal' },
    { payment: 1333.34, lastPayment: 667.89, totalInterest: 100_332.84 },
  ],
  [{ principal: 100_000, annualRatePct: 6.875, months: 360 }, { payment: 656.93 }],
  [
    { principal: 427_500, annualRatePct: 3.875, months: 360 },
    { months: 360, payment: 2010.26, lastPayment: 2012.53 },
  ],
  [
    { ...mortgage, extraMonthly: 300_000 },
    { months: 1, totalInterest: 666.67, totalCost: 200_666.67 },
  ],
  [
    { ...mortgage, principal: 0 },
    { payment: 0, totalCost: 0, repaysOnlyAtEnd: false },
  ],
  [{ ...mortgage, monthlyFees: 1e12 }, { error: 'resultTooLarge' }],
])('%j gives %j', (input, expected) => {
  expect(loan(input)).toMatchObject(expected);
});

testRefusals(loan, mortgage, [
  ['principal', -1],
  ['principal', 1e12 + 1],
  ['annualRatePct', NaN],
  ['annualRatePct', 100.01],
  ['months', 0],
  ['months', 12.5],
  ['months', 601],
  ['type', 'balloon'],
  ['extraMonthly', Infinity],
  ['upfrontFees', -1],
  ['monthlyFees', -1],
]);

test('every figure and row equals exact arithmetic over the whole range', () => {
  fc.assert(
    fc.property(anyLoan, (input) => {
      expectExact(input);
      expectSane(loan(input));
    }),
  );
});

/** The smallest balance, in cents, whose interest at this rate is `steps` twelve-millionths off a half cent. */
function balanceNearTie(rate, steps) {
  let balance = 0;
  while ((balance * rate) % 12e6 !== 6e6 + steps) balance += 1;
  return balance;
}

test.each([-1, 0, 1])('interest %d steps from a half cent is exact at every size', (steps) => {
  for (const rate of [7, 41_237, 999_997]) {
    const smallest = balanceNearTie(rate, steps);
    const anyLaps = fc.oneof(...[200, 5000, 8e6].map((max) => fc.integer({ min: 0, max })));
    fc.assert(
      fc.property(anyLaps, (laps) => {
        expectExact({ principal: (smallest + laps * 12e6) / 100, annualRatePct: rate / 1e4, months: 1 });
      }),
    );
  }
});

test('an annuity of exactly half a cent goes up', () => {
  // 100.50 × 1.01² ÷ 2.01 = 51.005
  expect(loan({ principal: 100.5, annualRatePct: 12, months: 2 }).payment).toBe(51.01);
});

test('a part year closes the yearly view', () => {
  const { years } = scheduleByYear(loan({ principal: 1400, annualRatePct: 0, months: 14 }));
  expect(years).toMatchObject([
    { year: 1, payment: 1200, interest: 0, principal: 1200, balance: 200 },
    { year: 2, payment: 200, balance: 0, rows: [{ month: 13 }, { month: 14 }] },
  ]);
});

test('the years hold every row and add up to the totals', () => {
  fc.assert(
    fc.property(anyLoan, (input) => {
      const result = loan({ ...input, monthlyFees: 0 });
      const { years } = scheduleByYear(result);
      const sum = (column) => years.reduce((total, year) => total + cents(year[column]), 0n);
      expect(years.flatMap((year) => year.rows)).toHaveLength(result.months);
      expect(sum('principal')).toBe(cents(input.principal));
      expect(sum('interest')).toBe(cents(result.totalInterest));
      expect(sum('payment')).toBe(sum('principal') + sum('interest'));
    }),
  );
});
