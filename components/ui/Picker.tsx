import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/shared/theme';
import { GroupedRow } from './Card';
import { useStyles as useFieldStyles } from './Field.styles';
import { IconTile } from './IconTile';
import { NoMatch } from './NoMatch';
import type { Option } from './option';
import { OptionRow } from './OptionRow';
import { useStyles } from './Picker.styles';
import { searchInputProps } from './SearchBox';
import { Text } from './Text';

interface PickerProps {
  title: string;
  searchLabel: string;
  searchTestID?: string;
  /** The options that match a query, best first; all of them for an empty one. */
  search: (query: string) => Option[];
  value: string | undefined;
  onPick: (value: string) => void;
  onClose: () => void;
}

/** A full-screen list under a search box. Mount it to open it; it asks to be closed after a pick. */
export function Picker({
  title,
  searchLabel,
  searchTestID,
  search,
  value,
  onPick,
  onClose,
}: PickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useFieldStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const options = search(query);
  const pick = (picked: string): void => {
    onClose();
    onPick(picked);
  };
  return (
    <DropDownPicker
      open
      setOpen={onClose}
      // The rows report a pick themselves, and the closed control is the caller's own.
      value={null}
      setValue={() => undefined}
      style={styles.hidden}
      containerStyle={styles.outOfFlow}
      items={options}
      listMode="MODAL"
      dropDownDirection="BOTTOM"
      modalProps={{ 'aria-label': title }}
      // The library's own safe area works on iOS alone.
      modalContentContainerStyle={[
        styles.page,
        Platform.OS === 'android' && { paddingTop: top, paddingBottom: bottom },
      ]}
      searchable
      disableLocalSearch
      onChangeSearchText={setQuery}
      searchPlaceholder={searchLabel}
      searchPlaceholderTextColor={colors.textMuted}
      searchContainerStyle={[styles.column, styles.searchBar]}
      searchTextInputProps={{
        ...searchInputProps,
        'aria-label': searchLabel,
        testID: searchTestID,
        style: [field.searchInput, field.box, field.search],
      }}
      closeIconContainerStyle={styles.closeSlot}
      CloseIconComponent={() => (
        <View role="button" aria-label={t('common.close')} tabIndex={-1} style={styles.close}>
          <IconTile icon={X} />
        </View>
      )}
      flatListProps={{
        keyboardShouldPersistTaps: 'handled',
        keyboardDismissMode: 'on-drag',
        contentContainerStyle: [styles.column, styles.list],
        ListHeaderComponent: (
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
        ),
        ListEmptyComponent: <NoMatch />,
        renderItem: ({ item, index }) => (
          <GroupedRow index={index} count={options.length}>
            <OptionRow option={item as Option} chosen={item.value === value} onPick={pick} />
          </GroupedRow>
        ),
      }}
    />
  );
}
