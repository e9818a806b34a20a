import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Form } from '@/components/Form/createForm';
import type { Fields } from '@/components/Form/fields';
import type { Answer } from '@/components/Form/readForm';
import { useReading } from '@/components/Form/useForm';
import { ResultCard, type ResultCardProps } from '@/components/ui/ResultCard';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/shared/i18n/useFormat';

export interface LiveProps<F extends Fields, Result> {
  form: Form<F, Result>;
  /** The result card's content. Without an answer it still gives the labels. */
  card: (answer: Answer<F, Result> | null) => ResultCardProps;
}

/** The result card, following each keystroke. Without a result it says what stands in the way. */
export function LiveResult<F extends Fields, Result>({ form, card }: LiveProps<F, Result>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { answer, failure, fields } = useStore(form.store, form.read);

  function prompt(): string {
    const errors = Object.values(fields).flatMap(({ error }) => error ?? []);
    const marked = errors.filter((error) => error !== 'empty').length;
    if (marked > 0) return t('calculator.checkFields', { count: marked });
    if (!failure) return t('calculator.fillIn');
    const general = failure.error === 'resultTooLarge' ? 'calculator.resultTooLarge' : 'calculator.noResult';
    return form.definition.explain?.(failure, t, format) ?? t(general);
  }

  return <ResultCard prompt={answer ? undefined : prompt()} {...card(answer)} />;
}

/** The main figure in the header, once its card has scrolled away. */
export function HeaderFigure<F extends Fields, Result>({
  form,
  card,
  title,
}: LiveProps<F, Result> & { title: string }): ReactNode {
  const text = useReading(form, ({ answer }) => card(answer).main.text);
  return (
    <Text variant={text ? 'value' : 'title'} tabular={Boolean(text)} role="heading" testID="title">
      {text ?? title}
    </Text>
  );
}
