import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@/shared/services/haptics';
import { Row, type RowProps } from './Row';
import { styles as rowStyles } from './Row.styles';
import { useStyles } from './SwitchRow.styles';
import { Touchable } from './Touchable';

interface SwitchProps {
  on: boolean;
  onChange: (on: boolean) => void;
  testID?: string;
}

function Track({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
}

function flip(on: boolean, onChange: SwitchProps['onChange']): void {
  haptics.select();
  onChange(!on);
}

/** A switch on its own, for the side of a row that has another action. */
export function Switch({ on, onChange, ...control }: SwitchProps & { label: string }): ReactNode {
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => flip(on, onChange)} {...control}>
      <Track on={on} />
    </Touchable>
  );
}

interface SwitchRowProps extends SwitchProps, Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  /** Without side padding, to stand among fields rather than in a `RowGroup`. */
  flush?: boolean;
}

/** A row that is a switch across its whole width. */
export function SwitchRow({ on, onChange, flush, ...row }: SwitchRowProps): ReactNode {
  return (
    <Row
      role="switch"
      aria-checked={on}
      onPress={() => flip(on, onChange)}
      trailing={<Track on={on} />}
      style={flush && rowStyles.flush}
      {...row}
    />
  );
}
