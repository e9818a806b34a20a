import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorRole, size, space, useIsCramped, useLabelRoom } from '@/shared/theme';
import { Icon } from './Icon';
import { styles } from './Row.styles';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends Partial<Omit<ComponentProps<typeof Touchable>, 'children'>> {
  title: string;
  subtitle?: string;
  /** Muted text at the right. */
  value?: string;
  /** Figures at the right; they drop under the title when both do not fit. Name them in `label`. */
  aside?: ReactNode;
  /** Status badge after the title. When it wraps, it aligns to the start, whereas `aside` aligns to the end. */
  badge?: ReactNode;
  icon?: LucideIcon;
  /** In place of an icon, such as a flag. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  color?: ColorRole;
}

/** A line of a `RowGroup` or a list. With `onPress` it is a button and ends in a chevron. */
export function Row(props: RowProps): ReactNode {
  const { title, subtitle, value, aside, badge, icon, leading, trailing, color, onPress, style, ...control } =
    props;
  const content = (
    <>
      {!useIsCramped() && (icon ? <Icon of={icon} color={color} /> : leading)}
      <View style={styles.texts}>
        <View style={useLabelRoom(title, 'body', space.xl, subtitle)}>
          <Text weight="medium" color={color}>
            {title}
          </Text>
          <Caption>{subtitle}</Caption>
        </View>
        {value ? (
          <Text variant="label" color="textMuted">
            {value}
          </Text>
        ) : null}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
        {aside ? <View style={styles.aside}>{aside}</View> : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon of={ChevronRight} color="textMuted" size={size.inlineIcon} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return (
      <View style={[styles.row, style]} testID={control.testID}>
        {content}
      </View>
    );
  }
  const spoken = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable role="button" label={spoken} onPress={onPress} style={[styles.row, style]} {...control}>
      {content}
    </Touchable>
  );
}
