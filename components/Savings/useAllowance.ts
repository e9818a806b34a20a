import { useTranslation } from 'react-i18next';
import type { Place } from '@/components/Calculator/usePlace';
import { BANKS, convertCurrency, isFailure } from '@/engine';
import { noRateText } from '@/shared/i18n/rates';
import { useFormat } from '@/shared/i18n/useFormat';
import { useFeeds } from '@/shared/services/feed/useFeed';
import { latestRatesFeed } from '@/shared/services/rates/rateFeeds';

interface Allowance {
  amount?: number;
  /** Where a converted amount comes from, or why there is none. */
  note?: string;
}

/** The country's tax-free allowance in the calculation's currency. Rates are asked for only to convert it. */
export function useAllowance({ country, currency }: Place): Allowance {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = country.interestAllowance ?? undefined;
  const needsRate = amount !== undefined && currency !== country.currency;
  const feeds = useFeeds(latestRatesFeed, needsRate ? BANKS : []);
  if (!needsRate) return { amount };

  const [ECB = null, BNR = null] = feeds.map((feed) => feed.data);
  const conversion = convertCurrency({ amount, from: country.currency, to: currency, tables: { ECB, BNR } });
  const allowance = format.money(amount, country.currency);
  if (!isFailure(conversion)) {
    const { converted, date } = conversion;
    const note = date
      ? t('savings.allowanceNotes.converted', { allowance, date: format.date(date) })
      : t('savings.allowanceNotes.pegged', { allowance });
    return { amount: converted, note };
  }

  if (feeds.some((feed) => feed.status === 'loading'))
    return { note: t('savings.allowanceNotes.loading', { allowance }) };
  return { note: t('savings.allowanceNotes.noRate', { allowance, reason: noRateText(t, conversion) }) };
}
