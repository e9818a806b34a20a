import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import type { CountryProfile } from '@/engine';
import { TOOLS } from '@/shared/config/tools';
import { useFormat } from '@/shared/i18n/useFormat';
import { ratesText } from './profileSummary';
import { TaxCard } from './TaxCard';

const FIGURES = ['vatStandard', 'vatReduced'] as const;

export function VatCard({ profile }: { profile: CountryProfile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { vatSince } = profile;
  return (
    <TaxCard
      profile={profile}
      figures={FIGURES}
      icon={TOOLS.vat.icon}
      title={t('countries.vat')}
      subtitle={vatSince ? t('countries.vatSince', { date: format.date(vatSince) }) : undefined}
    >
      <Columns minWidth="content" gap="md">
        {FIGURES.map((figure) => (
          <Stat
            key={figure}
            name={figure}
            label={t(`countries.figures.${figure}`)}
            text={ratesText(profile[figure], t, format)}
          />
        ))}
      </Columns>
    </TaxCard>
  );
}
