import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '@/components/ui/Disclosure';
import { Caption, Text } from '@/components/ui/Text';
import { type SalaryCountry, salaryRules } from '@/engine';

export function Sources({ country }: { country: SalaryCountry }): ReactNode {
  const { t } = useTranslation();
  const sources = new Set(
    Object.values(salaryRules[country].figures).flatMap(({ source }) => source.split('; ')),
  );
  return (
    <Disclosure icon={BookOpen} title={t('salary.sources')} testID="sources">
      <Text variant="label">{t(`salary.scope.${country}`)}</Text>
      <Caption>{[...sources].join('\n')}</Caption>
    </Disclosure>
  );
}
