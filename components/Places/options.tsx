import type { Option } from '@/components/ui/option';
import type { Translate } from '@/shared/i18n/i18n';
import { type Language, LANGUAGE_NAMES } from '@/shared/i18n/languages';
import { currencySymbol } from '@/shared/i18n/numberFormats';
import { countryName, currencyName } from '@/shared/i18n/places';
import { profileToday } from '@/shared/services/places/profileToday';
import { Flag } from './Flag';
import { LanguageTile } from './LanguageTile';

export function countryOption(t: Translate, code: string): Option {
  const { nativeNames, currency } = profileToday(code);
  const label = countryName(t, code);
  return {
    value: code,
    label,
    detail: nativeNames.includes(label) ? currency : `${nativeNames[0]} · ${currency}`,
    leading: <Flag country={code} />,
    testID: `country-${code}`,
  };
}

export function currencyOption(t: Translate, code: string): Option {
  const symbol = currencySymbol(code);
  return {
    value: code,
    label: currencyName(t, code),
    detail: symbol === code ? code : `${code} · ${symbol}`,
    leading: <Flag currency={code} />,
    testID: `currency-${code}`,
  };
}

export function languageOption(language: Language): Option<Language> {
  return {
    value: language,
    label: LANGUAGE_NAMES[language],
    leading: <LanguageTile language={language} />,
    testID: `language-${language}`,
  };
}
