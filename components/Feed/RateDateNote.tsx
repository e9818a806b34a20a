import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/ui/Text';
import { exchangeRate, isFailure, type RateTables } from '@/engine';
import { useFormat } from '@/shared/i18n/useFormat';

interface RateDateNoteProps {
  entries: readonly { currency: string }[];
  /** The currency of the total. */
  currency: string;
  tables: RateTables;
}

/** The date of the oldest rate in a total. Draws nothing if no bank's rate went into it. */
export function RateDateNote({ entries, currency, tables }: RateDateNoteProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [oldest] = [...new Set(entries.map((entry) => entry.currency))]
    .map((from) => exchangeRate({ from, to: currency, tables }))
    .flatMap((rate) => (isFailure(rate) ? [] : (rate.date ?? [])))
    .sort();
  if (!oldest) return null;
  return <Caption testID="rate-date">{t('netWorth.ratesOf', { date: format.date(oldest) })}</Caption>;
}
