import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { toast } from '@/components/ui/toast';
import { deleteAll } from '@/shared/services/deleteAll';
import { haptics } from '@/shared/services/haptics';

/** Nothing here navigates: an empty store leads to First run by itself. */
export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function ask(): void {
    haptics.warning();
    setAsking(true);
  }

  async function confirm(): Promise<void> {
    setAsking(false);
    if (!(await deleteAll())) toast.error(t('backup.deleteAll.failed'));
  }

  return (
    <>
      <Row
        icon={Trash}
        color="danger"
        title={t('backup.deleteAll.action')}
        testID="delete-all"
        onPress={ask}
      />
      {asking && (
        <ConfirmSheet
          title={t('backup.deleteAll.title')}
          message={t('backup.deleteAll.message')}
          confirmLabel={t('backup.deleteAll.confirm')}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
