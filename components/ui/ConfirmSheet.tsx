import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Columns } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      <Columns minWidth="content">
        <Button tone="quiet" label={t('common.cancel')} testID="cancel" onPress={onClose} />
        <Button tone="danger" label={confirmLabel} testID="confirm" onPress={onConfirm} />
      </Columns>
    </Sheet>
  );
}
