import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Flag } from '@/components/Places/Flag';
import { Inline } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Caption, Text } from '@/components/ui/Text';
import type { CountryProfile } from '@/engine';
import { countryName } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import { styles } from './CountryRow.styles';
import { RATE_COLUMNS } from './sorting';

export const CountryRow = memo(function CountryRow({ profile }: { profile: CountryProfile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, currency } = profile;
  const name = countryName(t, code);
  const rates = RATE_COLUMNS.map((column) => ({
    column,
    label: t(`countries.columns.${column}`),
    text: format.percent(profile[column]),
  }));
  return (
    <Row
      leading={<Flag country={code} />}
      title={name}
      subtitle={currency}
      label={[name, currency, ...rates.map(({ label, text }) => `${label} ${text}`)].join(', ')}
      aside={
        <Inline wrap justify="flex-end">
          {rates.map(({ column, label, text }) => (
            <View key={column} style={column === 'interestTax' && styles.lastColumn}>
              <Text weight="semibold" align="right" tabular>
                {text}
              </Text>
              <Caption align="right">{label}</Caption>
            </View>
          ))}
        </Inline>
      }
      trailing={null}
      testID={`country-${code}`}
      onPress={() => router.push(`/countries/${code}`)}
    />
  );
});
