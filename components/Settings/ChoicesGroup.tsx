import Coins from 'lucide-react-native/icons/coins';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryPicker } from '@/components/Places/CountryPicker';
import { CurrencyPicker } from '@/components/Places/CurrencyPicker';
import { Flag } from '@/components/Places/Flag';
import { LanguagePicker } from '@/components/Places/LanguagePicker';
import { RowGroup } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Caption } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { LANGUAGE_NAMES } from '@/shared/i18n/languages';
import { countryName } from '@/shared/i18n/places';
import { setCountry, setCurrency, setLanguage, useSettings } from '@/shared/stores/settings';
import { size } from '@/shared/theme';

/** Language, country and currency. Each is saved as soon as it is picked. */
export function ChoicesGroup(): ReactNode {
  const { t } = useTranslation();
  const { language, countryCode, currency } = useSettings();
  const [picking, setPicking] = useState<'language' | 'country' | 'currency' | null>(null);
  const close = (): void => setPicking(null);

  return (
    <Stack>
      <RowGroup>
        <Row
          icon={Languages}
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          testID="select-language"
          onPress={() => setPicking('language')}
        />
        <Row
          leading={<Flag country={countryCode} size={size.icon} />}
          title={t('settings.country')}
          value={countryName(t, countryCode)}
          testID="select-country"
          onPress={() => setPicking('country')}
        />
        <Row
          icon={Coins}
          title={t('settings.currency')}
          value={currency}
          testID="select-currency"
          onPress={() => setPicking('currency')}
        />
      </RowGroup>
      <Caption>{t('settings.choicesNote')}</Caption>

      <LanguagePicker
        open={picking === 'language'}
        value={language}
        onPick={(picked) => setLanguage(picked).then(toast.ifUnsaved)}
        onClose={close}
      />
      <CountryPicker
        open={picking === 'country'}
        value={countryCode}
        onPick={(picked) => setCountry(picked).then(toast.ifUnsaved)}
        onClose={close}
      />
      <CurrencyPicker
        open={picking === 'currency'}
        value={currency}
        onPick={(picked) => setCurrency(picked).then(toast.ifUnsaved)}
        onClose={close}
      />
    </Stack>
  );
}
