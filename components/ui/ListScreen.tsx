import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { GroupedRow, GroupTitle } from './Card';
import { Disclaimer } from './Disclaimer';
import { Inline } from './Layout';
import { useStyles } from './Screen.styles';
import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

export interface Section<Item> {
  title?: string;
  /** At the right of the title, such as a subtotal. */
  value?: string;
  items: readonly Item[];
}

export interface ListScreenProps<Item> extends FrameProps {
  /** Each is drawn as one card of rows. Empty ones are left out. */
  sections: readonly Section<Item>[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Blocks above and below the rows, which scroll with them. */
  above?: ReactNode;
  below?: ReactNode;
  empty?: ReactNode;
  disclaimer?: boolean;
}

/** A screen around a list that renders only the rows near the view. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactNode {
  const { sections, keyOf, renderRow, above, below, empty, disclaimer, ...frame } = props;
  const styles = useStyles();
  const rows = sections.flatMap((section) => section.items.map((item, place) => ({ section, item, place })));
  return (
    <ScreenFrame {...frame}>
      {(scrolling) => (
        <FlatList
          {...scrolling}
          contentContainerStyle={styles.content}
          data={rows}
          initialNumToRender={14}
          windowSize={7}
          keyExtractor={({ item }) => keyOf(item)}
          renderItem={({ item: { section, item, place }, index }) => (
            <View style={place === 0 && index > 0 && styles.laterSection}>
              {place === 0 && section.title !== undefined && (
                <Inline justify="space-between" wrap style={styles.sectionTitle}>
                  <GroupTitle>{section.title}</GroupTitle>
                  <Text variant="label" weight="semibold" tabular>
                    {section.value}
                  </Text>
                </Inline>
              )}
              <GroupedRow index={place} count={section.items.length}>
                {renderRow(item)}
              </GroupedRow>
            </View>
          )}
          ListHeaderComponent={above ? <View style={[styles.blocks, styles.above]}>{above}</View> : null}
          ListEmptyComponent={<View>{empty}</View>}
          ListFooterComponentStyle={[styles.blocks, styles.below]}
          ListFooterComponent={
            <>
              {below}
              {disclaimer && <Disclaimer />}
            </>
          }
        />
      )}
    </ScreenFrame>
  );
}
