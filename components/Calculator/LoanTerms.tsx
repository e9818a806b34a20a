import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import type { AnyForm } from '@/components/Form/createForm';
import { field, type Values } from '@/components/Form/fields';
import { NumberInput } from '@/components/Form/NumberInput';
import { useValue } from '@/components/Form/useForm';
import { Chips } from '@/components/ui/Chips';
import { Columns, Stack } from '@/components/ui/Layout';
import type { SummaryLine } from '@/components/ui/sharing';
import { LOAN_TYPES } from '@/engine';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';

/** What Loan and Early repayment both ask about a loan. */
export const loanTermFields = {
  principal: field.amount(),
  annualRatePct: field.percent(),
  months: field.term(),
  type: field.choice(LOAN_TYPES),
};

export const LOAN_EXAMPLE = { principal: 200_000, annualRatePct: 4, years: 25 };

const USUAL_YEARS = [5, 10, 20, 25, 30];

export function describeLoanTerms(
  values: Values<typeof loanTermFields>,
  currency: string,
  t: Translate,
  format: Format,
): SummaryLine[] {
  return [
    { label: t('loan.principal'), text: format.money(values.principal, currency) },
    { label: t('loan.annualRate'), text: format.percent(values.annualRatePct) },
    { label: t('loan.term'), text: format.term(values.months) },
    { label: t('loan.type'), text: t(`loan.types.${values.type}`) },
  ];
}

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
