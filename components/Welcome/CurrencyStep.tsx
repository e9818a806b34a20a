import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currencyOption } from '@/components/Places/options';
import { SearchBox } from '@/components/ui/SearchBox';
import { Caption } from '@/components/ui/Text';
import { LANGUAGE_NAMES } from '@/shared/i18n/languages';
import { countryName } from '@/shared/i18n/places';
import { currencyOf } from '@/shared/services/places/profileToday';
import { findCurrencies, MAJOR_CURRENCIES } from '@/shared/services/places/find';
import { setCurrency, useSettings } from '@/shared/stores/settings';
import { Step, type StepPosition } from './Step';

export function CurrencyStep(position: StepPosition): ReactNode {
  const { t } = useTranslation();
  const { language, countryCode, currency } = useSettings();
  const [query, setQuery] = useState('');
  const country = countryName(t, countryCode);
  const local = currencyOf(countryCode);
  const options = findCurrencies(language, query, MAJOR_CURRENCIES).map((code) => currencyOption(t, code));
  return (
    <Step
      {...position}
      title={t('welcome.currencyTitle')}
      lead={t('welcome.currencyLead')}
      search={
        <SearchBox
          label={t('places.searchCurrencies')}
          testID="currency-search"
          value={query}
          onChangeText={setQuery}
        />
      }
      sections={[
        {
          title: t('welcome.localCurrency', { country }),
          items: options.filter(({ value }) => value === local),
        },
        { title: t('welcome.otherCurrencies'), items: options.filter(({ value }) => value !== local) },
      ]}
      value={currency}
      save={setCurrency}
      note={
        <Caption align="center" testID="choices">
          {t('welcome.choices', { language: LANGUAGE_NAMES[language], country, currency })}
        </Caption>
      }
    />
  );
}
