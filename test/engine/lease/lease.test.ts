import fc from 'fast-check';

import { isFailure, lease, loan } from '@/engine';

import cases from '../../reference/lease.json';
import { anyAmount, anyPercent, anyTerm } from '../../support/arbitraries';
import { testReferenceCases } from '../../support/referenceCases';
import { expectSane } from '../../support/sane';
import { anyContract, cents, everydayLease } from './arbitraries';

const car = { price: 35_000, downPayment: 7000, residual: 15_750, annualRatePct: 6, months: 36 };
const sumOf = (rows, column) => rows.reduce((sum, row) => sum + cents(row[column]), 0);

testReferenceCases(cases, lease);

test('the cost is told in full', () => {
  const fees = { financedFees: 300, upfrontFees: 490, monthlyFees: 4.5, purchaseFee: 75 };
  expect(lease({ ...car, ...fees, annualRatePct: 0, timing: 'advance' })).toMatchObject({
    payment: 348.61,
    paymentWithFees: 353.11,
    dueAtSigning: 7843.11,
    totalIfReturned: 20_201.96,
    trueMonthlyCost: 561.17,
    totalFees: 1027,
    depreciation: 19_250,
  });
  expect(lease(car)).toMatchObject({ payment: 451.42, dueAtSigning: 7000, costOfCredit: 4001.12 });
  expect(lease(car).leasingFactor).toBeCloseTo(1.29, 2);
});

test('7,013 over 36 months on a price of 20,590 is an all-in factor of 0.95 (clevercardeals.com)', () => {
  const result = lease({ price: 20_590, downPayment: 1613, residual: 13_577, annualRatePct: 0, months: 36 });
  expect(result.totalIfReturned).toBe(7013);
  expect(result.allInFactor).toBeCloseTo(0.95, 2);
});

test('a rate of 0%, a residual of 0 and a term of one month all work', () => {
  expect(
    lease({ price: 30_000, downPayment: 6000, residual: 12_000, annualRatePct: 0, months: 36 }).payment,
  ).toBe(333.33);
  expect(lease({ ...car, residual: 0 }).payment).toBe(851.81);
  expect(lease({ ...car, months: 1 }).payment).toBe(12_390);
});

test('a single payment made at signing is no credit, so it has no APR', () => {
  expect(lease({ ...car, residual: 0, months: 1, timing: 'advance' })).toMatchObject({
    payment: 28_000,
    aprPct: null,
  });
});

test.each([
  [{ price: 1002, residual: 1002, annualRatePct: 3, months: 48 }, 2.51],
  [{ price: 1002, residual: 0, annualRatePct: 3, months: 1 }, 1004.51],
  [{ price: 1002, residual: 401, annualRatePct: 3, months: 1, residualDue: 'monthAfter' }, 604.51],
  [{ price: 1300.13, residual: 1300.13, annualRatePct: 48, months: 24, timing: 'advance' }, 50.01],
])('half a cent rounds up: %j', (input, payment) => {
  expect(lease({ ...input, downPayment: 0 }).payment).toBe(payment);
});

test.each([
  [{ downPayment: 35_000 }, 'downPaymentTooHigh', 'downPayment'],
  [{ downPayment: 36_000 }, 'downPaymentTooHigh', 'downPayment'],
  [{ residual: 34_000 }, 'nothingToPay', 'residual'],
  [{ residual: 28_000, annualRatePct: 0 }, 'nothingToPay', 'residual'],
  [{ price: 1e12, annualRatePct: 100, months: 600, monthlyFees: 1e11 }, 'resultTooLarge', undefined],
])('%j is refused as %s', (change, error, field) => {
  expect(lease({ ...car, ...change })).toEqual({ error, field });
});

test.each([
  ...['price', 'downPayment', 'residual', 'financedFees', 'upfrontFees', 'monthlyFees', 'purchaseFee'].map(
    (field) => [field, [-1, NaN, 1e12 + 1]],
  ),
  ['annualRatePct', [-1, NaN, 100.01]],
  ['months', [0, 1.5, 601]],
  ...['rateType', 'timing', 'residualDue'].map((field) => [field, ['other']]),
])('%s out of range is named', (field, values) => {
  for (const value of values)
    expect(lease({ ...car, [field]: value })).toEqual({ error: 'outOfRange', field });
});

test('without a residual, the payment is that of a loan', () => {
  fc.assert(
    fc.property(anyAmount, anyPercent, anyTerm, (price, annualRatePct, months) => {
      const { payment = 0 } = lease({ price, downPayment: 0, residual: 0, annualRatePct, months });
      expect(payment).toBe(loan({ principal: price, annualRatePct, months }).payment);
    }),
  );
});

test('every schedule has equal payments, ends on the residual and sums to its totals', () => {
  const anyLease = fc
    .tuple(anyContract, anyPercent)
    .map(([contract, annualRatePct]) => ({ ...contract, annualRatePct }));
  fc.assert(
    fc.property(fc.oneof(everydayLease, anyLease), (input) => {
      const result = lease(input);
      expectSane(result);
      // Past this, cents(amount) in the test itself can be a cent out.
      if (isFailure(result) || result.totalIfBought > 1e13) return;

      const { schedule, contract } = result;
      let balance = cents(contract.price) - cents(contract.downPayment) + cents(contract.financedFees);
      const wrongRows = schedule.filter((row) => {
        balance -= cents(row.principal);
        const addsUp = cents(row.interest) + cents(row.principal) === cents(row.payment);
        return !addsUp || row.payment !== result.payment || cents(row.balance) !== balance || balance < 0;
      });
      expect(wrongRows).toEqual([]);
      expect(schedule).toHaveLength(input.months);
      expect(schedule.at(-1).balance).toBe(input.residual);
      expect(sumOf(schedule, 'interest')).toBe(cents(result.totalInterest));
      expect(cents(result.totalIfReturned)).toBe(
        sumOf(schedule, 'payment') +
          cents(contract.downPayment) +
          cents(contract.upfrontFees) +
          input.months * cents(contract.monthlyFees),
      );
      expect(cents(result.totalIfBought)).toBe(
        cents(result.depreciation) +
          cents(input.residual) +
          cents(result.totalInterest) +
          cents(result.totalFees),
      );
    }),
  );
});

test('an everyday schedule charges each month the interest on what is owed', () => {
  fc.assert(
    fc.property(everydayLease, (input) => {
      const { schedule, payment } = lease(input);
      const rate =
        input.rateType === 'nominal'
          ? input.annualRatePct / 1200
          : (1 + input.annualRatePct / 100) ** (1 / 12) - 1;
      const gaps = schedule.map((row) => {
        const owed = row.balance + row.principal - (input.timing === 'advance' ? payment : 0);
        return row.interest - owed * rate;
      });
      const extraMonth = input.residualDue === 'monthAfter' ? (input.residual * rate) / (1 + rate) : 0;
      expect(Math.abs(gaps.pop() - extraMonth)).toBeLessThan(4);
      expect(Math.max(...gaps.map(Math.abs))).toBeLessThan(0.00501);
    }),
  );
});

test('rounding does not snowball at a high rate over fifty years', () => {
  const { schedule } = lease({ price: 100_000, downPayment: 0, residual: 0, annualRatePct: 30, months: 600 });
  expect(Math.min(...schedule.map((row) => row.interest))).toBeGreaterThan(0);
});
