import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberInput } from '@/components/Form/NumberInput';
import { useValue } from '@/components/Form/useForm';
import { Columns, Stack } from '@/components/ui/Layout';
import type { MarketWord } from '@/engine';
import type { LeasingCalculator, PartProps } from './leasingCalculator';
import { localWord } from './localWord';

const SHARES = ['downPayment', 'residual'] as const;

/** While the price is the unknown, a change of unit keeps the share of the price found. */
function switchingOnFoundPrice(
  calculator: LeasingCalculator,
  name: (typeof SHARES)[number],
): LeasingCalculator {
  function switchUnit(): void {
    const { answer, fields } = calculator.read();
    if (answer?.values.mode !== 'afford') return calculator.switchUnit(name);
    const { price, [name]: amount } = answer.result.contract;
    calculator.set(
      fields[name]?.inOtherUnit ? { [name]: amount } : { [`${name}Pct`]: (100 * amount) / price },
    );
  }
  return { ...calculator, switchUnit };
}

export function LeaseFields({ calculator: form }: PartProps): ReactNode {
  const { t } = useTranslation();
  const mode = useValue(form, 'mode');
  const rateType = useValue(form, 'rateType') ?? 'nominal';
  const hasExtraMonth = useValue(form, 'residualDue') === 'monthAfter';
  const market = useValue(form, 'market') ?? 'general';

  /** A field's label, and under it the word to look for in an offer from the chosen market. */
  function named(label: string, word: MarketWord, hint?: string): { label: string; hint: string } {
    return { label, hint: [localWord(market, word, label), hint].filter(Boolean).join(' · ') };
  }

  const rateWord = rateType === 'nominal' ? 'nominalRate' : 'apr';
  const price = <NumberInput form={form} name="price" label={t('leasing.price')} />;

  return (
    <Stack>
      {mode === 'payment' && price}
      {mode === 'check' && (
        <Columns>
          {price}
          <NumberInput form={form} name="payment" {...named(t('leasing.quotedPayment'), 'payment')} />
        </Columns>
      )}
      {mode === 'afford' && <NumberInput form={form} name="budget" label={t('leasing.budget')} />}
      <Columns>
        {SHARES.map((name) => (
          <NumberInput
            key={name}
            form={switchingOnFoundPrice(form, name)}
            name={name}
            {...named(t(`leasing.${name}`), name)}
          />
        ))}
      </Columns>
      <Columns>
        {mode === 'check' ? (
          <NumberInput
            form={form}
            name="printedRatePct"
            {...named(t('leasing.printedRate'), rateWord, t('leasing.optional'))}
          />
        ) : (
          <NumberInput
            form={form}
            name="annualRatePct"
            {...named(t(`leasing.rates.${rateType}`), rateWord)}
          />
        )}
        <NumberInput
          form={form}
          name="months"
          label={t('loan.term')}
          hint={hasExtraMonth ? t('leasing.countPayments') : undefined}
        />
      </Columns>
    </Stack>
  );
}
