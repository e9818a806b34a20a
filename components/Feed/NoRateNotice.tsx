import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { exchangeRate, isFailure, type NoRateReason } from '@/engine';
import type { Rates } from '@/shared/services/rates/useRates';
import { useRefresh } from './useRefresh';

/** Past this many the rest are counted; their rows say which they are. */
const MOST_NAMED = 10;

const REASONS: readonly NoRateReason[] = ['noRates', 'notQuoted', 'notPublished'];

interface NoRateNoticeProps {
  entries: readonly { name: string; currency: string }[];
  /** The currency of the total. */
  currency: string;
  rates: Rates;
}

/** Names the entries that a total leaves out for want of a rate, and says why there is none. */
export function NoRateNotice({ entries, currency, rates }: NoRateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh(Object.values(rates.feeds));

  return REASONS.map((reason) => {
    const affected = entries.filter((entry) => {
      const rate = exchangeRate({ from: entry.currency, to: currency, tables: rates.tables });
      return isFailure(rate) && rate.error === reason;
    });
    if (affected.length === 0) return null;

    const names = affected.slice(0, MOST_NAMED).map((entry) => `${entry.name} (${entry.currency})`);
    if (affected.length > MOST_NAMED) names.push(`+${affected.length - MOST_NAMED}`);
    const leftOut = t('netWorth.leftOut', { names: names.join(', ') });
    return (
      <Notice
        key={reason}
        tone="warning"
        testID="no-rate"
        message={`${leftOut} ${t(`feed.noRate.${reason}`)}`}
      >
        {reason === 'noRates' && (
          <Inline justify="flex-end">
            <Chip label={t('feed.retry')} testID="retry" onPress={refresh} />
          </Inline>
        )}
      </Notice>
    );
  });
}
