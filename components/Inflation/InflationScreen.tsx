import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { usePlace, visitCountry } from '@/components/Calculator/usePlace';
import { CachedBadge } from '@/components/Feed/CachedBadge';
import { IndicatorPlaceholder } from '@/components/Feed/IndicatorPlaceholder';
import { WorldBankCredit } from '@/components/Feed/WorldBankCredit';
import { NumberInput } from '@/components/Form/NumberInput';
import { CountryField } from '@/components/Places/CountryField';
import { Columns, Stack } from '@/components/ui/Layout';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import { Caption } from '@/components/ui/Text';
import { countryName } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import { withSign } from '@/shared/i18n/numberFormats';
import { useFeed } from '@/shared/services/feed/useFeed';
import { indicatorFeed, seriesKey } from '@/shared/services/indicators/indicatorFeed';
import { type InflationAnswer, useInflation } from './useInflation';

const YEARS = ['startYear', 'endYear'] as const;

export function InflationScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { code } = usePlace().country;
  const feed = useFeed(indicatorFeed, seriesKey(code, 'CPI'));
  const cpi = feed.data?.points;
  const [from, to] = [cpi?.at(0)?.year, cpi?.at(-1)?.year];
  const calculator = useInflation(cpi);
  const money = (amount: number): string => format.money(amount, calculator.currency);
  const change = (percent: number): string => withSign(percent, format.percent(percent, 2));

  function card(answer: InflationAnswer | null): ResultCardProps {
    const result = answer?.result;
    return {
      main: {
        name: 'equivalentValue',
        label: t('inflation.equivalentValue'),
        text: result && money(result.equivalentValue),
      },
      badge: <CachedBadge feeds={[feed]} />,
      details: [
        {
          name: 'cumulativePct',
          label: t('inflation.cumulative'),
          text: result && format.percent(result.cumulativePct, 2),
        },
        {
          name: 'purchasingPowerPct',
          label: t('inflation.purchasingPower'),
          text: result && change(result.purchasingPowerPct),
        },
      ],
    };
  }

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.inflation')}
      card={card}
      instead={to === undefined && <IndicatorPlaceholder feed={feed} />}
      describe={({ values }) => [
        { label: t('economy.country'), text: countryName(t, code) },
        { label: t('inflation.amount'), text: money(values.amount) },
        ...YEARS.map((name) => ({ label: t(`inflation.years.${name}`), text: String(values[name]) })),
      ]}
    >
      <Stack>
        <NumberInput form={calculator} name="amount" label={t('inflation.amount')} />
        <Columns minWidth={120}>
          {YEARS.map((name) => (
            <NumberInput key={name} form={calculator} name={name} label={t(`inflation.years.${name}`)} />
          ))}
        </Columns>
        <CountryField label={t('economy.country')} value={code} onChange={visitCountry} />
        {to !== undefined && <Caption testID="coverage">{t('inflation.coverage', { from, to })}</Caption>}
      </Stack>
      <WorldBankCredit feeds={[feed]} />
    </CalculatorScreen>
  );
}
