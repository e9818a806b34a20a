import { getLocales } from 'expo-localization';
import { countries } from '@/engine/countries';
import type { Settings } from '@/shared/entities/settings';
import { type Language, LANGUAGES } from '@/shared/i18n/languages';
import { currencyOf } from './places/profileToday';

/** For a device whose region is none of the app's countries. */
const LIKELIEST_COUNTRY: Record<Language, string> = {
  en: 'GB',
  ro: 'RO',
  it: 'IT',
  de: 'DE',
  fr: 'FR',
  es: 'ES',
};

/** What First run offers: the first language and the first region of the device that Florin knows. */
export function suggestedSettings(): Settings {
  const locales = getLocales();
  const [language = 'en'] = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  const [country] = locales.flatMap(({ regionCode }) => countries.filter(({ code }) => code === regionCode));
  const countryCode = country?.code ?? LIKELIEST_COUNTRY[language];
  return {
    language,
    countryCode,
    currency: currencyOf(countryCode),
    notificationsEnabled: true,
    onboarded: false,
  };
}
