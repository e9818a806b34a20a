import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { ListScreen, type ListScreenProps, type Section } from '@/components/ui/ListScreen';
import { Row, type RowProps } from '@/components/ui/Row';
import type { Collection, EntryOf } from '@/shared/stores/entries';
import { styles } from './EntryListScreen.styles';
import type { EntryEditor } from './useEntryEditor';

interface EntryListScreenProps<C extends Collection> extends Omit<
  ListScreenProps<EntryOf<C>>,
  'sections' | 'keyOf' | 'renderRow' | 'footer'
> {
  editor: EntryEditor<C>;
  /** All entries in one group, unless given. */
  sections?: readonly Section<EntryOf<C>>[];
  /** A tap on the row opens its sheet, unless it has an `onPress` of its own. */
  row: (entry: EntryOf<C>) => RowProps;
  /** A control of its own at the right of a row, such as a switch. */
  rowControl?: (entry: EntryOf<C>) => ReactNode;
  /** The add button at the foot; none for a list that is filled elsewhere. */
  addLabel?: string;
  /** The entry's sheet, mounted only while the editor is open. */
  sheet: ReactNode;
}

export function EntryListScreen<C extends Collection>(props: EntryListScreenProps<C>): ReactNode {
  const {
    editor,
    sections = [{ items: editor.entries }],
    row,
    rowControl,
    addLabel,
    sheet,
    ...screen
  } = props;

  function renderRow(entry: EntryOf<C>): ReactNode {
    const line = (
      <Row
        testID="entry"
        onPress={() => editor.open(entry)}
        trailing={rowControl ? null : undefined}
        {...row(entry)}
      />
    );
    if (!rowControl) return line;
    return (
      <View style={styles.withControl}>
        <Stack grow>{line}</Stack>
        {rowControl(entry)}
      </View>
    );
  }

  return (
    <>
      <ListScreen
        {...screen}
        sections={sections}
        keyOf={(entry) => entry.id}
        renderRow={renderRow}
        footer={
          addLabel && <Button icon={Plus} label={addLabel} testID="add-entry" onPress={() => editor.open()} />
        }
      />
      {editor.isOpen && sheet}
    </>
  );
}
