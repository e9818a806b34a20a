import fc from 'fast-check';

import { affordableLease, lease } from '@/engine';

import { anyAmount, anyPercent } from '../../support/arbitraries';
import { expectSane } from '../../support/sane';
import { anyContract, cents, everydayLease } from './arbitraries';

const terms = {
  downPayment: 0,
  downPaymentPct: 20,
  residual: 0,
  residualPct: 45,
  annualRatePct: 6,
  months: 36,
};

test('the down payment and residual follow the price when they are percentages', () => {
  const { contract, payment } = affordableLease({ ...terms, budget: 451.42 });
  expect(payment).toBe(451.42);
  expect(contract.price).toBeGreaterThanOrEqual(35_000);
  expect(contract.price).toBeLessThan(35_001);
  expect(contract.downPayment).toBeCloseTo(contract.price * 0.2, 1);
  expect(contract.residual).toBeCloseTo(contract.price * 0.45, 1);
});

test('it inverts the payment under every convention: the price fits and a cent more does not', () => {
  fc.assert(
    fc.property(everydayLease, (input) => {
      const budget = lease(input).paymentWithFees;
      const { contract, paymentWithFees } = affordableLease({ ...input, budget });
      expect(paymentWithFees).toBe(budget);
      expect(contract.price).toBeGreaterThanOrEqual(input.price);
      expect(lease({ ...input, price: (cents(contract.price) + 1) / 100 }).paymentWithFees).toBeGreaterThan(
        budget,
      );
    }),
  );
});

test.each([
  [{ budget: 0 }, 'budgetTooLow', 'budget'],
  [{ budget: 20, monthlyFees: 20 }, 'budgetTooLow', 'budget'],
  [{ budget: 5, financedFees: 900 }, 'budgetTooLow', 'budget'],
  [{ budget: 400, downPaymentPct: 100 }, 'downPaymentTooHigh', 'downPayment'],
  [{ budget: 400, residualPct: 100 }, 'nothingToPay', 'residual'],
  [{ budget: 400, residualPct: 101 }, 'outOfRange', 'residual'],
  [{ budget: 1e12 }, 'resultTooLarge', undefined],
])('%j is refused as %s', (change, error, field) => {
  expect(affordableLease({ ...terms, ...change })).toEqual({ error, field });
});

test('any input gives a lease within the budget, or an error', () => {
  const share = fc.oneof(fc.constant(0), anyPercent);
  const rest = fc.record({
    budget: anyAmount,
    annualRatePct: anyPercent,
    downPaymentPct: share,
    residualPct: share,
  });
  fc.assert(
    fc.property(anyContract, rest, (contract, input) => {
      const result = affordableLease({ ...contract, ...input });
      expectSane(result);
      expect(result.paymentWithFees ?? 0).toBeLessThanOrEqual(input.budget);
    }),
  );
});
