import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui/toast';
import { useOneAtATime } from './useOneAtATime';

/** Only a failure is announced, as a cancelled share sheet cannot be told from a saved file. */
export function useExport(offerFile: () => Promise<boolean>): () => void {
  const { t } = useTranslation();
  return useOneAtATime(async () => {
    if (!(await offerFile())) toast.error(t('backup.exportFailed'));
  });
}
