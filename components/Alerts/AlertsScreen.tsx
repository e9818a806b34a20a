import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryListScreen } from '@/components/EntryList/EntryListScreen';
import { RefreshButton } from '@/components/Feed/RefreshButton';
import { NotificationsBanner } from '@/components/Notifications/NotificationsBanner';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RowProps } from '@/components/ui/Row';
import { Switch } from '@/components/ui/SwitchRow';
import { toast } from '@/components/ui/toast';
import { alertRate } from '@/engine';
import type { Alert } from '@/shared/entities/alert';
import { latestRateText, pairName, thresholdText } from '@/shared/i18n/rates';
import { useFormat } from '@/shared/i18n/useFormat';
import { switchAlert } from '@/shared/services/alerts/edits';
import { askPermission } from '@/shared/services/notifications';
import { useRates } from '@/shared/services/rates/useRates';
import { AlertSheet } from './AlertSheet';
import { PairFlags } from './PairFlags';
import { useAlertEditor } from './useAlertEditor';

async function toggle(alert: Alert, active: boolean): Promise<void> {
  const error = await switchAlert(alert.id, active);
  toast.ifUnsaved(error);
  if (active && !error) await askPermission();
}

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useAlertEditor();
  const { tables, feeds } = useRates();

  const ruleOf = (alert: Alert): string =>
    t(`alerts.rule.${alert.direction}`, {
      pair: pairName(alert),
      threshold: thresholdText(format, alert.threshold),
    });

  function getRowProps(alert: Alert): RowProps {
    const title = ruleOf(alert);
    const subtitle = latestRateText(t, format, alertRate({ ...alert, tables }));
    const triggered =
      !alert.armed && alert.lastTriggeredAt
        ? t('alerts.triggeredOn', { date: format.date(alert.lastTriggeredAt) })
        : null;
    return {
      title,
      subtitle,
      label: [title, subtitle, triggered].filter(Boolean).join(', '),
      leading: <PairFlags from={alert.from} to={alert.to} />,
      badge: triggered && <Badge icon={BellRing} tone="gold" label={triggered} testID="triggered" />,
    };
  }

  return (
    <EntryListScreen
      title={t('alerts.title')}
      actions={<RefreshButton feeds={Object.values(feeds)} />}
      editor={editor}
      above={editor.entries.some((alert) => alert.active) && <NotificationsBanner />}
      row={getRowProps}
      rowControl={(alert) => (
        <Switch
          on={alert.active}
          label={ruleOf(alert)}
          testID="switch-active"
          onChange={(active) => void toggle(alert, active)}
        />
      )}
      empty={<EmptyState icon={Bell} title={t('alerts.empty.title')} message={t('alerts.empty.message')} />}
      addLabel={t('alerts.new')}
      sheet={<AlertSheet editor={editor} tables={tables} />}
      disclaimer
    />
  );
}
