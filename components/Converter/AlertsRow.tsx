import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { toolLink } from '@/shared/config/tools';
import { useEntries } from '@/shared/stores/entries';

export function AlertsRow(): ReactNode {
  const { t } = useTranslation();
  const count = useEntries('alerts').filter((alert) => alert.active).length;
  return (
    <RowGroup>
      <Row
        icon={BellRing}
        title={t('alerts.title')}
        value={count > 0 ? t('alerts.activeCount', { count }) : undefined}
        testID="open-alerts"
        onPress={() => router.push(toolLink('alerts'))}
      />
    </RowGroup>
  );
}
