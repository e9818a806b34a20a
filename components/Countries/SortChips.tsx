import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { size } from '@/shared/theme';
import { COLUMNS, type Sorting } from './sorting';

/** A second tap on the chosen column turns the order round. */
export function SortChips({
  sorting,
  onChange,
}: {
  sorting: Sorting;
  onChange: (sorting: Sorting) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { descending } = sorting;
  return (
    <Inline wrap role="radiogroup" aria-label={t('countries.sortBy')}>
      {COLUMNS.map((column) => {
        const label = t(`countries.columns.${column}`);
        const chosen = column === sorting.column;
        return (
          <Chip
            key={column}
            label={label}
            spoken={
              chosen ? t(descending ? 'countries.descending' : 'countries.ascending', { label }) : label
            }
            chosen={chosen}
            trailing={
              chosen && <Icon of={descending ? ArrowDown : ArrowUp} color="onAction" size={size.inlineIcon} />
            }
            testID={`option-${column}`}
            onPress={() => onChange({ column, descending: chosen && !descending })}
          />
        );
      })}
    </Inline>
  );
}
