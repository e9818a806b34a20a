import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker } from '@/components/ui/Picker';
import { currencyOf } from '@/shared/services/places/profileToday';
import { findCurrencies, MAJOR_CURRENCIES } from '@/shared/services/places/find';
import { useSettings } from '@/shared/stores/settings';
import { currencyOption } from './options';
import type { PlacePickerProps } from './props';

export function CurrencyPicker({ open, ...picker }: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const { language, countryCode, currency } = useSettings();
  if (!open) return null;
  const suggested = [picker.value ?? currency, currency, currencyOf(countryCode), ...MAJOR_CURRENCIES];
  return (
    <Picker
      {...picker}
      title={t('places.chooseCurrency')}
      searchLabel={t('places.searchCurrencies')}
      searchTestID="currency-search"
      search={(query) => findCurrencies(language, query, suggested).map((code) => currencyOption(t, code))}
    />
  );
}
