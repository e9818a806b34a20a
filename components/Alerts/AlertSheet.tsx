import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlace } from '@/components/Calculator/usePlace';
import { EntrySheet } from '@/components/EntryList/EntrySheet';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { field } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { useField } from '@/components/Form/useField';
import { defineForm, useForm, useReading } from '@/components/Form/useForm';
import { PairFields } from '@/components/Places/PairFields';
import { FieldHint, FieldMessage } from '@/components/ui/InputBox';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import {
  ALERT_DIRECTIONS,
  alertRate,
  alertStep,
  firstPair,
  isFailure,
  pairBank,
  pairSource,
  type RateTables,
} from '@/engine';
import { latestRateText } from '@/shared/i18n/rates';
import { useFormat } from '@/shared/i18n/useFormat';
import { type AlertRule, alertWithRule } from '@/shared/services/alerts/edits';
import { askPermission } from '@/shared/services/notifications';
import type { AlertEditor } from './useAlertEditor';

const fields = {
  from: field.currency(),
  to: field.currency(),
  direction: field.choice(ALERT_DIRECTIONS),
  threshold: field.rate({ positive: true }),
};

const alertForm = defineForm<typeof fields, AlertRule>({
  fields,
  compute: (rule) => (pairBank(rule) ? rule : { error: pairSource(rule) ?? 'notPublished', field: 'to' }),
  explain: ({ error }, t) => t(error === 'fixed' ? 'alerts.neverMoves' : 'feed.noRate.notPublished'),
});

export function AlertSheet({ editor, tables }: { editor: AlertEditor; tables: RateTables }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { country, currency } = usePlace();
  const form = useForm(alertForm, {
    defaults: editor.entry ?? {
      ...(editor.linkedPair ?? firstPair({ countryCurrency: country.currency, currency })),
    },
  });
  const pair = useReading(form, ({ values }) => ({ from: String(values.from), to: String(values.to) }));
  const pairError = useField(form, 'to').box.error;
  const quote = alertRate({ ...pair, tables });
  const isPast = useReading(
    form,
    ({ answer }) =>
      answer &&
      !isFailure(quote) &&
      alertStep({ ...answer.result, armed: true, rate: quote.rate }) === 'fire',
  );

  return (
    <EntrySheet
      editor={editor}
      form={form}
      title={t(editor.entry ? 'alerts.edit' : 'alerts.new')}
      saveLabel={editor.entry ? undefined : t('alerts.create')}
      toEntry={alertWithRule}
      onSaved={askPermission}
    >
      <Stack gap="xs">
        <PairFields {...pair} onChange={({ from, to }) => form.set({ from, to })} />
        {pairError ? (
          <FieldMessage name="to">{pairError}</FieldMessage>
        ) : (
          <FieldHint>{latestRateText(t, format, quote)}</FieldHint>
        )}
      </Stack>
      <ChoiceInput
        form={form}
        name="direction"
        label={t('alerts.direction')}
        options={ALERT_DIRECTIONS.map((value) => ({ value, label: t(`alerts.directions.${value}`) }))}
      />
      <NumberInput
        form={form}
        name="threshold"
        label={t('alerts.threshold')}
        unit={pair.to}
        hint={isPast ? t('alerts.alreadyPast') : undefined}
      />
      <Text variant="label" color="textMuted">
        {t('alerts.howItWorks')}
      </Text>
    </EntrySheet>
  );
}
