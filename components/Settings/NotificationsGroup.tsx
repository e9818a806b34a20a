import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationsBanner } from '@/components/Notifications/NotificationsBanner';
import { setNotificationsEnabled } from '@/components/Notifications/setNotificationsEnabled';
import { RowGroup } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { wantsNotifications } from '@/shared/entities/personalData';
import { useSettings } from '@/shared/stores/settings';
import { useDataStore } from '@/shared/stores/useDataStore';

export function NotificationsGroup(): ReactNode {
  const { t } = useTranslation();
  const { notificationsEnabled } = useSettings();
  const needsPermission = useDataStore((state) => wantsNotifications(state.data));
  return (
    <Stack>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('settings.notifications')}
          subtitle={t('settings.notificationsHint')}
          on={notificationsEnabled}
          testID="notifications"
          onChange={setNotificationsEnabled}
        />
      </RowGroup>
      {needsPermission && <NotificationsBanner />}
    </Stack>
  );
}
