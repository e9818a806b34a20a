import * as z from 'zod';
import data from '@/assets/data/countries.json';
import flags from '@/assets/data/flags.json';
import { countries, countryProfile, currencyCodes, isCountryCode, issuerOf } from '@/engine';

const day = z.iso.date();
const text = z.string().regex(/^\S(.*\S)?$/);
const rate = z.number().min(0).max(100).multipleOf(0.001);
const vatRate = rate.positive();
const sourceId = z.enum(Object.keys(data.sources));
const evidence = z.strictObject({
  sources: z.array(sourceId).min(1),
  confidence: z.enum(['confirmed', 'older-source', 'recalled']),
});
const change = (field, value) =>
  z.strictObject({ from: day, field: z.literal(field), value, source: sourceId });

const profileSchema = z.strictObject({
  code: z.string().regex(/^[A-Z]{2}$/),
  iso3: z.string().regex(/^[A-Z]{3}$/),
  name: text,
  currency: z.enum(Intl.supportedValuesOf('currency')),
  vatStandard: vatRate,
  vatReduced: z.array(vatRate),
  interestTax: rate,
  salarySupported: z.boolean(),
  rateSource: z.enum(['ECB', 'BNR']),
  eu: z.boolean(),
  nativeNames: z.array(text).min(1),
  searchAliases: z.array(text),
  vatSince: day.nullable(),
  interestKind: z.enum(['final-withholding', 'flat', 'progressive', 'none', 'wealth-based']),
  interestAllowance: z.number().positive().nullable(),
  evidence: z.strictObject({ vatStandard: evidence, vatReduced: evidence, interestTax: evidence }),
  upcoming: z.array(
    z.union([
      change('vatStandard', vatRate),
      change('vatReduced', z.array(vatRate)),
      change('interestTax', rate),
    ]),
  ),
});

const codesWhere = (holds) => countries.filter(holds).map(({ code }) => code);

describe('the bundled data', () => {
  test.each(countries)('$code fits the schema and agrees with itself', (profile) => {
    expect(profileSchema.safeParse(profile).error?.issues).toBeUndefined();

    const vatRates = [profile.vatStandard, ...profile.vatReduced];
    expect(vatRates).toEqual([...new Set(vatRates)].sort((a, b) => b - a));
    expect(profile.interestTax === 0).toBe(['none', 'wealth-based'].includes(profile.interestKind));
  });

  test('has at least 39 countries, each once, with all of the EU', () => {
    expect(countries.length).toBeGreaterThanOrEqual(39);
    expect(new Set(countries.map(({ code }) => code)).size).toBe(countries.length);
    expect(new Set(countries.map(({ iso3 }) => iso3)).size).toBe(countries.length);
    expect(codesWhere(({ eu }) => eu)).toHaveLength(27);
    expect(codesWhere(({ salarySupported }) => salarySupported)).toEqual([
      'DE',
      'ES',
      'FR',
      'GB',
      'IT',
      'RO',
    ]);
  });

  test('is dated, and every source has a title and a web address and is cited', () => {
    const source = z.strictObject({ name: text, title: text, date: day.nullable(), url: z.httpUrl() });
    expect(
      z.object({ asOf: day, sources: z.record(text, source) }).safeParse(data).error?.issues,
    ).toBeUndefined();

    const cited = countries.flatMap((profile) => [
      ...Object.values(profile.evidence).flatMap(({ sources }) => sources),
      ...profile.upcoming.map(({ source }) => source),
    ]);
    expect(Object.keys(data.sources).filter((id) => !cited.includes(id))).toEqual([]);
  });

  test('has a flag for each country and currency, and no other (npx tsx scripts/flags.ts)', () => {
    const needed = new Set([...countries.map(({ code }) => code), ...currencyCodes.map(issuerOf)]);
    expect(Object.keys(flags.shapes)).toEqual([...needed].sort());
    expect(Object.values(flags.shapes).join()).not.toMatch(/\bid=|url\(/);
  });
});

describe('an enacted change', () => {
  test('applies from its day, and is then no longer upcoming', () => {
    expect(countryProfile({ code: 'GB', day: '2027-04-06' })).toMatchObject({
      interestTax: 22,
      upcoming: [],
    });
    expect(countryProfile({ code: 'GB', day: '2027-04-05' })).toMatchObject({
      interestTax: 20,
      upcoming: [{ from: '2027-04-06', value: 22 }],
    });
  });

  test('brings its own date and source, whatever the order in the file', () => {
    const upcoming = [
      { from: '2031-01-01', field: 'vatStandard', value: 23, source: 'second-act' },
      { from: '2030-01-01', field: 'vatStandard', value: 22, source: 'first-act' },
      { from: '2030-01-01', field: 'vatReduced', value: [9], source: 'first-act' },
    ];
    jest.isolateModules(() => {
      jest.doMock('@/assets/data/countries.json', () => ({ countries: [{ ...countries[0], upcoming }] }));
      const edited = jest.requireActual('@/engine/countries');
      expect(edited.countryProfile({ code: countries[0].code, day: '2031-06-01' })).toMatchObject({
        vatStandard: 23,
        vatReduced: [9],
        vatSince: '2031-01-01',
        evidence: { vatStandard: { sources: ['second-act'] }, vatReduced: { sources: ['first-act'] } },
      });
    });
  });
});

test.each([
  ['GB', true],
  ['UK', false],
  ['de', false],
  ['', false],
  ['constructor', false],
])('isCountryCode(%j) is %s', (code, expected) => {
  expect(isCountryCode(code)).toBe(expected);
});
