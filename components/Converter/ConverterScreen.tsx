import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorScreen } from '@/components/Calculator/CalculatorScreen';
import { CachedBadge } from '@/components/Feed/CachedBadge';
import { FeedPlaceholder } from '@/components/Feed/FeedPlaceholder';
import { NumberInput } from '@/components/Form/NumberInput';
import { PairFields } from '@/components/Places/PairFields';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import type { ResultCardProps } from '@/components/ui/ResultCard';
import { isRateOutOfDate, pairBank } from '@/engine';
import { toolLink } from '@/shared/config/tools';
import { currencySymbol } from '@/shared/i18n/numberFormats';
import { useFormat } from '@/shared/i18n/useFormat';
import { today } from '@/shared/services/clock';
import { AlertsRow } from './AlertsRow';
import { BankDetails } from './BankDetails';
import { rateFigures } from './rateFigures';
import { type ConverterAnswer, useConverter } from './useConverter';

export function ConverterScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { calculator, pair, quote, feeds, awaitsRates } = useConverter();
  const bank = quote && quote.source !== 'fixed' ? quote.source : null;
  const outOfDate = quote?.date ? isRateOutOfDate({ date: quote.date, today: today() }) : false;

  function card(answer: ConverterAnswer | null): ResultCardProps {
    const amount = answer ? format.money(answer.values.amount, pair.from) : pair.from;
    return {
      main: {
        name: 'converted',
        label: t('converter.amountIn', { amount, currency: pair.to }),
        text: answer && format.money(answer.result.converted, pair.to),
      },
      badge: bank && <CachedBadge feeds={[feeds[bank]]} outOfDate={outOfDate} />,
      ...(quote && rateFigures(pair, quote, t, format)),
    };
  }

  return (
    <CalculatorScreen
      calculator={calculator}
      title={t('tools.names.converter')}
      card={card}
      describe={() => []}
      action={
        <IconButton
          icon={Bell}
          label={t('alerts.new')}
          disabled={pairBank(pair) === null}
          testID="new-alert"
          onPress={() => router.push(toolLink('alerts', { ...pair }))}
        />
      }
      instead={
        awaitsRates && (
          <FeedPlaceholder
            feeds={Object.values(feeds)}
            title={t('converter.empty.title')}
            message={t('converter.empty.message')}
          />
        )
      }
    >
      <Stack>
        <NumberInput
          form={calculator}
          name="amount"
          label={t('converter.amount')}
          unit={currencySymbol(pair.from)}
        />
        <PairFields {...pair} onChange={({ from, to }) => calculator.set({ from, to })} />
      </Stack>
      {bank && <BankDetails pair={pair} bank={bank} latest={feeds[bank]} />}
      {Object.values(feeds).every((feed) => feed.status === 'empty') && awaitsRates && (
        <Notice message={t('converter.empty.otherTools')} />
      )}
      <AlertsRow />
    </CalculatorScreen>
  );
}
