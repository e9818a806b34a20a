import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryField } from '@/components/Places/CountryField';
import { CurrencyField } from '@/components/Places/CurrencyField';
import { Flag } from '@/components/Places/Flag';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { countryName } from '@/shared/i18n/places';
import { setCountry, setCurrency, useSettings } from '@/shared/stores/settings';
import type { SaveError } from '@/shared/stores/useDataStore';
import { size } from '@/shared/theme';

function PlaceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { countryCode, currency } = useSettings();
  const [error, setError] = useState<SaveError | null>(null);
  const openProfile = (): void => {
    onClose();
    router.push(`/countries/${countryCode}`);
  };
  return (
    <Sheet title={t('home.place.title')} onClose={onClose}>
      <CountryField
        label={t('home.place.country')}
        value={countryCode}
        onChange={(code) => void setCountry(code).then(setError)}
      />
      <CurrencyField
        label={t('home.place.currency')}
        value={currency}
        onChange={(code) => void setCurrency(code).then(setError)}
      />
      {error && <Notice tone="danger" message={t(`storage.errors.${error}`)} />}
      <Button
        tone="quiet"
        icon={Globe}
        label={t('home.place.profile')}
        testID="open-profile"
        onPress={openProfile}
      />
    </Sheet>
  );
}

/** The flag and currency in Home's header, which lead to both pickers. */
export function PlaceChip(): ReactNode {
  const { t } = useTranslation();
  const { countryCode, currency } = useSettings();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={currency}
        spoken={[t('home.place.title'), countryName(t, countryCode), currency].join(', ')}
        testID="place-chip"
        leading={<Flag country={countryCode} size={size.icon} />}
        trailing={<Icon of={ChevronDown} color="textMuted" size={size.inlineIcon} />}
        onPress={() => setOpen(true)}
      />
      {open && <PlaceSheet onClose={() => setOpen(false)} />}
    </>
  );
}
