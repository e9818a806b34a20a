import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectBox } from '@/components/ui/SelectBox';
import { countryName } from '@/shared/i18n/places';
import { CountryPicker } from './CountryPicker';
import { Flag } from './Flag';
import type { PlaceFieldProps } from './props';

export function CountryField({
  label,
  value,
  onChange,
  testID = 'select-country',
}: PlaceFieldProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <SelectBox
        label={label}
        text={countryName(t, value)}
        leading={<Flag country={value} />}
        testID={testID}
        onPress={() => setOpen(true)}
      />
      <CountryPicker open={open} value={value} onPick={onChange} onClose={() => setOpen(false)} />
    </View>
  );
}
