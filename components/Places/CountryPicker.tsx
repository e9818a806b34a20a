import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker } from '@/components/ui/Picker';
import { findCountries } from '@/shared/services/places/find';
import { useSettings } from '@/shared/stores/settings';
import { countryOption } from './options';
import type { PlacePickerProps } from './props';

export function CountryPicker({ open, ...picker }: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const { language, countryCode } = useSettings();
  if (!open) return null;
  const suggested = [picker.value ?? countryCode, countryCode];
  return (
    <Picker
      {...picker}
      title={t('places.chooseCountry')}
      searchLabel={t('places.searchCountries')}
      searchTestID="country-search"
      search={(query) => findCountries(language, query, suggested).map((code) => countryOption(t, code))}
    />
  );
}
