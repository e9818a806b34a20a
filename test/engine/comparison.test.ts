import fc from 'fast-check';

import {
  compare,
  COMPOUNDINGS,
  isFailure,
  lease,
  leaseFigures,
  loan,
  loanFigures,
  savings,
  savingsFigures,
} from '@/engine';

import { anyAmount, anyPercent } from '../support/arbitraries';
import { expectSane } from '../support/sane';

const tables = { BNR: { date: '2027-01-06', rates: { EUR: 5 } } };
const car = { price: 35_000, downPayment: 7000, residual: 15_750, annualRatePct: 6, months: 36 };
const carInLei = { price: 175_000, downPayment: 35_000, residual: 78_750, annualRatePct: 5 };

const offer = (change, rest) => ({
  figures: leaseFigures(lease({ ...car, ...change })),
  currency: 'EUR',
  ...rest,
});

function borrowing(change) {
  const input = { principal: 10_000, annualRatePct: 6, months: 48, ...change };
  return { figures: loanFigures(input, loan(input)), currency: 'EUR' };
}

function plan(change) {
  const input = {
    initial: 10_000,
    monthly: 0,
    annualRatePct: 5,
    years: 10,
    compounding: 'yearly',
    taxPct: 26,
    ...change,
  };
  return { figures: savingsFigures(input, savings(input)), currency: 'EUR' };
}

const comparing = (tool, candidates, rest) => compare({ tool, candidates, currency: 'EUR', tables, ...rest });
const winnersOf = ({ verdicts }) => verdicts.map(({ measure, winners }) => [measure, ...winners]);
const valuesOf = ({ rows }, measure) => rows.find((row) => row.measure === measure).values;

describe('leases', () => {
  test('over one term the totals decide, and buying and returning can have different winners', () => {
    const result = comparing('leasing', [offer(), offer({ residual: 19_000, annualRatePct: 7 })]);
    expect(winnersOf(result).slice(0, 2)).toEqual([
      ['totalIfBought', 0],
      ['totalIfReturned', 1],
    ]);
    const [first, second] = valuesOf(result, 'totalIfBought');
    expect(result.verdicts[0].lead).toBeCloseTo(second - first, 6);
    expect(result.shared.map(({ measure }) => measure)).toEqual(['price', 'months']);
    expect(result.ranksTotals).toBe(true);
  });

  test('a short term does not win on its smaller total', () => {
    const result = comparing('leasing', [offer({ months: 24, annualRatePct: 8 }), offer()]);
    expect(winnersOf(result)).toEqual([
      ['trueMonthlyCost', 1],
      ['aprPct', 1],
    ]);
    expect(valuesOf(result, 'months')).toEqual([24, 36]);
    expect(result.ranksTotals).toBe(false);
  });

  test('other currencies are converted before they are ranked', () => {
    const result = comparing('leasing', [offer(), offer(carInLei, { currency: 'RON' })]);
    expect(result).toMatchObject({ currency: 'EUR', rateDate: '2027-01-06', ranksTotals: true });
    expect(winnersOf(result)[0]).toEqual(['totalIfBought', 1]);
  });

  test("a user's currency that has no rate gives way to one of the offers'", () => {
    const offers = [offer(carInLei, { currency: 'RON' }), offer()];
    expect(comparing('leasing', offers, { currency: 'ALL' }).currency).toBe('RON');
  });

  test('offers that share a currency stay in it', () => {
    expect(comparing('leasing', [offer(), offer()], { currency: 'RON' })).toMatchObject({
      currency: 'EUR',
      rateDate: null,
    });
  });

  test('without a rate, amounts stay as they are and only the APR decides', () => {
    const result = comparing('leasing', [offer(), offer(carInLei, { currency: 'RON' })], { tables: {} });
    expect(result.currency).toBeNull();
    expect(valuesOf(result, 'price')).toEqual([35_000, 175_000]);
    expect(winnersOf(result)).toEqual([['aprPct', 1]]);
  });

  test('VAT is added to a business offer only beside a consumer one', () => {
    const business = offer({ price: 33_000 }, { excludedVatPct: 19 });
    const mixed = comparing('leasing', [business, offer()]);
    expect(valuesOf(mixed, 'price')).toEqual([39_270, 35_000]);
    expect(winnersOf(mixed)[0]).toEqual(['totalIfBought', 1]);
    expect(valuesOf(comparing('leasing', [business, offer({}, { excludedVatPct: 19 })]), 'price')).toEqual([
      33_000, 35_000,
    ]);
  });

  test('equal offers tie, and one alone is not ranked', () => {
    expect(comparing('leasing', [offer(), offer()]).verdicts[0]).toMatchObject({ winners: [0, 1], lead: 0 });
    expect(comparing('leasing', [offer()]).verdicts).toEqual([]);
  });

  test('the APR is not ranked when an offer has none', () => {
    const result = comparing('leasing', [offer(), offer({ months: 1, residual: 0, timing: 'advance' })]);
    expect(winnersOf(result)).toEqual([['trueMonthlyCost', 0]]);
  });
});

describe('loans', () => {
  test('fees can outweigh a lower rate', () => {
    const result = comparing('loan', [borrowing({ annualRatePct: 5, upfrontFees: 400 }), borrowing()]);
    expect(winnersOf(result)).toEqual([
      ['totalCost', 1],
      ['aprPct', 1],
    ]);
  });

  test.each([{ principal: 5000 }, { months: 12 }])('with %j on one side, only the APR decides', (change) => {
    expect(winnersOf(comparing('loan', [borrowing({ ...change, annualRatePct: 9 }), borrowing()]))).toEqual([
      ['aprPct', 1],
    ]);
  });
});

describe('savings', () => {
  test('the highest net value wins, and the net return where deposits differ', () => {
    expect(winnersOf(comparing('savings', [plan(), plan({ annualRatePct: 4, taxPct: 0 })]))[0]).toEqual([
      'net',
      1,
    ]);
    expect(winnersOf(comparing('savings', [plan(), plan({ annualRatePct: 4, monthly: 500 })]))).toEqual([
      ['netReturnPct', 0],
    ]);
  });

  test('the net return is the effective rate after tax', () => {
    expect(plan().figures.netReturnPct).toBeCloseTo(5 * 0.74, 4);
    const monthly = plan({ monthly: 100, annualRatePct: 12, compounding: 'monthly', taxPct: 0, years: 50 });
    expect(monthly.figures.netReturnPct).toBeCloseTo(100 * (1.01 ** 12 - 1), 4);
    expect(plan({ initial: 0 }).figures.netReturnPct).toBeNull();
  });

  test('any plan has sane figures', () => {
    const anyPlan = fc.record({
      initial: anyAmount,
      monthly: anyAmount,
      annualRatePct: anyPercent,
      taxPct: anyPercent,
      years: fc.integer({ min: 1, max: 50 }),
      compounding: fc.constantFrom(...COMPOUNDINGS),
    });
    fc.assert(
      fc.property(anyPlan, (input) => {
        fc.pre(!isFailure(savings(input)));
        expectSane(comparing('savings', [plan(input), { ...plan(), currency: 'RON' }], { currency: 'RON' }));
      }),
    );
  });
});
