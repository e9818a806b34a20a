export const LANGUAGES = ['en', 'ro', 'it', 'de', 'fr', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A language is always offered under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ro: 'Română',
  it: 'Italiano',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

/** The countries in which each language is official; the first gives its usual number and date formats. */
const OFFICIAL_IN: Record<Language, readonly [string, ...string[]]> = {
  en: ['GB', 'IE', 'MT'],
  ro: ['RO', 'MD'],
  it: ['IT', 'CH'],
  de: ['DE', 'AT', 'BE', 'CH', 'LU'],
  fr: ['FR', 'BE', 'CH', 'LU'],
  es: ['ES'],
};

/** The locale follows the language. The country refines it only where that language is official. */
export function localeOf(language: Language, countryCode: string): string {
  const countries = OFFICIAL_IN[language];
  return `${language}-${countries.includes(countryCode) ? countryCode : countries[0]}`;
}
