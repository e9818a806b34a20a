import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, SwitchInput } from '@/components/Form/ChoiceInput';
import { FieldFold } from '@/components/Form/FieldFold';
import { NumberInput } from '@/components/Form/NumberInput';
import { useFieldValues, useReading } from '@/components/Form/useForm';
import { RowGroup } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { optionHasEffect } from '@/engine';
import { assumptionsLine, type WordedOption } from './optionTexts';
import type { SalaryCalculator } from './salaryCalculator';

interface SituationProps {
  form: SalaryCalculator;
  options: readonly WordedOption[];
}

function OptionInput({ form, option }: { form: SalaryCalculator; option: WordedOption }): ReactNode {
  const { name, rule, label, hint, choices } = option;
  const shown = useReading(form, ({ values }) => optionHasEffect(rule, values));
  if (!shown) return null;
  if (choices) return <ChoiceInput look="select" form={form} name={name} label={label} options={choices} />;
  const Input = typeof rule.default === 'boolean' ? SwitchInput : NumberInput;
  return <Input form={form} name={name} label={label} hint={hint} />;
}

export function Situation({ form, options }: SituationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <FieldFold
        form={form}
        names={options.map(({ name }) => name)}
        icon={UserRound}
        title={t('salary.situation')}
        testID="situation"
      >
        <Stack>
          {options.map((option) => (
            <OptionInput key={option.name} form={form} option={option} />
          ))}
        </Stack>
      </FieldFold>
    </RowGroup>
  );
}

/** Caption below the result that lists the current values of `options`. */
export function Assumptions({ form, options }: SituationProps): ReactNode {
  const optionNames = options.map(({ name }) => name);
  const optionValues = useFieldValues(form, optionNames);
  return <Caption testID="assumptions">{assumptionsLine(options, optionValues)}</Caption>;
}
