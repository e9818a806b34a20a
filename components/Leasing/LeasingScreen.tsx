import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { useCalculator } from '@/components/Calculator/useCalculator';
import { ChoiceInput } from '@/components/Form/ChoiceInput';
import { RowGroup } from '@/components/ui/Card';
import { LEASE_MODES } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';
import { useSettings } from '@/shared/stores/settings';
import { BankLoan } from './BankLoan';
import { ContractTerms } from './ContractTerms';
import { ConvertedPayment } from './ConvertedPayment';
import { CostBreakdown } from './CostBreakdown';
import { LeaseFields } from './LeaseFields';
import { LeaseSchedule } from './LeaseSchedule';
import { leasingCalculator } from './leasingCalculator';
import { OfferFindings } from './OfferFindings';
import { useLeaseCard } from './useLeaseCard';
import { useLeaseSummary } from './useLeaseSummary';
import { VatAndCurrency } from './VatAndCurrency';

export function LeasingScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const homeCurrency = useSettings().currency;
  const calculator = useCalculator(leasingCalculator);
  const card = useLeaseCard(calculator);
  const summary = useLeaseSummary(calculator.currency);

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.leasing')}
      card={card}
      {...summary}
      mode={
        <ChoiceInput
          form={calculator}
          name="mode"
          label={t('leasing.mode')}
          options={LEASE_MODES.map((value) => ({ value, label: t(`leasing.modes.${value}`) }))}
        />
      }
      saving={{
        label: t('leasing.saveOffer'),
        name: ({ values, result }) => `${values.months} × ${format.money(result.payment, values.currency)}`,
        compares: true,
      }}
    >
      {calculator.currency !== homeCurrency && <ConvertedPayment calculator={calculator} to={homeCurrency} />}
      <LeaseFields calculator={calculator} />
      <OfferFindings calculator={calculator} />
      <RowGroup>
        <ContractTerms calculator={calculator} />
        <VatAndCurrency calculator={calculator} />
      </RowGroup>
      <CostBreakdown calculator={calculator} />
      <RowGroup>
        <LeaseSchedule calculator={calculator} />
        <BankLoan calculator={calculator} />
      </RowGroup>
    </CalculatorScreen>
  );
}
