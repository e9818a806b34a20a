import { field, type Values } from '@/components/Form/fields';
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
