import { draftsFrom } from '@/components/Form/drafts';
import { readForm } from '@/components/Form/readForm';
import {
  countries,
  currencyCodes,
  firstPair,
  isSalaryCountry,
  issuerOf,
  pairBank,
  parseNumber,
} from '@/engine';
import { formatFor } from '@/shared/i18n/format';
import { translatorFor } from '@/shared/i18n/i18n';
import { LANGUAGES } from '@/shared/i18n/languages';
import places from '@/shared/i18n/locales/en/places.json';
import { countryName, currencyName, interestNote } from '@/shared/i18n/places';
import { calculators } from '../support/calculators';

const AMOUNTS = [0, 0.05, 999, 1000, 1055.67, 12_345.6, 999_999_999_999.99];

/** A missing text comes back as its key. */
const isText = (text) => /^\p{Lu}|^\d/u.test(text) && !/places\.|\{\{|undefined/.test(text);

describe.each(LANGUAGES)('in %s', (language) => {
  const t = translatorFor(language);

  test('every country and currency has its texts', () => {
    const texts = [
      ...countries.flatMap(({ code }) => [countryName(t, code), interestNote(t, code)]),
      ...currencyCodes.flatMap((code) => [currencyName(t, code), countryName(t, issuerOf(code))]),
    ];
    expect(texts.filter((text) => !isText(text))).toEqual([]);
  });

  describe.each(countries)('and $code', (country) => {
    const format = formatFor(language, country.code);
    const { locale } = format;

    test('every formatted number, in every currency, parses back to itself', () => {
      const percents = [country.vatStandard, ...country.vatReduced, country.interestTax];
      const written = [
        ...percents.map((value) => ['percent', value, format.percent(value)]),
        ...[0.00005, 1.172, 5.0975, 19_500.5].map((value) => ['rate', value, format.rate(value)]),
        ...AMOUNTS.flatMap((value) => [
          ['amount', value, format.amount(value)],
          ...currencyCodes.map((currency) => ['amount', value, format.money(value, currency)]),
        ]),
      ];
      const misread = written.filter(
        ([kind, value, text]) => parseNumber({ text, kind, locale }).value !== value,
      );
      expect(misread).toEqual([]);
    });

    test('the calculators open on the country’s figures, in text that reads back when typed', () => {
      const { vatStandard, interestTax } = country;
      const filledIn = {
        vat: { ratePct: vatStandard },
        leasing: { vatPct: vatStandard },
        savings: { taxPct: interestTax },
      };
      for (const [tool, calculator] of Object.entries(calculators)) {
        const defaults = calculator.defaults({ country, currency: country.currency });
        const opened = readForm(calculator, draftsFrom(calculator.fields, defaults), locale);
        expect(opened.answer.values).toMatchObject(filledIn[tool] ?? {});

        const retyped = Object.entries(opened.fields).map(([name, { text, inOtherUnit }]) => [
          name,
          { text, inOtherUnit, locale },
        ]);
        expect(readForm(calculator, Object.fromEntries(retyped), locale).answer).toEqual(opened.answer);
      }
    });
  });
});

test.each(countries)('$code agrees with the salary rules, the converter and the English texts', (country) => {
  const { code, currency } = country;
  expect(isSalaryCountry(code)).toBe(country.salarySupported);
  expect(pairBank(firstPair({ countryCurrency: currency, currency })) ?? 'ECB').toBe(country.rateSource);
  expect(places.countries[code]).toBe(country.name);
  // The general note speaks of a final withholding, so any other system needs its own.
  expect(code in places.interestNotes || country.interestKind === 'final-withholding').toBe(true);
});
