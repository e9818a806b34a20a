import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import type { PersonalData } from '@/shared/entities/personalData';
import { translatorFor } from '@/shared/i18n/i18n';
import { restoreBackup } from '@/shared/services/backup';
import { useSettings } from '@/shared/stores/settings';
import type { SaveError } from '@/shared/stores/useDataStore';
import { BackupContents } from './BackupContents';
import { useOneAtATime } from './useOneAtATime';

export function RestoreSheet({ backup, onClose }: { backup: PersonalData; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const replacesData = useSettings().onboarded;
  const [error, setError] = useState<SaveError | null>(null);

  const restore = useOneAtATime(async () => {
    const failure = await restoreBackup(backup);
    if (failure) return setError(failure);
    onClose();
    toast.success(translatorFor(backup.settings.language)('backup.restore.done'));
  });

  return (
    <Sheet title={t('backup.restore.title')} onClose={onClose}>
      <BackupContents backup={backup} />
      {replacesData && <Text color="textMuted">{t('backup.restore.warning')}</Text>}
      {error && <Notice tone="danger" testID="import-error" message={t(`storage.errors.${error}`)} />}
      <Columns minWidth="content">
        <Button tone="quiet" label={t('common.cancel')} testID="cancel" onPress={onClose} />
        <Button
          tone={replacesData ? 'danger' : 'action'}
          label={t(replacesData ? 'backup.restore.replace' : 'backup.restore.confirm')}
          testID="confirm"
          onPress={restore}
        />
      </Columns>
    </Sheet>
  );
}
