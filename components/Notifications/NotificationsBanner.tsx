import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { askPermission, notifier, usePermissionStore } from '@/shared/services/notifications';
import { useSettings } from '@/shared/stores/settings';
import { setNotificationsEnabled } from './setNotificationsEnabled';

/** Says why no notification will come, and offers the way to change that. Draws nothing if they will. */
export function NotificationsBanner(): ReactNode {
  const { t } = useTranslation();
  const { notificationsEnabled } = useSettings();
  const denied = usePermissionStore(({ allowed }) => allowed === false);
  if (notificationsEnabled && !denied) return null;

  /** Once refused, the system no longer asks, and only its settings can grant the permission. */
  async function allow(): Promise<void> {
    if (await askPermission()) return;
    await notifier.openSettings().catch(() => toast.error(t('notifications.useSystemSettings')));
  }

  const cause = notificationsEnabled ? 'denied' : 'off';
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      testID="notifications-banner"
      message={t(`notifications.causes.${cause}`)}
    >
      <Inline justify="flex-end">
        <Chip
          label={t(`notifications.remedies.${cause}`)}
          testID="allow-notifications"
          onPress={notificationsEnabled ? allow : () => setNotificationsEnabled(true)}
        />
      </Inline>
    </Notice>
  );
}
