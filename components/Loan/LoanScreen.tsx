import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { describeLoanTerms } from '@/components/Calculator/loanFields';
import { LoanTerms } from '@/components/Calculator/LoanTerms';
import { useCalculator } from '@/components/Calculator/useCalculator';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import { aprOfSchedule } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import { type LoanAnswer, loanCalculator } from './loanCalculator';
import { FEES, LoanDetails } from './LoanDetails';

export function LoanScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const calculator = useCalculator(loanCalculator);
  const money = (amount: number): string => format.money(amount, calculator.currency);

  function card(answer: LoanAnswer | null): ResultCardProps {
    const falls = calculator.read().values.type === 'equalPrincipal';
    const aprPct = answer && answer.result.totalFees > 0 ? aprOfSchedule(answer.values, answer.result) : null;
    return {
      main: {
        name: 'payment',
        label: t(falls ? 'loan.firstPayment' : 'loan.payment'),
        text: answer && money(answer.result.payment),
      },
      asides: [
        {
          name: 'lastPayment',
          label: t('loan.lastPayment'),
          text: answer && falls ? money(answer.result.lastPayment) : null,
        },
        { name: 'aprPct', label: t('loan.apr'), text: aprPct === null ? null : format.percent(aprPct, 2) },
      ],
      details: [
        {
          name: 'totalInterest',
          label: t('loan.totalInterest'),
          text: answer && money(answer.result.totalInterest),
        },
        { name: 'totalCost', label: t('loan.totalCost'), text: answer && money(answer.result.totalCost) },
      ],
    };
  }

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.loan')}
      card={card}
      describe={({ values }) => [
        ...describeLoanTerms(values, calculator.currency, t, format),
        ...FEES.map((fee) => ({
          label: t(`loan.fees.${fee}`),
          text: values[fee] ? money(values[fee]) : null,
        })),
      ]}
      saving={{
        name: ({ values }) =>
          [money(values.principal), format.percent(values.annualRatePct), format.term(values.months)].join(
            ' · ',
          ),
        compares: true,
      }}
    >
      <LoanTerms form={calculator} />
      <LoanDetails calculator={calculator} />
    </CalculatorScreen>
  );
}
