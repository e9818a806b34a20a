import { type AlertRate, type Failure, isFailure, type NoRateReason, type Pair } from '@/engine';
import type { Format } from './format';
import type { Translate } from './i18n';

/** `EUR/USD`, the price of one euro in dollars. */
export function pairName({ from, to }: Pair): string {
  return `${from}/${to}`;
}

/** Like a rate, but with every decimal that the user typed. */
export function thresholdText(format: Format, threshold: number): string {
  const [asRate, asTyped] = [format.rate(threshold), format.number(threshold)];
  return asTyped.length > asRate.length ? asTyped : asRate;
}

/** Why a conversion gave no figure. */
export function noRateText(
  t: Translate,
  { error }: Failure<NoRateReason | 'outOfRange' | 'resultTooLarge'>,
): string {
  return t(
    error === 'outOfRange' || error === 'resultTooLarge'
      ? 'calculator.resultTooLarge'
      : `feed.noRate.${error}`,
  );
}

/** The rate that an alert watches, with its bank and day, or why there is none. */
export function latestRateText(
  t: Translate,
  format: Format,
  quote: AlertRate | Failure<NoRateReason>,
): string {
  if (isFailure(quote)) return noRateText(t, quote);
  return t('alerts.latestRate', {
    rate: format.rate(quote.rate),
    bank: t(`converter.banks.${quote.source}`),
    date: format.date(quote.date),
  });
}
