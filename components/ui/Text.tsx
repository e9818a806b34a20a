import { memo, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import {
  type ColorRole,
  scaleLimit,
  textStyle,
  type TextVariant,
  useColors,
  type Weight,
} from '@/shared/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** For results and columns of amounts. Fields, sentences and lone rates stay proportional. */
  tabular?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
}

const looks = new Map<string, TextStyle>();

/** Each combination is registered once, which on the web turns it into a CSS class. */
function registered(key: string, build: () => TextStyle): TextStyle {
  const look = looks.get(key) ?? StyleSheet.create({ text: build() }).text;
  looks.set(key, look);
  return look;
}

export const Text = memo(function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  tabular,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  const ink = useColors()[color];
  const limit = rest.maxFontSizeMultiplier ?? scaleLimit(variant);
  const look = registered(`${limit} ${variant} ${weight} ${ink} ${align} ${tabular} ${grow}`, () => ({
    ...textStyle(variant, weight, tabular, limit),
    color: ink,
    textAlign: align,
    minWidth: 0,
    maxWidth: '100%',
    ...(grow ? { flex: 1 } : { flexShrink: 1 }),
  }));
  return <NativeText maxFontSizeMultiplier={limit} style={style ? [look, style] : look} {...rest} />;
});

/** A small muted line, which takes no room when there is nothing to say. */
export function Caption({ children, ...rest }: TextProps): ReactNode {
  if (!children) return null;
  return (
    <Text variant="caption" color="textMuted" {...rest}>
      {children}
    </Text>
  );
}
