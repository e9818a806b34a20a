import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupTitle, RowGroup } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { type CountryProfile, isSalaryCountry, salaryRules } from '@/engine';
import { type ToolId, toolLink, TOOLS } from '@/shared/config/tools';

const LINKED_TOOLS: readonly ToolId[] = ['vat', 'savings', 'salary', 'converter', 'economy', 'inflation'];

/** Opens a tool on this country's figures. The settings stay as they are. */
export function ToolLinks({ profile: { code } }: { profile: CountryProfile }): ReactNode {
  const { t } = useTranslation();
  const salarySupport = isSalaryCountry(code)
    ? t('countries.salaryRules', { year: salaryRules[code].taxYear })
    : t('countries.salaryUnsupported');
  return (
    <Stack>
      <GroupTitle>{t('countries.tools')}</GroupTitle>
      <RowGroup>
        {LINKED_TOOLS.map((id) => (
          <Row
            key={id}
            icon={TOOLS[id].icon}
            title={t(`tools.names.${id}`)}
            value={id === 'salary' ? salarySupport : undefined}
            testID={`open-${id}`}
            onPress={() => router.push(toolLink(id, { country: code }))}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}
