import { type CountryProfile, countryProfile } from '@/engine/countries';
import { today } from '@/shared/services/clock';

export function profileToday(code: string): CountryProfile {
  return countryProfile({ code, day: today() });
}

export function currencyOf(countryCode: string): string {
  return profileToday(countryCode).currency;
}
