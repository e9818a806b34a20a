import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SideBySide } from '@/components/Comparison/SideBySide';
import { FieldFold } from '@/components/Form/FieldFold';
import { NumberInput } from '@/components/Form/NumberInput';
import { useSettledAnswer } from '@/components/Form/useForm';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Caption } from '@/components/ui/Text';
import { isFailure, leaseAgainstLoan, rankValues } from '@/engine';
import { toolLink, TOOLS } from '@/shared/config/tools';
import { useFormat } from '@/shared/i18n/useFormat';
import type { PartProps } from './leasingCalculator';

function LeaseBesideLoan({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const answer = useSettledAnswer(calculator);
  if (answer?.values.loanRatePct === undefined) return null;

  const { loanRatePct, loanFees, currency } = answer.values;
  const bank = leaseAgainstLoan({ lease: answer.result, loanRatePct, loanFees });
  if (isFailure(bank)) return null;

  const money = (amount: number): string => format.money(amount, currency);
  const payments = [answer.result.paymentWithFees, bank.payment];
  const aprs = [answer.result.aprPct, bank.aprPct];
  const totals = [answer.result.totalIfBought, bank.totalPaid];
  const winner = bank.saving > 0 ? 'loanWins' : 'leaseWins';

  return (
    <>
      <Notice
        testID="loan-verdict"
        tone="positive"
        icon={Scale}
        message={
          bank.saving === 0
            ? t('leasing.bank.tie')
            : t(`leasing.bank.${winner}`, { amount: money(Math.abs(bank.saving)) })
        }
      />
      <SideBySide
        columns={[{ title: t('tools.names.leasing') }, { title: t('tools.names.loan') }]}
        bestLabel={t('comparison.best.lowest')}
        rows={[
          { name: 'bank-payment', label: t('comparison.measures.payment'), texts: payments.map(money) },
          {
            name: 'bank-aprPct',
            label: t('loan.apr'),
            texts: aprs.map((apr) => (apr === null ? '–' : format.percent(apr, 2))),
            best: rankValues(aprs, 'lowest')?.winners,
          },
          {
            name: 'bank-total',
            label: t('leasing.totalIfBought'),
            texts: totals.map(money),
            best: rankValues(totals, 'lowest')?.winners,
          },
        ]}
      />
      <Button
        tone="quiet"
        label={t('leasing.bank.open')}
        testID="open-loan"
        onPress={() => router.push(toolLink('loan', { ...bank.loan, currency }))}
      />
    </>
  );
}

export function BankLoan({ calculator }: PartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFold
      form={calculator}
      names={['loanRatePct', 'loanFees']}
      icon={TOOLS.loan.icon}
      title={t('leasing.bank.title')}
      testID="bank-loan"
    >
      <Caption>{t('leasing.bank.explanation')}</Caption>
      <Columns>
        <NumberInput form={calculator} name="loanRatePct" label={t('leasing.bank.rate')} />
        <NumberInput form={calculator} name="loanFees" label={t('leasing.bank.fees')} />
      </Columns>
      <LeaseBesideLoan calculator={calculator} />
    </FieldFold>
  );
}
