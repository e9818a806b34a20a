import { router, useLocalSearchParams } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { shareText } from '@/components/ui/sharing';
import { toast } from '@/components/ui/toast';
import { countries, isCountryCode } from '@/engine';
import { countryName } from '@/shared/i18n/places';
import { useFormat } from '@/shared/i18n/useFormat';
import { profileToday } from '@/shared/services/places/profileToday';
import { setCountry, useSettings } from '@/shared/stores/settings';
import { InterestCard } from './InterestCard';
import { ProfileHero } from './ProfileHero';
import { profileSummary } from './profileSummary';
import { ToolLinks } from './ToolLinks';
import { VatCard } from './VatCard';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { countryCode } = useSettings();
  const code = String(useLocalSearchParams().code).toUpperCase();

  const allCountries = (
    <Button
      tone="quiet"
      icon={Globe}
      label={t('countries.all', { total: countries.length })}
      testID="all-countries"
      onPress={() => router.dismissTo('/countries')}
    />
  );

  if (!isCountryCode(code)) {
    return (
      <Screen title={t('countries.profile')}>
        <EmptyState
          icon={Globe}
          title={t('countries.unknown')}
          message={t('countries.unknownHint')}
          testID="unknown-country"
        >
          {allCountries}
        </EmptyState>
      </Screen>
    );
  }

  async function makeOwn(): Promise<void> {
    const error = await setCountry(code);
    if (error) toast.ifUnsaved(error);
    else toast.success(t('countries.nowYours', { country: countryName(t, code) }));
  }

  const profile = profileToday(code);
  const isOwn = code === countryCode;
  const share = (): void => void shareText(profileSummary(profile, t, format));
  return (
    <Screen
      title={t('countries.profile')}
      actions={<IconButton icon={Share2} label={t('common.share')} testID="share" onPress={share} />}
      disclaimer
    >
      <ProfileHero profile={profile} isOwn={isOwn} />
      {!isOwn && (
        <Button
          icon={MapPin}
          label={t('countries.use')}
          testID="use-country"
          onPress={() => void makeOwn()}
        />
      )}
      <VatCard profile={profile} />
      <InterestCard profile={profile} />
      <ToolLinks profile={profile} />
      {allCountries}
    </Screen>
  );
}
