import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './Card.styles';
import { Inline } from './Layout';
import { Text } from './Text';

interface CardProps extends Pick<ViewProps, 'testID' | 'children'> {
  title?: string;
  /** Stands at the right of the title, such as a badge. */
  aside?: ReactNode;
}

export function Card({ title, aside, children, testID }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded]} testID={testID}>
      {title !== undefined && (
        <Inline justify="space-between" wrap>
          <Text weight="semibold" role="heading" aria-level={2}>
            {title}
          </Text>
          {aside}
        </Inline>
      )}
      {children}
    </View>
  );
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children, ...rest }: Omit<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]} {...rest}>
      {Children.map(children, (row) => row && <View style={styles.ruled}>{row}</View>)}
    </View>
  );
}

/** One row's slice of such a card, for lists that render only the rows in view. */
export function GroupedRow({
  index,
  count,
  children,
}: {
  index: number;
  count: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** The muted heading above a group of rows, tiles or fields. */
export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" weight="medium" color="textMuted" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}
