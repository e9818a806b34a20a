import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BreakdownRow } from '@/components/ui/Breakdown';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { PersonalData } from '@/shared/entities/personalData';
import { LANGUAGE_NAMES } from '@/shared/i18n/languages';
import { countryName } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';

/** Enough to tell one backup from another before it replaces everything. */
export function BackupContents({ backup: { settings, ...lists } }: { backup: PersonalData }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const choices = [
    LANGUAGE_NAMES[settings.language],
    countryName(t, settings.countryCode),
    settings.currency,
  ];
  const filled = (Object.keys(lists) as (keyof typeof lists)[]).filter((list) => lists[list].length > 0);
  return (
    <Card title={choices.join(' · ')}>
      <Stack gap="xs">
        {filled.map((list) => (
          <BreakdownRow
            key={list}
            name={list}
            label={t(`backup.parts.${list}`)}
            text={format.number(lists[list].length)}
          />
        ))}
        {filled.length === 0 && <Text color="textMuted">{t('backup.restore.noEntries')}</Text>}
      </Stack>
    </Card>
  );
}
