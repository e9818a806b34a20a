import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAllRow } from '@/components/Backup/DeleteAllRow';
import { useExport } from '@/components/Backup/useExport';
import { useImport } from '@/components/Backup/useImport';
import { GroupTitle, RowGroup } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Caption } from '@/components/ui/Text';
import { exportBackup } from '@/shared/services/backup';

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const startExport = useExport(exportBackup);
  const { choose, sheet } = useImport();
  return (
    <Stack>
      <GroupTitle>{t('settings.yourData')}</GroupTitle>
      <RowGroup>
        <Row
          icon={Upload}
          title={t('backup.export')}
          subtitle={t('settings.exportHint')}
          testID="export"
          onPress={startExport}
        />
        <Row
          icon={Download}
          title={t('backup.import')}
          subtitle={t('settings.importHint')}
          testID="import"
          onPress={choose}
        />
        <DeleteAllRow />
      </RowGroup>
      <Caption testID="backup-note">{t('settings.backupNote')}</Caption>
      {sheet}
    </Stack>
  );
}
