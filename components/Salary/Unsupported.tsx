import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { visitCountry } from '@/components/Calculator/usePlace';
import { CountryChip } from '@/components/Places/CountryChip';
import { Flag } from '@/components/Places/Flag';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { salaryCountries, salaryRules } from '@/engine';
import { TOOLS } from '@/shared/config/tools';
import { countryName } from '@/shared/i18n/places';

export function Unsupported({ country }: { country: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const offered = salaryCountries
    .map((code) => ({ code, name: countryName(t, code) }))
    .sort((a, b) => a.name.localeCompare(b.name, i18n.language));
  return (
    <Screen title={t('tools.names.salary')} actions={<CountryChip value={country} onChange={visitCountry} />}>
      <EmptyState
        icon={TOOLS.salary.icon}
        title={t('salary.unsupported.title', { country: countryName(t, country) })}
        message={t('salary.unsupported.message')}
        testID="unsupported"
      />
      <RowGroup>
        {offered.map(({ code, name }) => (
          <Row
            key={code}
            leading={<Flag country={code} />}
            title={name}
            value={salaryRules[code].currency}
            testID={`option-${code}`}
            onPress={() => visitCountry(code)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
