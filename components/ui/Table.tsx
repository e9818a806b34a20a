import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { longestWord, size, useTextWidth } from '@/shared/theme';
import { Icon } from './Icon';
import { useStyles } from './Table.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TableRow {
  /** Also its test id. */
  key: string;
  cells: readonly string[];
  /** In place of the first heading, for a screen reader. */
  name?: string;
  /** Makes the row a heading that unfolds the rows after it. */
  fold?: { open: boolean; toggle: () => void };
}

/** Columns of figures under their headings. It scrolls sideways rather than cut an amount short. */
export function Table({
  headings,
  rows,
}: {
  headings: readonly string[];
  rows: readonly TableRow[];
}): ReactNode {
  const styles = useStyles();
  const widthOf = useTextWidth();
  const columns = headings.map((heading, column) => {
    const texts = [longestWord(heading), ...rows.map(({ cells }) => cells[column] ?? '')];
    return {
      width: Math.max(...texts.map((text) => widthOf(text, 'caption')), size.chip),
      flexGrow: Math.sign(column),
    };
  });

  const draw = (
    [first, ...cells]: readonly string[],
    look: ComponentProps<typeof Text>,
    mark?: ReactNode,
  ): ReactNode => (
    <>
      <View style={[styles.first, columns[0]]}>
        {mark}
        <Text variant="caption" {...look}>
          {first}
        </Text>
      </View>
      {cells.map((cell, place) => (
        <Text key={place} variant="caption" align="right" style={columns[place + 1]} {...look}>
          {cell}
        </Text>
      ))}
    </>
  );

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      <View style={styles.table}>
        <View aria-hidden style={styles.headings}>
          {draw(headings, { color: 'textMuted' })}
        </View>
        {rows.map(({ key, cells, name = headings[0], fold }) => {
          const spoken = cells
            .map((cell, column) => `${column === 0 ? name : headings[column]} ${cell}`)
            .join(', ');
          return fold ? (
            <Touchable
              key={key}
              testID={key}
              role="button"
              label={spoken}
              aria-expanded={fold.open}
              onPress={fold.toggle}
              style={styles.row}
            >
              {draw(
                cells,
                { tabular: true, weight: 'semibold' },
                <Icon of={fold.open ? ChevronDown : ChevronRight} color="textMuted" size={size.inlineIcon} />,
              )}
            </Touchable>
          ) : (
            <View key={key} testID={key} accessible role="group" aria-label={spoken} style={styles.row}>
              {draw(cells, { tabular: true })}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}
