import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatch } from '@/components/ui/NoMatch';
import { ListScreen } from '@/components/ui/ListScreen';
import { SearchBox } from '@/components/ui/SearchBox';
import { countries } from '@/engine';
import { findCountries } from '@/shared/services/places/find';
import { profileToday } from '@/shared/services/places/profileToday';
import { useSettings } from '@/shared/stores/settings';
import { CountryRow } from './CountryRow';
import { SortChips } from './SortChips';
import { sorted, type Sorting } from './sorting';

export function CountriesScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const [query, setQuery] = useState('');
  const [sorting, setSorting] = useState<Sorting>({ column: 'name', descending: false });
  const profiles = sorted(findCountries(language, query).map(profileToday), sorting);
  return (
    <ListScreen
      title={t('countries.title')}
      above={
        <>
          <SearchBox
            label={t('places.searchCountries')}
            testID="country-search"
            value={query}
            onChangeText={setQuery}
          />
          <SortChips sorting={sorting} onChange={setSorting} />
        </>
      }
      sections={[
        {
          title: t('places.countriesShown', { shown: profiles.length, total: countries.length }),
          items: profiles,
        },
      ]}
      keyOf={({ code }) => code}
      renderRow={(profile) => <CountryRow profile={profile} />}
      empty={<NoMatch />}
      disclaimer
    />
  );
}
