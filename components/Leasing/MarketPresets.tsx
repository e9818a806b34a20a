import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useValue } from '@/components/Form/useForm';
import { Flag } from '@/components/Places/Flag';
import { GroupTitle } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Caption } from '@/components/ui/Text';
import { leaseMarketsFor, leasePresets } from '@/engine';
import { countryName } from '@/shared/i18n/places';
import { size } from '@/shared/theme';
import type { PartProps } from './leasingCalculator';

/** One tap sets a market's conventions. The amounts and fees stay as they were typed. */
export function MarketPresets({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const chosen = useValue(calculator, 'market') ?? 'general';
  const { basis, sources } = leasePresets[chosen];
  const options = leaseMarketsFor({ countryCode: calculator.place.country.code }).map((value) => ({
    value,
    label: value === 'general' ? t('leasing.terms.general') : countryName(t, value),
    leading: value !== 'general' && <Flag country={value} size={size.icon} />,
  }));

  return (
    <Stack gap="md">
      <GroupTitle>{t('leasing.terms.market')}</GroupTitle>
      <Chips
        label={t('leasing.terms.market')}
        options={options}
        value={chosen}
        onChange={(market) => calculator.set({ market, ...leasePresets[market].conventions })}
      />
      <Notice testID="market-note" message={t(`leasing.markets.${chosen}`)}>
        <Caption>{t(`leasing.terms.${basis}`, { sources: sources.join(', ') })}</Caption>
      </Notice>
    </Stack>
  );
}
