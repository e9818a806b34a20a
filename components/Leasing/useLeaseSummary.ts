import { useTranslation } from 'react-i18next';
import type { SummaryLine } from '@/components/ui/sharing';
import { useFormat } from '@/shared/i18n/useFormat';
import { CONVENTIONS, FEES, type LeasingAnswer } from './leasingCalculator';

type Lines = (answer: LeasingAnswer) => SummaryLine[];

/** What Copy and Share say around the result card's figures. */
export function useLeaseSummary(currency: string): { describe: Lines; moreResults: Lines } {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: number): string => format.money(amount, currency);

  return {
    describe: ({ values: { mode, ...values }, result: { contract, printedRate } }) => [
      { label: t('leasing.budget'), text: mode === 'afford' && money(values.budget) },
      { label: t('leasing.quotedPayment'), text: mode === 'check' && money(values.payment) },
      { label: t('leasing.printedRate'), text: printedRate && format.percent(printedRate.ratePct) },
      { label: t('leasing.price'), text: mode !== 'afford' && money(contract.price) },
      { label: t('leasing.downPayment'), text: money(contract.downPayment) },
      { label: t('leasing.residual'), text: money(contract.residual) },
      {
        label: t(`leasing.rates.${contract.rateType}`),
        text: mode !== 'check' && format.percent(values.annualRatePct),
      },
      { label: t('loan.term'), text: t('leasing.payments', { count: contract.months }) },
      {
        label: t('leasing.terms.title'),
        text: CONVENTIONS.map((name) => t(`leasing.conventions.${contract[name]}`)).join(' · '),
      },
      ...FEES.map((fee) => ({
        label: t(`leasing.fees.${fee}`),
        text: contract[fee] > 0 && money(contract[fee]),
      })),
      { label: t('leasing.vat.basis'), text: t(`leasing.vat.${values.vatBasis}`) },
      { label: t('leasing.vat.rate'), text: values.vatBasis === 'excluded' && format.percent(values.vatPct) },
    ],
    moreResults: ({ result }) => [
      { label: t('leasing.cost.dueAtSigning'), text: money(result.dueAtSigning) },
      { label: t('leasing.cost.trueMonthlyCost'), text: money(result.trueMonthlyCost) },
      { label: t('leasing.cost.leasingFactor'), text: format.number(result.leasingFactor, 2) },
    ],
  };
}
