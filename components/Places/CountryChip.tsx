import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { countryName } from '@/shared/i18n/places';
import { size } from '@/shared/theme';
import { CountryPicker } from './CountryPicker';
import { Flag } from './Flag';
import type { PlaceFieldProps } from './props';

/** Picks the country of one calculation. It shows the code, since a name would not fit a header. */
export function CountryChip({ value, onChange }: Pick<PlaceFieldProps, 'value' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Chip
        label={value === 'GB' ? 'UK' : value}
        spoken={t('places.countryOfCalculation', { country: countryName(t, value) })}
        leading={<Flag country={value} size={size.icon} />}
        trailing={<Icon of={ChevronDown} size={size.inlineIcon} />}
        testID="country-chip"
        onPress={() => setOpen(true)}
      />
      <CountryPicker open={open} value={value} onPick={onChange} onClose={() => setOpen(false)} />
    </View>
  );
}
