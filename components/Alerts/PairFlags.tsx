import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Flag } from '@/components/Places/Flag';
import type { Pair } from '@/engine';
import { size } from '@/shared/theme';
import { styles } from './PairFlags.styles';

export function PairFlags({ from, to }: Pair): ReactNode {
  return (
    <View>
      <Flag currency={from} size={size.badge} />
      <View style={styles.overlapping}>
        <Flag currency={to} size={size.badge} />
      </View>
    </View>
  );
}
