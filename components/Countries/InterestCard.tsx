import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { CountryProfile } from '@/engine';
import { TOOLS } from '@/shared/config/tools';
import { interestNote } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import { TaxCard } from './TaxCard';

export function InterestCard({ profile }: { profile: CountryProfile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, currency, interestTax, interestKind, interestAllowance } = profile;
  return (
    <TaxCard
      profile={profile}
      figures={['interestTax']}
      icon={TOOLS.savings.icon}
      title={t('countries.figures.interestTax')}
      subtitle={t(`countries.interestKinds.${interestKind}`)}
    >
      <Columns minWidth="content" gap="md">
        <Stat name="interestTax" label={t('countries.rate')} text={format.percent(interestTax)} />
        {interestAllowance !== null && (
          <Stat
            name="interestAllowance"
            label={t('countries.allowance')}
            text={format.money(interestAllowance, currency)}
          />
        )}
      </Columns>
      <Text variant="label" color="textMuted" testID="interest-note">
        {interestNote(t, code)}
      </Text>
    </TaxCard>
  );
}
