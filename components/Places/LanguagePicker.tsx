import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { type Language, LANGUAGES } from '@/shared/i18n/languages';
import { languageOption } from './options';
import type { PlacePickerProps } from './props';

export function LanguagePicker({ open, value, onPick, onClose }: PlacePickerProps<Language>): ReactNode {
  const { t } = useTranslation();
  if (!open) return null;
  const title = t('places.chooseLanguage');
  const pick = (language: Language): void => {
    onClose();
    onPick(language);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={title}>
        {LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            option={languageOption(language)}
            chosen={language === value}
            onPick={pick}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
