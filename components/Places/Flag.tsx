import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import flags from '@/assets/data/flags.json';
import { issuerOf } from '@/engine';
import { size as sizes } from '@/shared/theme';
import { useStyles } from './Flag.styles';

type FlagProps = ({ country: string } | { currency: string }) & { size?: number };

const SHAPES: Partial<Record<string, string>> = flags.shapes;

/** Decoration: the name or code beside a flag carries the meaning. An unknown code gets a plain disc. */
export const Flag = memo(function Flag({ size = sizes.flag, ...place }: FlagProps): ReactNode {
  const styles = useStyles();
  const shapes = SHAPES['country' in place ? place.country : issuerOf(place.currency)];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {shapes && <SvgXml xml={`<svg viewBox="0 0 512 512">${shapes}</svg>`} width={size} height={size} />}
      <View style={styles.ring} />
    </View>
  );
});
