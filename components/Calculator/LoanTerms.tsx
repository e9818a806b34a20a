import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import type { AnyForm } from '@/components/Form/createForm';
import { NumberInput } from '@/components/Form/NumberInput';
import { useValue } from '@/components/Form/useForm';
import { Chips } from '@/components/ui/Chips';
import { Columns, Stack } from '@/components/ui/Layout';
import { LOAN_TYPES } from '@/engine';

const USUAL_YEARS = [5, 10, 20, 25, 30];

function TermChips({ form }: { form: AnyForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('loan.term')}
      options={USUAL_YEARS.map((count) => ({ value: count, label: t('loan.yearsShort', { count }) }))}
      value={Number(useValue(form, 'months')) / 12}
      onChange={(years) => form.set({ years })}
    />
  );
}

export function LoanTerms({ form }: { form: AnyForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack>
        <NumberInput form={form} name="principal" label={t('loan.principal')} />
        <Columns>
          <NumberInput form={form} name="annualRatePct" label={t('loan.annualRate')} />
          <NumberInput form={form} name="months" label={t('loan.term')} />
        </Columns>
        <TermChips form={form} />
      </Stack>
      <ChoiceInput
        form={form}
        name="type"
        label={t('loan.type')}
        options={LOAN_TYPES.map((value) => ({ value, label: t(`loan.types.${value}`) }))}
      />
    </>
  );
}
