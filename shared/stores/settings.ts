import type { Settings } from '@/shared/entities/settings';
import type { Language } from '@/shared/i18n/languages';
import { currencyOf } from '@/shared/services/places/profileToday';
import { changeData, type SaveError, useDataStore } from './useDataStore';

export function useSettings(): Settings {
  return useDataStore((state) => state.data.settings);
}

export function changeSettings(change: (settings: Settings) => Partial<Settings>): Promise<SaveError | null> {
  return changeData((data) => ({ ...data, settings: { ...data.settings, ...change(data.settings) } }));
}

/** A currency that was the old country's own follows the move. One that the user chose apart stays. */
export function currencyAfterMove(
  settings: Pick<Settings, 'countryCode' | 'currency'>,
  countryCode: string,
): string {
  return settings.currency === currencyOf(settings.countryCode) ? currencyOf(countryCode) : settings.currency;
}

export function setLanguage(language: Language): Promise<SaveError | null> {
  return changeSettings(() => ({ language }));
}

export function setCountry(countryCode: string): Promise<SaveError | null> {
  return changeSettings((settings) => ({ countryCode, currency: currencyAfterMove(settings, countryCode) }));
}

export function setCurrency(currency: string): Promise<SaveError | null> {
  return changeSettings(() => ({ currency }));
}
