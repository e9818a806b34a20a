import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countryOption } from '@/components/Places/options';
import { SearchBox } from '@/components/ui/SearchBox';
import { countries } from '@/engine';
import { findCountries } from '@/shared/services/places/find';
import { setCountry, useSettings } from '@/shared/stores/settings';
import { Step, type StepPosition } from './Step';

export function CountryStep(position: StepPosition): ReactNode {
  const { t } = useTranslation();
  const { language, countryCode } = useSettings();
  const [query, setQuery] = useState('');
  // Kept from the step's start, so that a row does not jump to the top when it is tapped.
  const [suggested] = useState([countryCode]);
  const options = findCountries(language, query, suggested).map((code) => countryOption(t, code));
  return (
    <Step
      {...position}
      title={t('welcome.countryTitle')}
      lead={t('welcome.countryLead')}
      search={
        <SearchBox
          label={t('places.searchCountries')}
          testID="country-search"
          value={query}
          onChangeText={setQuery}
        />
      }
      sections={[
        {
          title: t('places.countriesShown', { shown: options.length, total: countries.length }),
          items: options,
        },
      ]}
      value={countryCode}
      save={setCountry}
    />
  );
}
