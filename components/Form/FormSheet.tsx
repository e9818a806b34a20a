import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Question } from '@/components/ui/ConfirmSheet';
import { Columns } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { SaveError } from '@/shared/stores/useDataStore';
import type { Form } from './createForm';
import type { Fields } from './fields';
import { useAnswerAction, useReading } from './useForm';

type Write = Promise<SaveError | null>;

export interface FormSheetProps<F extends Fields, Result> {
  form: Form<F, Result>;
  title: string;
  saveLabel?: string;
  onSave: (result: Result) => Write;
  onDelete?: () => Write;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. It closes only once its write has succeeded, and asks before dropping edits. */
export function FormSheet<F extends Fields, Result>(props: FormSheetProps<F, Result>): ReactNode {
  const { form, title, saveLabel, onSave, onDelete, onClose, children } = props;
  const { t } = useTranslation();
  const [step, setStep] = useState<'editing' | 'writing' | 'leaving'>('editing');
  const [error, setError] = useState<SaveError | null>(null);
  const edited = useReading(form, (_, { edits }) => Object.keys(edits).length > 0);
  const save = useAnswerAction(form, ({ result }) => void finish(onSave(result)));

  async function finish(write: Write): Promise<void> {
    setStep('writing');
    const failure = await write;
    if (!failure) return onClose();
    setError(failure);
    setStep('editing');
  }

  function leave(): void {
    if (edited) setStep(step === 'leaving' ? 'editing' : 'leaving');
    else onClose();
  }

  return (
    <Sheet title={title} held={edited} onClose={leave}>
      {step === 'leaving' ? (
        <Question
          message={t('form.discardQuestion')}
          cancelLabel={t('form.keepEditing')}
          confirmLabel={t('form.discard')}
          onConfirm={onClose}
          onClose={leave}
        />
      ) : (
        <>
          {children}
          {error && <Notice tone="danger" testID="save-error" message={t(`storage.errors.${error}`)} />}
          <Columns minWidth="content">
            {onDelete && (
              <Button
                tone="danger"
                icon={Trash}
                label={t('common.delete')}
                testID="delete-entry"
                disabled={step === 'writing'}
                onPress={() => void finish(onDelete())}
              />
            )}
            <Button
              label={saveLabel ?? t('common.save')}
              testID="save-entry"
              disabled={save.disabled || step === 'writing'}
              onPress={save.onPress}
            />
          </Columns>
        </>
      )}
    </Sheet>
  );
}
