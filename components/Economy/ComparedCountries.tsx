import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryPicker } from '@/components/Places/CountryPicker';
import { Flag } from '@/components/Places/Flag';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { Translate } from '@/shared/i18n/i18n';
import { countryName } from '@/shared/i18n/places';
import type { FeedView } from '@/shared/services/feed/useFeed';
import type { IndicatorSeries } from '@/shared/services/indicators/IndicatorSource';

const MOST_COMPARED = 2;

interface ComparedCountriesProps {
  codes: readonly string[];
  /** One for each country. */
  feeds: readonly FeedView<IndicatorSeries>[];
  onChange: (codes: string[]) => void;
}

function whyNoLine(feed: FeedView<IndicatorSeries> | undefined, t: Translate): string | undefined {
  if (!feed?.data) return t(feed?.status === 'empty' ? 'feed.refreshFailed' : 'feed.loading');
  return feed.data.points.length === 0 ? t('economy.unpublished.title') : undefined;
}

/** The countries drawn beside the first. A tap removes one. */
export function ComparedCountries({ codes, feeds, onChange }: ComparedCountriesProps): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <RowGroup>
        {codes.map((code, place) => {
          const country = countryName(t, code);
          const problem = whyNoLine(feeds[place], t);
          return (
            <Row
              key={code}
              testID={`compared-${code}`}
              leading={<Flag country={code} />}
              title={country}
              subtitle={problem}
              label={[t('economy.remove', { country }), problem].filter(Boolean).join('. ')}
              trailing={<Icon of={X} color="textMuted" />}
              onPress={() => onChange(codes.filter((other) => other !== code))}
            />
          );
        })}
        {codes.length < MOST_COMPARED && (
          <Row
            icon={Plus}
            title={t('economy.compare')}
            testID="add-country"
            onPress={() => setPicking(true)}
          />
        )}
      </RowGroup>
      <CountryPicker
        open={picking}
        value={undefined}
        onPick={(code) => onChange([...new Set([...codes, code])])}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
