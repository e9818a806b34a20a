import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { coinPrice } from '@/engine';
import { withSign } from '@/shared/i18n/numberFormats';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Quote } from '@/shared/services/quotes/QuoteSource';
import { CoinFigures } from './CoinFigures';
import { MarketBadge } from './MarketBadge';
import { MarketCredit } from './MarketCredit';
import type { MarketProps } from './useMarket';

const COINS_SHOWN = 50;

export function PricesTab({ market, children }: PropsWithChildren<MarketProps>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { feed, currency, conversion } = market;

  function renderRow({ name, symbol, price, change24h }: Quote): ReactNode {
    const figures = {
      amount: price === null ? '–' : format.price(coinPrice({ price, conversion }), currency),
      change: change24h === null ? '–' : withSign(change24h, format.percent(change24h, 2)),
    };
    return <Row testID="coin" title={name} subtitle={symbol} aside={<CoinFigures {...figures} />} />;
  }

  return (
    <ListScreen
      title={t('tools.names.crypto')}
      disclaimer
      above={
        <>
          {children}
          <MarketCredit
            market={market}
            notes={conversion ? [t('crypto.converted'), t('crypto.changeInEuros')] : []}
          />
          <MarketBadge market={market} />
        </>
      }
      sections={[
        {
          title: t('crypto.largest'),
          value: t('crypto.priceAndChange'),
          items: feed.data?.listed.slice(0, COINS_SHOWN) ?? [],
        },
      ]}
      keyOf={(quote) => quote.coinId}
      renderRow={renderRow}
    />
  );
}
