import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import type { Figure } from '@/components/ui/Stat';
import { useFormat } from '@/shared/i18n/useFormat';
import type { LeasingAnswer, LeasingCalculator } from './leasingCalculator';
import { localWord } from './localWord';
import { paymentWithVat } from './paymentWithVat';

/** The result card leads with the mode's unknown: the payment, the APR or the price. */
export function useLeaseCard(
  calculator: LeasingCalculator,
): (answer: LeasingAnswer | null) => ResultCardProps {
  const { t } = useTranslation();
  const format = useFormat();

  function money(name: string, label: string, amount?: number | null): Figure {
    return {
      name,
      label,
      text: typeof amount === 'number' ? format.money(amount, calculator.currency) : null,
    };
  }

  function rate(name: string, label: string, percent?: number | null): Figure {
    return { name, label, text: typeof percent === 'number' ? format.percent(percent, 2) : null };
  }

  return (answer) => {
    const {
      mode = 'payment',
      market = 'general',
      rateType = 'nominal',
      vatBasis,
      monthlyFees,
    } = calculator.read().values;
    const lease = answer?.result;
    const payment = money('payment', t('leasing.payment'), lease?.payment);
    const apr = rate('aprPct', t('loan.apr'), lease?.aprPct);
    const { main, asides } = {
      payment: { main: payment, asides: [apr] },
      check: {
        main: apr,
        asides: [rate('annualRatePct', t(`leasing.rates.${rateType}`), lease?.annualRatePct)],
      },
      afford: {
        main: money('price', t('leasing.highestPrice'), lease?.contract.price),
        asides: [
          ...(monthlyFees ? [payment] : []),
          money('downPayment', t('leasing.downPayment'), lease?.contract.downPayment),
          apr,
        ],
      },
    }[mode];
    const word = mode !== 'afford' && localWord(market, mode === 'check' ? 'apr' : 'payment', main.label);

    return {
      main: word ? { ...main, label: `${main.label} (${word})` } : main,
      badge: vatBasis === 'excluded' && <Badge label={t('leasing.vat.excluded')} />,
      asides: [
        ...asides,
        money('costOfCredit', t('leasing.costOfCredit'), lease?.costOfCredit),
        money('paymentWithFees', t('leasing.withFees'), monthlyFees ? lease?.paymentWithFees : null),
        money('paymentWithVat', t('leasing.withVat'), answer && paymentWithVat(answer)),
      ],
      details: [
        money('totalIfReturned', t('leasing.totalIfReturned'), lease?.totalIfReturned),
        money('totalIfBought', t('leasing.totalIfBought'), lease?.totalIfBought),
      ],
      ...(lease?.aprPct === null && { prompt: t('leasing.noApr') }),
    };
  };
}
