import type { RowProps } from '@/components/ui/Row';
import { holdingProfit, isFailure, type RateTables } from '@/engine';
import type { Format } from '@/shared/i18n/format';
import type { Translate } from '@/shared/i18n/i18n';
import { withSign } from '@/shared/i18n/numberFormats';
import { CoinFigures } from './CoinFigures';
import type { Position } from './positions';

/** A holding's value and profit in the currency it was bought in, or the reason why it has none. */
export function holdingRow(position: Position, tables: RateTables, t: Translate, format: Format): RowProps {
  const { name: title, buyCurrency, oldPriceAt } = position;
  const quantity = `${format.number(position.quantity)} ${position.symbol}`.trim();
  const result = holdingProfit({ ...position, tables });

  if (isFailure(result)) {
    const because = (reason: string): RowProps => ({ title, subtitle: `${quantity}\n${reason}` });
    if (result.error === 'noPrice') return because(t('crypto.noPrice'));
    if (result.error === 'resultTooLarge') return because(t('calculator.resultTooLarge'));
    return because(t('crypto.noRate', { currency: buyCurrency }));
  }

  const { value, profit, profitPct } = result;
  const amount = format.money(value, buyCurrency);
  const change = [
    format.money(profit, buyCurrency),
    ...(profitPct === null ? [] : [format.percent(profitPct, 2)]),
  ]
    .map((text) => withSign(profit, text))
    .join(' · ');
  const subtitle = oldPriceAt
    ? `${quantity}\n${t('crypto.lastPrice', { age: format.ago(oldPriceAt) })}`
    : quantity;
  return {
    title,
    subtitle,
    label: [title, subtitle, amount, change].join(', '),
    aside: <CoinFigures amount={amount} change={change} />,
  };
}
