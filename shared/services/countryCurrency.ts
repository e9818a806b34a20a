import { countryProfile } from '@/engine/countries';
import { today } from './clock';

export function currencyOf(countryCode: string): string {
  return countryProfile({ code: countryCode, day: today() }).currency;
}
