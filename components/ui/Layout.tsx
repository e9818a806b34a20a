import { Children, type ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';
import type { space } from '@/shared/theme';
import { useTextScale } from '@/shared/theme';
import { gaps, styles } from './Layout.styles';

type Space = keyof typeof space;

interface FlowProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free room of its parent. */
  grow?: boolean;
}

/** Children one above the other. */
export function Stack({ gap = 'sm', align, justify, grow, style, ...rest }: FlowProps): ReactNode {
  const alignment = [align && { alignItems: align }, justify && { justifyContent: justify }];
  return <View style={[gaps[gap], grow && styles.grow, style, alignment]} {...rest} />;
}

/** Children in a line, centred on it. */
export function Inline({ wrap, style, ...rest }: FlowProps & { wrap?: boolean }): ReactNode {
  return <Stack style={[styles.line, wrap && styles.wrap, style]} {...rest} />;
}

interface ColumnsProps {
  /** The least width of a column at the usual text size; `content` is as wide as its text. */
  minWidth?: number | 'content';
  gap?: Space;
  children: ReactNode;
}

/** Children side by side in equal columns, which stack when the screen is narrow or the text large. */
export function Columns({ minWidth = 150, gap = 'sm', children }: ColumnsProps): ReactNode {
  const scale = useTextScale();
  const width = minWidth === 'content' ? styles.fitted : { flexBasis: minWidth * scale };
  return (
    <View style={[styles.columns, gaps[gap]]}>
      {Children.map(children, (child) => child && <View style={[styles.column, width]}>{child}</View>)}
    </View>
  );
}
