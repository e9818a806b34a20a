import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupTitle, RowGroup } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { countryName } from '@/shared/i18n/places';
import { useSettings } from '@/shared/stores/settings';

export function CountriesGroup(): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useSettings();
  return (
    <Stack>
      <GroupTitle>{t('settings.taxRates')}</GroupTitle>
      <RowGroup>
        <Row
          role="link"
          icon={Percent}
          title={t('settings.profile')}
          value={countryName(t, countryCode)}
          testID="open-profile"
          onPress={() => router.push(`/countries/${countryCode}`)}
        />
        <Row
          role="link"
          icon={Globe}
          title={t('settings.allCountries')}
          testID="open-countries"
          onPress={() => router.push('/countries')}
        />
      </RowGroup>
    </Stack>
  );
}
