import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Schedule } from '@/components/Calculator/Schedule';
import { FieldFold } from '@/components/Form/FieldFold';
import { NumberInput } from '@/components/Form/NumberInput';
import { useAnswerAction, useReading, useSettledAnswer } from '@/components/Form/useForm';
import { RowGroup } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Caption } from '@/components/ui/Text';
import { toolLink, TOOLS } from '@/shared/config/tools';
import { useFormat } from '@/shared/i18n/useFormat';
import type { LoanCalculator } from './loanCalculator';

export const FEES = ['upfrontFees', 'monthlyFees'] as const;

interface PartProps {
  calculator: LoanCalculator;
}

function LoanSchedule({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const result = useSettledAnswer(calculator)?.result;
  const subtitle =
    result &&
    t('loan.payments', { count: result.months, last: format.money(result.lastPayment, calculator.currency) });
  return <Schedule schedule={result?.schedule} subtitle={subtitle} />;
}

export function LoanDetails({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const repaysOnlyAtEnd = useReading(calculator, ({ answer }) => answer?.result.repaysOnlyAtEnd);
  const carryOver = useAnswerAction(calculator, () =>
    router.push(toolLink('earlyRepayment', { ...calculator.inputs(), currency: calculator.currency })),
  );
  return (
    <>
      {repaysOnlyAtEnd && (
        <Notice tone="warning" testID="interest-only" message={t('loan.repaysOnlyAtEnd')} />
      )}
      <RowGroup>
        <FieldFold form={calculator} names={FEES} icon={Coins} title={t('loan.fees.title')} testID="fees">
          <Columns>
            {FEES.map((fee) => (
              <NumberInput key={fee} form={calculator} name={fee} label={t(`loan.fees.${fee}`)} />
            ))}
          </Columns>
          <Caption>{t('loan.fees.explanation')}</Caption>
        </FieldFold>
        <LoanSchedule calculator={calculator} />
        <Row
          role="link"
          icon={TOOLS.earlyRepayment.icon}
          title={t('loan.tryEarlyRepayment')}
          testID="early-repayment"
          {...carryOver}
        />
      </RowGroup>
    </>
  );
}
