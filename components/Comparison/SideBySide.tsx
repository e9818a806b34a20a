import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { longestWord, size, space, type TextVariant, useContentWidth, useTextWidth } from '@/shared/theme';
import { useStyles } from './SideBySide.styles';

/** A column widens for this much of a word in its title, which may be the user's own. */
const TITLE_LETTERS = 10;

interface Column {
  title: string;
  caption?: string;
  link?: { label: string; onPress: () => void };
}

export interface MeasureRow {
  /** Gives each cell the test id `result-<name>-<column>`. */
  name: string;
  label: string;
  texts: readonly string[];
  /** The columns to mark. Where that is all of them, none is marked. */
  best?: readonly number[];
}

interface SideBySideProps {
  columns: readonly Column[];
  rows: readonly MeasureRow[];
  /** What a screen reader says of a marked cell. */
  bestLabel?: string;
}

function Heading({ title, caption, link }: Column): ReactNode {
  const styles = useStyles();
  const texts = (
    <View>
      <Text weight="semibold" numberOfLines={3}>
        {title}
      </Text>
      <Caption>{caption}</Caption>
    </View>
  );
  return (
    <View style={styles.heading}>
      {link ? (
        <Touchable role="link" testID="compared" {...link}>
          {texts}
        </Touchable>
      ) : (
        texts
      )}
    </View>
  );
}

interface CellsProps extends Omit<SideBySideProps, 'rows'> {
  row: MeasureRow;
  variant: TextVariant;
}

function Cells({ row: { name, label, texts, best }, columns, bestLabel, variant }: CellsProps): ReactNode {
  const styles = useStyles();
  return columns.map(({ title }, place) => {
    const isBest = best?.includes(place) && best.length < columns.length;
    const spoken = [title, label, texts[place], isBest && bestLabel].filter(Boolean).join(', ');
    return (
      <View
        key={place}
        accessible
        role="group"
        aria-label={spoken}
        style={[styles.cell, isBest && styles.best]}
        testID={isBest ? `best-${name}` : undefined}
      >
        <Text
          tabular
          variant={variant}
          weight={best && 'semibold'}
          color={isBest ? 'positive' : 'text'}
          testID={`result-${name}-${place}`}
        >
          {texts[place]}
        </Text>
        {isBest && (
          <View style={variant !== 'body' && styles.cornerTick}>
            <Icon of={Check} color="positive" size={size.inlineIcon} />
          </View>
        )}
      </View>
    );
  });
}

/** Equal columns, each measure named above its values. Long amounts shrink, then scroll sideways. */
export function SideBySide({ rows, ...table }: SideBySideProps): ReactNode {
  const styles = useStyles();
  const widthOf = useTextWidth();
  const titleWidths = table.columns.map(({ title }) =>
    widthOf(longestWord(title).slice(0, TITLE_LETTERS), 'body'),
  );
  function widthIn(variant: TextVariant): number {
    const cellWidths = rows.flatMap(({ texts }) => texts.map((text) => widthOf(text, variant)));
    return table.columns.length * (Math.max(...titleWidths, ...cellWidths) + space.xxl) + space.md;
  }
  const variant = widthIn('body') <= useContentWidth() ? 'body' : 'label';

  return (
    <RowGroup>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.table, { width: widthIn(variant) }]}>
        <View style={styles.columns}>
          <View style={styles.head}>
            {table.columns.map((column, place) => (
              <Heading key={place} {...column} />
            ))}
          </View>
          {rows.map((row) => (
            <View key={row.name} style={styles.row}>
              <Caption aria-hidden style={styles.label}>
                {row.label}
              </Caption>
              <View style={styles.cells}>
                <Cells row={row} variant={variant} {...table} />
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
    </RowGroup>
  );
}
