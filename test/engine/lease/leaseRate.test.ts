import fc from 'fast-check';

import { isFailure, lease, leaseRate } from '@/engine';

import cases from '../../reference/lease-rate.json';
import { anyAmount } from '../../support/arbitraries';
import { testReferenceCases } from '../../support/referenceCases';
import { expectSane } from '../../support/sane';
import { anyContract, everydayLease } from './arbitraries';

const offer = { price: 35_000, downPayment: 7000, residual: 15_750, payment: 459, months: 36 };

/** The definition, summed month by month. */
function worthAt(ratePct, { rateType, timing, residualDue, months, payment, residual }) {
  const growth = rateType === 'nominal' ? 1 + ratePct / 1200 : (1 + ratePct / 100) ** (1 / 12);
  const first = timing === 'advance' ? 0 : 1;
  let worth = residual * growth ** -(residualDue === 'monthAfter' ? months + 1 : months);
  for (let month = first; month < first + months; month++) worth += payment * growth ** -month;
  return worth;
}

testReferenceCases(cases, leaseRate);

test('it inverts lease under every convention', () => {
  fc.assert(
    fc.property(everydayLease, (input) => {
      const { payment, aprPct } = lease(input);
      const rateOf = (quoted) => leaseRate({ ...input, payment: quoted }).annualRatePct;
      expect(rateOf(payment - 0.0051)).toBeLessThan(input.annualRatePct);
      expect(rateOf(payment + 0.0051)).toBeGreaterThan(input.annualRatePct);
      expect(leaseRate({ ...input, payment }).aprPct).toBe(aprPct);
    }),
  );
});

test('over the whole range, the true rate is within 0.00001 points of the one found', () => {
  fc.assert(
    fc.property(anyContract, anyAmount, (contract, payment) => {
      const input = { ...contract, payment, rateType: 'nominal' };
      const result = leaseRate(input);
      expectSane([result, leaseRate({ ...input, rateType: 'effective' })]);
      if (isFailure(result)) return;

      const financed = contract.price - contract.downPayment + (contract.financedFees ?? 0);
      const below = Math.max(result.annualRatePct - 1e-5, -1200);
      expect(worthAt(below, input)).not.toBeLessThan(financed * (1 - 1e-12));
      expect(worthAt(result.annualRatePct + 1e-5, input)).toBeLessThan(financed * (1 + 1e-12));
    }),
  );
});

test.each([
  ['the first payment, at signing, repays everything', { timing: 'advance', payment: 28_000 }],
  ['nothing is ever paid', { payment: 0, residual: 0 }],
  ['nothing is paid after signing', { timing: 'advance', months: 1, residual: 0 }],
  ['the rate has too many digits to print', { payment: 1e9 }],
])('no rate fits when %s', (_title, change) => {
  expect(leaseRate({ ...offer, ...change })).toEqual({ error: 'noRate', field: 'payment' });
});

test('bad input is named', () => {
  expect(leaseRate({ ...offer, payment: -1 })).toEqual({ error: 'outOfRange', field: 'payment' });
  expect(leaseRate({ ...offer, downPayment: 35_000 }).error).toBe('downPaymentTooHigh');
});
