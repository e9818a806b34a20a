import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReading } from '@/components/Form/useForm';
import { Flag } from '@/components/Places/Flag';
import { RowGroup } from '@/components/ui/Card';
import { Row, type RowProps } from '@/components/ui/Row';
import { convertCurrency, exchangeRate, isFailure } from '@/engine';
import { noRateText } from '@/shared/i18n/rates';
import { useFormat } from '@/shared/i18n/useFormat';
import { useRates } from '@/shared/services/rates/useRates';
import { size } from '@/shared/theme';
import type { PartProps } from './leasingCalculator';
import { paymentWithVat } from './paymentWithVat';

/** The payment of a foreign-currency contract in the user's own currency. */
export function ConvertedPayment({ calculator, to }: PartProps & { to: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { tables, loading } = useRates();
  const [payment, gross] = useReading(calculator, ({ answer }) =>
    answer ? [answer.result.payment, paymentWithVat(answer)] : [],
  );
  const pair = { from: calculator.currency, to, tables };

  function converted(amount?: number | null): string {
    const conversion = amount ? convertCurrency({ ...pair, amount }) : null;
    return conversion && !isFailure(conversion) ? format.money(conversion.converted, to) : '–';
  }

  function texts(): Pick<RowProps, 'title' | 'subtitle'> {
    const rate = exchangeRate(pair);
    if (isFailure(rate)) {
      return {
        title: t('leasing.notConverted', { currency: to }),
        subtitle: loading ? t('feed.loading') : noRateText(t, rate),
      };
    }
    const amount = converted(payment);
    return {
      title: gross
        ? t('leasing.convertedWithVat', { amount, gross: converted(gross) })
        : t('leasing.converted', { amount }),
      subtitle: rate.date ? t('leasing.rateDate', { date: format.date(rate.date) }) : undefined,
    };
  }

  return (
    <RowGroup>
      <Row testID="converted-payment" leading={<Flag currency={to} size={size.icon} />} {...texts()} />
    </RowGroup>
  );
}
