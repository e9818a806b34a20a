import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationsBanner } from '@/components/Notifications/NotificationsBanner';
import { RowGroup } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toast } from '@/components/ui/toast';
import { wantsNotifications } from '@/shared/entities/personalData';
import { askPermission } from '@/shared/services/notifications';
import { changeSettings, useSettings } from '@/shared/stores/settings';
import { useDataStore } from '@/shared/stores/useDataStore';

async function switchNotifications(notificationsEnabled: boolean): Promise<void> {
  const error = await changeSettings(() => ({ notificationsEnabled }));
  toast.ifUnsaved(error);
  if (notificationsEnabled && !error) await askPermission();
}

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
          onChange={switchNotifications}
        />
      </RowGroup>
      {needsPermission && <NotificationsBanner />}
    </Stack>
  );
}
