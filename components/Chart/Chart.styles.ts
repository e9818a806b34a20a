import { StyleSheet } from 'react-native';
import { size, space } from '@/shared/theme';

export const styles = StyleSheet.create({
  reading: { rowGap: 0 },
  plot: { height: size.chart },
  // Centred on its grid line, at any text size.
  valueLabel: {
    position: 'absolute',
    height: size.chip,
    marginTop: -size.chip / 2,
    justifyContent: 'center',
    paddingRight: space.xs,
  },
  xLabel: { position: 'absolute' },
});
