import fc from 'fast-check';

import { RATE_TYPES, RESIDUAL_DUES, TIMINGS } from '@/engine';

import { anyAmount, anyTerm } from '../../support/arbitraries';

export const cents = (amount) => Math.round(amount * 100);

const amountUpTo = (max) => fc.integer({ min: 0, max: max * 100 }).map((value) => value / 100);
const fee = (max) => fc.oneof(fc.constant(0), amountUpTo(max));

const conventions = {
  rateType: fc.constantFrom(...RATE_TYPES),
  timing: fc.constantFrom(...TIMINGS),
  residualDue: fc.constantFrom(...RESIDUAL_DUES),
};

const withShares = ({ downPct, residualPct, ...contract }) => ({
  ...contract,
  downPayment: Math.floor(contract.price * downPct) / 100,
  residual: Math.floor(contract.price * residualPct) / 100,
});

/** A car that someone might lease, under every convention. */
export const everydayLease = fc
  .record({
    price: amountUpTo(200_000).map((amount) => (cents(amount) + 500_000) / 100),
    downPct: fc.integer({ min: 0, max: 35 }),
    residualPct: fc.integer({ min: 0, max: 55 }),
    annualRatePct: fc.oneof(fc.constant(0), amountUpTo(15), amountUpTo(30)),
    months: fc.integer({ min: 6, max: 96 }),
    financedFees: fee(900),
    upfrontFees: fee(900),
    monthlyFees: fee(20),
    purchaseFee: fee(400),
    ...conventions,
  })
  .map(withShares);

const anyFees = fc.record(
  { financedFees: anyAmount, upfrontFees: anyAmount, monthlyFees: anyAmount, purchaseFee: anyAmount },
  { requiredKeys: [] },
);

/** Anything within the limits, half of it with a down payment and residual that suit the price. */
export const anyContract = fc
  .tuple(
    fc.oneof(
      fc.record({ price: anyAmount, downPayment: anyAmount, residual: anyAmount }),
      fc.record({ price: anyAmount, downPct: fc.nat(100), residualPct: fc.nat(100) }).map(withShares),
    ),
    fc.record({ months: anyTerm, ...conventions }),
    fc.oneof(fc.constant({}), anyFees),
  )
  .map((parts) => Object.assign({}, ...parts));
