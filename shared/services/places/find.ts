import { countries, currencyCodes, issuerOf } from '@/engine';
import { type Translate, translatorFor } from '@/shared/i18n/i18n';
import { type Language, LANGUAGES } from '@/shared/i18n/languages';
import { countryName, currencyName } from '@/shared/i18n/places';
import { createNameSearch, type Named, type NameSearch } from './nameSearch';

type NameOf = (t: Translate, code: string) => string;

/** The codes that match, best first. An empty query gives the suggested ones, then the rest by name. */
type Find = (language: Language, query: string, suggested?: readonly string[]) => string[];

/** Those that people most often think in, beside their country's own. */
export const MAJOR_CURRENCIES = ['EUR', 'GBP', 'CHF', 'USD'];

function inEveryLanguage(nameOf: NameOf, code: string): string[] {
  return LANGUAGES.map((language) => nameOf(translatorFor(language), code));
}

function namesOfCountry(code: string): string[] {
  const profile = countries.find((country) => country.code === code);
  const fromProfile = profile ? [profile.iso3, ...profile.nativeNames, ...profile.searchAliases] : [];
  return [code, ...inEveryLanguage(countryName, code), ...fromProfile];
}

function namesOfCurrency(code: string): string[] {
  const users = countries.filter((country) => country.currency === code).map((country) => country.code);
  return [
    code,
    ...inEveryLanguage(currencyName, code),
    ...[issuerOf(code), ...users].flatMap(namesOfCountry),
  ];
}

/** A language's list is sorted when it is first shown, and indexed when it is first searched. */
function finder(codes: readonly string[], nameOf: NameOf, otherNamesOf: (code: string) => string[]): Find {
  const lists: Partial<Record<Language, Named[]>> = {};
  const searches: Partial<Record<Language, NameSearch>> = {};

  function sortedIn(language: Language): Named[] {
    const t = translatorFor(language);
    const collator = new Intl.Collator(language);
    return codes
      .map((code) => ({ code, name: nameOf(t, code) }))
      .sort((a, b) => collator.compare(a.name, b.name));
  }

  return (language, typed, suggested = []) => {
    const list = (lists[language] ??= sortedIn(language));
    const query = typed.trim();
    if (query === '') return [...new Set([...suggested, ...list.map(({ code }) => code)])];
    return (searches[language] ??= createNameSearch(list, otherNamesOf))(query);
  };
}

export const findCountries = finder(
  countries.map(({ code }) => code),
  countryName,
  namesOfCountry,
);

export const findCurrencies = finder(currencyCodes, currencyName, namesOfCurrency);
