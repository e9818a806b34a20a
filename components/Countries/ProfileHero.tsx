import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Flag } from '@/components/Places/Flag';
import { HeroCard, HeroRule } from '@/components/ui/HeroCard';
import { Columns, Inline } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { type CountryProfile, pairSource } from '@/engine';
import { countryName, currencyName } from '@/shared/i18n/places';
import { size, useLabelRoom } from '@/shared/theme';

export function ProfileHero({ profile, isOwn }: { profile: CountryProfile; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { code, currency } = profile;
  const name = countryName(t, code);
  const membership = t(profile.eu ? 'countries.inEu' : 'countries.outsideEu');
  // What the converter really uses: no bank quotes the lek or the denar, and the mark is pegged.
  const source =
    currency === 'EUR' ? profile.rateSource : (pairSource({ from: 'EUR', to: currency }) ?? 'none');
  return (
    <HeroCard testID="hero">
      <Inline gap="lg" wrap>
        <Flag country={code} size={size.header} />
        <View style={useLabelRoom(name, 'display')}>
          <Text variant="display" color="onHero" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text variant="label" weight="medium" color="heroGold">
            {isOwn ? `${t('countries.yours')} · ${membership}` : membership}
          </Text>
        </View>
      </Inline>
      <HeroRule />
      <Columns minWidth="content" gap="md">
        <Stat
          onHero
          name="currency"
          label={`${t('countries.columns.currency')} · ${currency}`}
          text={currencyName(t, currency)}
        />
        <Stat
          onHero
          name="rateSource"
          label={t('countries.rateSource')}
          text={t(`countries.rateSources.${source}`)}
        />
      </Columns>
    </HeroCard>
  );
}
