import { getLocales } from 'expo-localization';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportButton } from '@/components/Backup/ImportButton';
import { languageOption } from '@/components/Places/options';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Caption } from '@/components/ui/Text';
import { countries } from '@/engine';
import { LANGUAGES } from '@/shared/i18n/languages';
import { setLanguage, useSettings } from '@/shared/stores/settings';
import { size } from '@/shared/theme';
import { Step, type StepPosition } from './Step';

export function LanguageStep(position: StepPosition): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const [device] = getLocales();
  const options = LANGUAGES.map((language) => ({
    ...languageOption(language),
    detail: language === device.languageCode ? t('welcome.deviceLanguage') : undefined,
  }));
  return (
    <Step
      {...position}
      logo={<Logo size={size.tile} />}
      title={t('welcome.title')}
      lead={t('welcome.lead', { total: countries.length })}
      sections={[{ title: t('places.chooseLanguage'), items: options }]}
      value={settings.language}
      save={setLanguage}
      below={<ImportButton />}
      note={
        <Inline gap="xs" justify="center">
          <Icon of={ShieldCheck} color="textMuted" size={size.inlineIcon} />
          <Caption>{t('welcome.privacy')}</Caption>
        </Inline>
      }
    />
  );
}
