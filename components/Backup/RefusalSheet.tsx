import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeFault } from '@/shared/services/backup/describeFault';
import type { BackupFault } from '@/shared/services/backup/readBackup';

interface RefusalSheetProps {
  fault: BackupFault;
  onChoose: () => void;
  onClose: () => void;
}

export function RefusalSheet({ fault, onChoose, onClose }: RefusalSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('backup.refused.title')} onClose={onClose}>
      <Notice tone="danger" testID="import-error" message={describeFault(t, fault)} />
      <Text color="textMuted">{t('backup.refused.unchanged')}</Text>
      <Button label={t('backup.refused.chooseAnother')} testID="choose-another" onPress={onChoose} />
    </Sheet>
  );
}
