import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { describeLoanTerms } from '@/components/Calculator/loanFields';
import { LoanTerms } from '@/components/Calculator/LoanTerms';
import { Schedule } from '@/components/Calculator/Schedule';
import { useCalculator } from '@/components/Calculator/useCalculator';
import { NumberInput } from '@/components/Form/NumberInput';
import { useSettledAnswer } from '@/components/Form/useForm';
import { RowGroup } from '@/components/ui/Card';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import { useFormat } from '@/shared/i18n/useFormat';
import { BalanceChart } from './BalanceChart';
import {
  type EarlyRepaymentAnswer,
  type EarlyRepaymentCalculator,
  earlyRepaymentCalculator,
} from './earlyRepaymentCalculator';

function ShortenedSchedule({ calculator }: { calculator: EarlyRepaymentCalculator }): ReactNode {
  const { t } = useTranslation();
  const schedule = useSettledAnswer(calculator)?.result.withExtra.schedule;
  return (
    <RowGroup>
      <Schedule schedule={schedule} subtitle={t('earlyRepayment.withExtra')} />
    </RowGroup>
  );
}

export function EarlyRepaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const calculator = useCalculator(earlyRepaymentCalculator);
  const { currency } = calculator;

  function card(answer: EarlyRepaymentAnswer | null): ResultCardProps {
    const result = answer?.result;
    return {
      main: {
        name: 'interestSaved',
        label: t('earlyRepayment.interestSaved'),
        text: result && format.money(result.interestSaved, currency),
      },
      details: [
        {
          name: 'monthsSaved',
          label: t('earlyRepayment.monthsSaved'),
          text: result && format.number(result.monthsSaved),
        },
        {
          name: 'term',
          label: t('earlyRepayment.newTerm'),
          text: result && format.term(result.withExtra.months),
        },
      ],
    };
  }

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.earlyRepayment')}
      card={card}
      describe={({ values }) => [
        ...describeLoanTerms(values, currency, t, format),
        { label: t('earlyRepayment.extraMonthly'), text: format.money(values.extraMonthly, currency) },
      ]}
    >
      <NumberInput
        form={calculator}
        name="extraMonthly"
        label={t('earlyRepayment.extraMonthly')}
        hint={t('earlyRepayment.chargesLeftOut')}
      />
      <BalanceChart calculator={calculator} />
      <LoanTerms form={calculator} />
      <ShortenedSchedule calculator={calculator} />
    </CalculatorScreen>
  );
}
