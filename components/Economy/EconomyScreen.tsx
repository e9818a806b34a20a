import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlace, visitCountry } from '@/components/Calculator/usePlace';
import { WorldBankCredit } from '@/components/Feed/WorldBankCredit';
import { CountryField } from '@/components/Places/CountryField';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useFeeds } from '@/shared/services/feed/useFeed';
import { indicatorFeed, seriesKey } from '@/shared/services/indicators/indicatorFeed';
import { INDICATORS } from '@/shared/services/indicators/IndicatorSource';
import { ComparedCountries } from './ComparedCountries';
import { IndicatorChart } from './IndicatorChart';
import { LatestValue } from './LatestValue';

export function EconomyScreen(): ReactNode {
  const { t } = useTranslation();
  const asked = String(useLocalSearchParams().indicator).toUpperCase();
  const indicator = INDICATORS.find((name) => name === asked) ?? 'CPI';
  const first = usePlace().country.code;
  const [added, setAdded] = useState<string[]>([]);
  const others = added.filter((code) => code !== first);
  const codes = [first, ...others];
  const feeds = useFeeds(
    indicatorFeed,
    codes.map((code) => seriesKey(code, indicator)),
  );
  const [firstFeed, ...otherFeeds] = feeds;

  return (
    <Screen title={t('tools.groups.economy')} disclaimer>
      <Segmented
        label={t('economy.indicator')}
        options={INDICATORS.map((value) => ({ value, label: t(`economy.indicators.${value}`) }))}
        value={indicator}
        onChange={(value) => router.setParams({ indicator: value })}
      />
      {firstFeed && <LatestValue code={first} feed={firstFeed} />}
      <IndicatorChart codes={codes} feeds={feeds} />
      <CountryField label={t('economy.country')} value={first} onChange={visitCountry} />
      <ComparedCountries codes={others} feeds={otherFeeds} onChange={setAdded} />
      <WorldBankCredit feeds={feeds} />
    </Screen>
  );
}
