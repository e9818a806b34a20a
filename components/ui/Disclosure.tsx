import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { size } from '@/shared/theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { styles } from './Row.styles';

export interface DisclosureProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'value' | 'icon' | 'disabled' | 'testID'
> {
  /** Opens it and holds it open, as when a field inside has an error. */
  mustShow?: boolean;
  children: ReactNode;
}

/** A row of a `RowGroup` that unfolds. Its children are mounted only while it is open. */
export function Disclosure({ mustShow, children, ...row }: DisclosureProps): ReactNode {
  const [wanted, setWanted] = useState(false);
  if (mustShow && !wanted) setWanted(true);
  const open = wanted && !row.disabled;
  return (
    <View>
      <Row
        aria-expanded={open}
        onPress={() => setWanted(!wanted)}
        trailing={<Icon of={open ? ChevronUp : ChevronDown} color="textMuted" size={size.inlineIcon} />}
        {...row}
      />
      {open && <View style={styles.opened}>{children}</View>}
    </View>
  );
}
