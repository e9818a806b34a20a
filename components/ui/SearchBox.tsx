import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { scaleLimit, useColors } from '@/shared/theme';
import { useStyles } from './Field.styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const searchInputProps: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'search',
  maxFontSizeMultiplier: scaleLimit('body'),
};

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchBox({ label, ...input }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, styles.search, focused && styles.focused]}>
      <Icon of={Search} color="textMuted" />
      <TextInput
        {...searchInputProps}
        {...input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        style={styles.searchInput}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {input.value !== '' && (
        <Touchable
          role="button"
          label={t('common.clearSearch')}
          style={styles.searchClear}
          onPress={() => input.onChangeText('')}
        >
          <Icon of={X} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}
