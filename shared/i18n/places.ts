import type { Translate } from './i18n';
import type places from './locales/en/places.json';

// Codes are data, so the compiler cannot check these keys. A test reads every one in every language.
type CodeIn<Group extends keyof typeof places> = keyof (typeof places)[Group];

/** The bare name, for a label or after a colon: inside a sentence it would need an article or a case. */
export function countryName(t: Translate, code: string): string {
  return t(`places.countries.${code as CodeIn<'countries'>}`);
}

export function currencyName(t: Translate, code: string): string {
  return t(`places.currencies.${code as CodeIn<'currencies'>}`);
}

/** What a saver should know beside the rate. It never repeats the profile's rate or allowance. */
export function interestNote(t: Translate, code: string): string {
  return t([`places.interestNotes.${code as CodeIn<'interestNotes'>}`, 'places.interestNotes.withheld']);
}
