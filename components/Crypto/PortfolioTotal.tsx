import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { ResultCard } from '@/components/ui/ResultCard';
import { isFailure, portfolio } from '@/engine';
import type { Holding } from '@/shared/entities/holding';
import { withSign } from '@/shared/i18n/numberFormats';
import { useFormat } from '@/shared/i18n/useFormat';
import { MarketBadge } from './MarketBadge';
import { positionOf } from './positions';
import type { MarketProps } from './useMarket';

export const PortfolioTotal = memo(function PortfolioTotal({
  market,
  holdings,
}: MarketProps & { holdings: readonly Holding[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, tables } = market;
  const outcome = portfolio({
    currency,
    tables,
    holdings: holdings.map((holding) => positionOf(holding, market)),
  });
  const total = isFailure(outcome) ? null : outcome;
  const isTooLarge = isFailure(outcome) && outcome.error === 'resultTooLarge';
  const profitPct = total?.profitPct ?? null;
  const leftOut = [...new Set(total?.leftOut.map(({ name }) => name))];
  const money = (amount: number): string => format.money(amount, currency);

  return (
    <>
      <ResultCard
        main={{
          name: 'profit',
          label: t('crypto.profit'),
          text: total && withSign(total.profit, money(total.profit)),
        }}
        prompt={t(isTooLarge ? 'calculator.resultTooLarge' : 'crypto.nothingPriced')}
        badge={<MarketBadge market={market} />}
        asides={[
          {
            name: 'profitPct',
            label: t('crypto.return'),
            text: profitPct === null ? null : withSign(profitPct, format.percent(profitPct, 2)),
          },
        ]}
        details={[
          { name: 'value', label: t('crypto.value'), text: total && money(total.value) },
          { name: 'cost', label: t('crypto.cost'), text: total && money(total.cost) },
        ]}
      />
      {leftOut.length > 0 && (
        <Notice
          tone="warning"
          testID="left-out"
          message={t('crypto.leftOut', { names: leftOut.join(', ') })}
        />
      )}
    </>
  );
});
