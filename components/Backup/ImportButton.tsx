import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useImport } from './useImport';

export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  const { choose, sheet } = useImport();
  return (
    <>
      <Button tone="quiet" icon={Download} label={t('backup.import')} testID="import" onPress={choose} />
      {sheet}
    </>
  );
}
