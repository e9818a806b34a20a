import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Columns } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface QuestionProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function Question({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: QuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textMuted">{message}</Text>
      <Columns minWidth="content">
        <Button tone="quiet" label={cancelLabel ?? t('common.cancel')} testID="cancel" onPress={onClose} />
        <Button tone="danger" label={confirmLabel} testID="confirm" onPress={onConfirm} />
      </Columns>
    </>
  );
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, ...question }: QuestionProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={question.onClose}>
      <Question {...question} />
    </Sheet>
  );
}
