import { isCountryCode, lease, LEASE_MARKETS, leaseMarketsFor, leasePresets } from '@/engine';

const car = { price: 35_000, downPayment: 7000, residual: 15_750, annualRatePct: 6, months: 36 };

test.each(LEASE_MARKETS)('the %s preset has valid terms, a basis and a source', (market) => {
  const { conventions, basis, sources } = leasePresets[market];
  expect(market === 'general' || isCountryCode(market)).toBe(true);
  expect(Object.keys(conventions)).toEqual(['rateType', 'timing', 'residualDue']);
  expect(lease({ ...car, ...conventions }).contract).toMatchObject(conventions);
  expect(['checked', 'assumed']).toContain(basis);
  expect(sources).not.toHaveLength(0);
});

test('the general preset is the defaults', () => {
  expect(lease({ ...car, ...leasePresets.general.conventions })).toEqual(lease(car));
});

test("the user's market comes first, or the general terms where it has no preset", () => {
  expect(leaseMarketsFor({ countryCode: 'IT' }).slice(0, 2)).toEqual(['IT', 'general']);
  expect(leaseMarketsFor({ countryCode: 'LV' })[0]).toBe('general');
});
