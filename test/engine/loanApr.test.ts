import fc from 'fast-check';

import { aprOfSchedule, loan, LOAN_TYPES, loanApr } from '@/engine';

import cases from '../reference/loan-apr.json';
import { anyAmount, anyPercent, anyTerm } from '../support/arbitraries';
import { testReferenceCases } from '../support/referenceCases';
import { expectSane } from '../support/sane';

const anyLoan = fc.record(
  {
    principal: anyAmount,
    annualRatePct: anyPercent,
    months: anyTerm,
    type: fc.constantFrom(...LOAN_TYPES),
    extraMonthly: anyAmount,
    upfrontFees: anyAmount,
    monthlyFees: anyAmount,
  },
  { requiredKeys: ['principal', 'annualRatePct', 'months'] },
);

testReferenceCases(cases, loanApr);

test('a loan at 0% without fees has an APR of 0', () => {
  expect(loanApr({ principal: 12_000, annualRatePct: 0, months: 12 })).toEqual({ aprPct: 0 });
});

test('there is no APR when nothing is lent, or the fees take it all', () => {
  expect(loanApr({ principal: 0, annualRatePct: 5, months: 12 })).toEqual({ aprPct: null });
  expect(loanApr({ principal: 500, annualRatePct: 5, months: 12, upfrontFees: 500 })).toEqual({
    aprPct: null,
  });
});

test('input that the loan refuses is refused', () => {
  expect(loanApr({ principal: 500, annualRatePct: 5, months: 0 })).toEqual({
    error: 'outOfRange',
    field: 'months',
  });
});

test('at the APR, the payments and fees are worth the credit received', () => {
  fc.assert(
    fc.property(anyLoan, (input) => {
      const result = loanApr(input);
      expectSane(result);
      if (typeof result.aprPct !== 'number') return;

      const built = loan(input);
      const worth = built.schedule.reduce(
        (sum, row) =>
          sum + (row.payment + (input.monthlyFees ?? 0)) * (1 + result.aprPct / 100) ** (-row.month / 12),
        0,
      );
      expect(worth / (input.principal - (input.upfrontFees ?? 0))).toBeCloseTo(1, 5);
      expect(aprOfSchedule(input, built)).toBe(result.aprPct);
    }),
  );
});
