import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '@/components/ui/IconTile.styles';
import { Text } from '@/components/ui/Text';
import type { Language } from '@/shared/i18n/languages';

/** A language has its code where a country has its flag. Like a flag, it keeps its size. */
export function LanguageTile({ language }: { language: Language }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, styles.quiet]}>
      <Text variant="label" weight="semibold" maxFontSizeMultiplier={1}>
        {language.toUpperCase()}
      </Text>
    </View>
  );
}
