import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { type CountryProfile, countryProfile, currencyCodes, isCountryCode } from '@/engine';
import { today } from '@/shared/services/clock';
import { currencyAfterMove, useSettings } from '@/shared/stores/settings';

export interface Place {
  country: CountryProfile;
  currency: string;
  /** The route names another country or currency than the settings do. */
  isOneOff: boolean;
}

/** Moves this screen alone to another country. The settings stay as they are. */
export function visitCountry(code: string): void {
  router.setParams({ country: code });
}

/** The country and currency that a tool works in: the route's, or else the user's own. */
export function usePlace(): Place {
  const settings = useSettings();
  const params = useLocalSearchParams();
  const [askedCountry = '', askedCurrency = ''] = [params.country, params.currency].map((param) =>
    String(param).toUpperCase(),
  );
  const code = isCountryCode(askedCountry) ? askedCountry : settings.countryCode;
  const currency = currencyCodes.includes(askedCurrency) ? askedCurrency : currencyAfterMove(settings, code);
  const isOneOff = code !== settings.countryCode || currency !== settings.currency;
  const day = today();
  return useMemo(
    () => ({ country: countryProfile({ code, day }), currency, isOneOff }),
    [code, day, currency, isOneOff],
  );
}
