import fc from 'fast-check';
import { earlyRepayment, LOAN_TYPES } from '@/engine';
import { anyAmount, anyPercent, anyTerm } from '../support/arbitraries';
import { cents } from '../support/exact';
import { testRefusals } from '../support/refusals';
import { expectSane } from '../support/sane';

const mortgage = { principal: 200_000, annualRatePct: 4, months: 300 };

test.each([
  [200, { monthsSaved: 72, interestSaved: 31_067.45, withExtra: { months: 228 }, asAgreed: { months: 300 } }],
  [0, { monthsSaved: 0, interestSaved: 0 }],
  [300_000, { monthsSaved: 299, withExtra: { months: 1, totalInterest: 666.67, totalCost: 200_666.67 } }],
])('%d extra a month gives %j', (extraMonthly, expected) => {
  expect(earlyRepayment({ ...mortgage, extraMonthly })).toMatchObject(expected);
});

testRefusals(earlyRepayment, mortgage, [
  ['extraMonthly', -1],
  ['months', 0],
]);

test('paying more never costs time or interest, and the saving is the exact difference', () => {
  const anyLoan = fc.record({
    principal: anyAmount,
    annualRatePct: anyPercent,
    months: anyTerm,
    type: fc.constantFrom(...LOAN_TYPES),
    extraMonthly: anyAmount,
  });
  fc.assert(
    fc.property(anyLoan, (input) => {
      const { monthsSaved, interestSaved, asAgreed, withExtra } = earlyRepayment(input);
      expectSane({ monthsSaved, interestSaved });
      expect(Math.min(monthsSaved, interestSaved)).toBeGreaterThanOrEqual(0);
      expect(cents(interestSaved)).toBe(cents(asAgreed.totalInterest) - cents(withExtra.totalInterest));
    }),
  );
});

test('the saving is exact where the interest nears the largest result', () => {
  for (let step = 0; step < 100; step++) {
    const input = { principal: 1e12 - step * 7.77, annualRatePct: 80, months: 599, extraMonthly: 1e12 };
    const { interestSaved, asAgreed, withExtra } = earlyRepayment(input);
    expect(cents(interestSaved)).toBe(cents(asAgreed.totalInterest) - cents(withExtra.totalInterest));
  }
});
