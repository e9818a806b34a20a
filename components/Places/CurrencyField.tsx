import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectBox } from '@/components/ui/SelectBox';
import { currencyName } from '@/shared/i18n/places';
import { size } from '@/shared/theme';
import { CurrencyPicker } from './CurrencyPicker';
import { Flag } from './Flag';
import type { PlaceFieldProps } from './props';

interface CurrencyFieldProps extends PlaceFieldProps {
  /** For a field that shares its line: the code in place of the name, and a smaller flag. */
  compact?: boolean;
}

export function CurrencyField(props: CurrencyFieldProps): ReactNode {
  const { label, value, onChange, compact, testID = 'select-currency' } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <SelectBox
        label={label}
        text={compact ? value : currencyName(t, value)}
        leading={<Flag currency={value} size={compact ? size.badge : size.flag} />}
        testID={testID}
        onPress={() => setOpen(true)}
      />
      <CurrencyPicker open={open} value={value} onPick={onChange} onClose={() => setOpen(false)} />
    </View>
  );
}
