import fc from 'fast-check';

import { checkOffer, lease } from '@/engine';

import { anyAmount, anyPercent } from '../../support/arbitraries';
import { expectSane } from '../../support/sane';
import { anyContract, everydayLease } from './arbitraries';

// Published offers; test/reference/lease.json gives their origins.
const mg = { price: 13_995, downPayment: 3000, residual: 4296.59, months: 48, payment: 221.4 };
const mokka = { price: 27_045, downPayment: 4725, residual: 10_000, payment: 363.47, printedRatePct: 7.5 };
const mazda = {
  price: 17_900,
  downPayment: 4760,
  residual: 10_150,
  months: 36,
  payment: 144.85,
  printedRatePct: 4.99,
};
const cupra = {
  price: 34_541.71,
  downPayment: 7693.71,
  residual: 23_290.19,
  months: 48,
  payment: 220,
  upfrontFees: 939.68,
};

const changesFor = (input) => checkOffer(input).printedRate.matchingTerms.map(({ changes }) => changes);

test('without a printed rate it gives the rate, the APR and the totals', () => {
  const result = checkOffer(cupra);
  expect(result).toMatchObject({ totalIfBought: 42_483.58, hiddenDiscount: 0, printedRate: null });
  expect(result.annualRatePct).toBeCloseTo(6.95, 2);
  expect(result.schedule.at(-1).balance).toBe(cupra.residual);
});

test('a printed rate that gives the payment is confirmed', () => {
  expect(checkOffer({ ...cupra, printedRatePct: 6.95 }).printedRate).toMatchObject({
    verdict: 'matches',
    payment: 220,
  });
});

test('a printed rate that holds the fees is recognised as the APR', () => {
  expect(checkOffer({ ...cupra, printedRatePct: 8.34 }).printedRate.verdict).toBe('isApr');
});

test.each([
  ['a British PCP', { ...mg, printedRatePct: 12.9 }, { rateType: 'effective', residualDue: 'monthAfter' }],
  [
    '47 payments in a 48-month term',
    { ...mokka, months: 48 },
    { rateType: 'effective', residualDue: 'monthAfter', months: 47 },
  ],
  [
    'a fee that is financed',
    { ...mazda, upfrontFees: 399 },
    { residualDue: 'monthAfter', financedFees: 399, upfrontFees: 0 },
  ],
  [
    'a payment quoted with its monthly fee',
    { ...mazda, residualDue: 'monthAfter', financedFees: 399, monthlyFees: 4.5, payment: 149.35 },
    { payment: 144.85 },
  ],
])('it names the terms of %s', (_title, input, changes) => {
  expect(changesFor(input)).toEqual([changes]);
});

test('it leaves out a term that makes no difference', () => {
  const hirePurchase = {
    price: 750,
    downPayment: 0,
    residual: 0,
    months: 12,
    payment: 66.86,
    printedRatePct: 15,
  };
  expect(changesFor(hirePurchase)).toEqual([{ timing: 'advance' }]);
});

test('where no terms fit, it sizes the gap as a fee at signing', () => {
  expect(checkOffer({ ...mg, printedRatePct: 6.72 }).printedRate).toMatchObject({
    verdict: 'dearer',
    payment: 183.59,
    monthlyGap: 37.81,
  });
  expect(checkOffer({ ...mazda, residualDue: 'monthAfter' }).printedRate.gapAtSigning).toBeCloseTo(399, 0);
});

test('payments that add up to less than the price are a hidden discount, but rounding is not', () => {
  const subsidised = checkOffer({
    price: 42_000,
    downPayment: 0,
    residual: 24_000,
    payment: 399,
    months: 36,
  });
  expect(subsidised.hiddenDiscount).toBe(3636);
  expect(subsidised.annualRatePct).toBeLessThan(0);
  expect(
    checkOffer({ price: 30_000, downPayment: 6000, residual: 12_000, payment: 333.33, months: 36 })
      .hiddenDiscount,
  ).toBe(0);
});

test.each([0, 22_140])('no rate fits a payment of %d', (payment) => {
  expect(checkOffer({ ...mg, payment })).toEqual({ error: 'noRate', field: 'payment' });
});

test('an offer read with the default conventions is explained, and applying the terms settles it', () => {
  fc.assert(
    fc.property(everydayLease, ({ rateType, timing, residualDue, ...figures }) => {
      const { payment } = lease({ ...figures, rateType, timing, residualDue });
      const offer = { ...figures, payment, printedRatePct: figures.annualRatePct };
      expect(['matches', 'otherTerms']).toContain(checkOffer(offer).printedRate.verdict);
      for (const changes of changesFor(offer)) {
        expect(checkOffer({ ...offer, ...changes }).printedRate.verdict).toBe('matches');
      }
    }),
  );
});

test('any input gives a sane result or an error', () => {
  fc.assert(
    fc.property(
      anyContract,
      anyAmount,
      anyPercent,
      anyPercent,
      (contract, payment, annualRatePct, printedRatePct) => {
        expectSane(checkOffer({ ...contract, payment, printedRatePct }));
        expectSane(
          checkOffer({ ...contract, payment: lease({ ...contract, annualRatePct }).payment, printedRatePct }),
        );
      },
    ),
  );
});
