import { lease, leaseAgainstLoan, leaseVat, loan } from '@/engine';

const offer = lease({ price: 35_000, downPayment: 7000, residual: 15_750, annualRatePct: 6, months: 36 });

describe('leaseAgainstLoan', () => {
  test('the loan covers the price less the down payment, over the same term', () => {
    const result = leaseAgainstLoan({ lease: offer, loanRatePct: 6, loanFees: 200 });
    const { totalInterest } = loan({ principal: 28_000, annualRatePct: 6, months: 36 });
    expect(result.payment).toBe(851.81);
    expect(result.totalPaid).toBeCloseTo(35_200 + totalInterest, 6);
    expect(result.saving).toBeCloseTo(39_001.12 - result.totalPaid, 6);
    expect(result.aprPct).toBeGreaterThan(offer.aprPct);
  });

  test('a dear loan loses', () => {
    expect(leaseAgainstLoan({ lease: offer, loanRatePct: 12 }).saving).toBeLessThan(0);
  });

  test('a rate out of range is named', () => {
    expect(leaseAgainstLoan({ lease: offer, loanRatePct: 101 })).toEqual({
      error: 'outOfRange',
      field: 'loanRatePct',
    });
  });
});

describe('leaseVat', () => {
  test('VAT is added to a business offer', () => {
    expect(leaseVat({ lease: offer, vatBasis: 'excluded', vatPct: 19 })).toMatchObject({
      payment: { net: 451.42, gross: 537.19 },
      totalIfBought: { net: 39_001.12, gross: 46_411.33 },
    });
  });

  test('VAT is taken out of a consumer offer', () => {
    expect(leaseVat({ lease: offer, vatBasis: 'included', vatPct: 19 }).payment).toEqual({
      net: 379.34,
      vat: 72.08,
      gross: 451.42,
    });
  });
});
