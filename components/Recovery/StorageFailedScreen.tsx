import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAllRow } from '@/components/Backup/DeleteAllRow';
import { useExport } from '@/components/Backup/useExport';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { exportStoredText } from '@/shared/services/backup';
import { loadData, useDataStore } from '@/shared/stores/useDataStore';
import { size } from '@/shared/theme';

/** Takes the place of every screen while the stored data cannot be read, so that nothing writes over it. */
export function StorageFailedScreen(): ReactNode {
  const { t } = useTranslation();
  const failure = useDataStore((state) => state.failure) ?? 'readFailed';
  const exportText = useExport(exportStoredText);

  async function retry(): Promise<void> {
    await loadData();
    if (useDataStore.getState().status === 'failed') toast.error(t('storage.stillFailing'));
  }

  return (
    <Screen title={t('common.appName')} leading={<Logo size={size.flag} />}>
      <EmptyState
        icon={HardDrive}
        title={t(`storage.failures.${failure}.title`)}
        message={t(`storage.failures.${failure}.message`)}
        testID="storage-failed"
      >
        <Button icon={RefreshCw} label={t('storage.retry')} testID="retry" onPress={retry} />
      </EmptyState>
      <RowGroup>
        {failure !== 'readFailed' && (
          <Row
            icon={Upload}
            title={t('storage.exportText')}
            subtitle={t('storage.exportTextHint')}
            testID="export"
            onPress={exportText}
          />
        )}
        <DeleteAllRow />
      </RowGroup>
    </Screen>
  );
}
