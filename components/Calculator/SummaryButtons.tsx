import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '@/components/Form/createForm';
import type { Fields } from '@/components/Form/fields';
import type { Answer } from '@/components/Form/readForm';
import { useAnswerAction } from '@/components/Form/useForm';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { copyText, shareText } from '@/components/ui/sharing';

interface SummaryProps<F extends Fields, Result> {
  form: Form<F, Result>;
  summary: (answer: Answer<F, Result>) => string;
}

export function CopyButton<F extends Fields, Result>({
  form,
  summary,
  wide,
}: SummaryProps<F, Result> & { wide?: boolean }): ReactNode {
  const { t } = useTranslation();
  const control = useAnswerAction(form, (answer) => void copyText(summary(answer)));
  const Look = wide ? Button : IconButton;
  return <Look icon={Copy} tone="quiet" label={t('common.copy')} testID="copy" {...control} />;
}

export function ShareButton<F extends Fields, Result>({ form, summary }: SummaryProps<F, Result>): ReactNode {
  const { t } = useTranslation();
  const control = useAnswerAction(form, (answer) => void shareText(summary(answer)));
  return <IconButton icon={Share2} label={t('common.share')} testID="share" {...control} />;
}
