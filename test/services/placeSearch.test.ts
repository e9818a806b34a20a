import fc from 'fast-check';
import { countries, currencyCodes } from '@/engine';
import { translatorFor } from '@/shared/i18n/i18n';
import { LANGUAGES } from '@/shared/i18n/languages';
import { countryName, currencyName } from '@/shared/i18n/places';
import { findCountries, findCurrencies } from '@/shared/services/places/find';

/** The name with one letter dropped, doubled, replaced, or swapped with the next. */
function typosOf(name) {
  return [...name].flatMap((letter, at) => {
    const [before, after] = [name.slice(0, at), name.slice(at + 1)];
    const swapped = after.slice(0, 1) + letter + after.slice(1);
    return [after, letter + letter + after, `x${after}`, swapped].map((rest) => before + rest);
  });
}

describe.each(LANGUAGES)('searching in %s', (language) => {
  test.each([
    ['deutschland', 'DE'],
    ['Allemagne', 'DE'],
    ['osterreich', 'AT'],
    ['Oesterreich', 'AT'],
    ['TURKIYE', 'TR'],
    ['TÜRKİYE', 'TR'],
    ['Elveția', 'CH'],
    ['Elveţia', 'CH'],
    ['swizerland', 'CH'],
    ['Roma\u0302nia', 'RO'],
    ['  great   britain ', 'GB'],
    ['pays bas', 'NL'],
    ['holland', 'NL'],
    ['kibris', 'CY'],
    ['україна', 'UA'],
    ['ελλαδα', 'GR'],
  ])('"%s" finds only %s', (query, code) => {
    expect(findCountries(language, query)).toEqual([code]);
  });

  test('"uk" puts the United Kingdom before Ukraine', () => {
    expect(findCountries(language, 'uk')[0]).toBe('GB');
  });

  test('every code, alias and name of a country puts it first', () => {
    for (const { code, iso3, nativeNames, searchAliases } of countries) {
      const names = LANGUAGES.map((other) => countryName(translatorFor(other), code));
      for (const query of [code, iso3, ...names, ...nativeNames, ...searchAliases]) {
        expect([query, findCountries(language, query)[0]]).toEqual([query, code]);
      }
    }
  });

  test('every code and name of a currency puts it first', () => {
    for (const code of currencyCodes) {
      for (const query of [code, ...LANGUAGES.map((other) => currencyName(translatorFor(other), code))]) {
        expect([query, findCurrencies(language, query)[0]]).toEqual([query, code]);
      }
    }
  });

  test('the name of a country puts its currency first', () => {
    for (const { code, currency } of countries) {
      const query = countryName(translatorFor(language), code);
      expect([query, findCurrencies(language, query)[0]]).toEqual([query, currency]);
    }
  });
});

test('any one typo in an English name leaves the country among the first three', () => {
  const missed = countries.flatMap(({ code, name }) =>
    typosOf(name).filter((typo) => !findCountries('en', typo).slice(0, 3).includes(code)),
  );
  expect(missed).toEqual([]);
});

test('two letters match a code or the name on screen, and no name in another language', () => {
  expect(findCountries('en', 'ro')).toEqual(['RO', 'HR', 'ME']);
  expect(findCountries('fr', 'ro')).toEqual(['RO', 'GB', 'HR', 'ME']);
});

test.each(['japan', 'canada', 'brazil', 'usa', 'zzzz', '.*', '(', '12345'])(
  '"%s" finds no country',
  (query) => {
    expect(findCountries('en', query)).toEqual([]);
  },
);

test.each([
  ['zloty', ['PLN']],
  ['leu', ['MDL', 'RON']],
  ['Franken', ['CHF']],
  ['united states', ['USD']],
  ['Japon', ['JPY']],
  ['bulgaria', ['EUR']],
  ['forrint', ['HUF']],
])('"%s" finds the currencies %j', (query, codes) => {
  expect(findCurrencies('en', query)).toEqual(codes);
});

test('with no query, all are listed in the alphabet of the language', () => {
  const around = (language, code) => {
    const codes = findCountries(language, ' ');
    return codes.slice(codes.indexOf(code) - 1, codes.indexOf(code) + 2);
  };
  expect(around('en', 'DE')).toEqual(['FR', 'DE', 'GR']);
  expect(around('de', 'AT')).toEqual(['NO', 'AT', 'PL']);
  expect(around('ro', 'NL')).toEqual(['TR', 'NL', 'UA']);
  expect(findCountries('es', '')).toHaveLength(countries.length);
  expect(findCurrencies('it', '')).toHaveLength(currencyCodes.length);
});

test('any text gives a list with no repeats', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (query) => {
      const found = findCountries('de', query);
      expect(new Set(found).size).toBe(found.length);
    }),
  );
});

test('suggestions lead the whole list, and leave a search alone', () => {
  expect(findCountries('en', '', ['RO', 'DE', 'RO']).slice(0, 3)).toEqual(['RO', 'DE', 'AL']);
  expect(findCountries('en', '', ['RO'])).toHaveLength(countries.length);
  expect(findCountries('en', 'malta', ['RO'])).toEqual(['MT']);
});
