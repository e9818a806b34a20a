import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/shared/theme';
import { coin, viewBoxAround } from './coin';

const CORNER_SHARE = 0.25;

/** The app icon: the coin on its rounded ink square. It is decoration beside the app's name. */
export function Logo({ size }: { size: number }): ReactNode {
  const { brand, heroGold } = useColors();
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * CORNER_SHARE, backgroundColor: brand }}
    >
      <Svg width={size} height={size} viewBox={viewBoxAround(coin.iconShare)}>
        <Circle r={coin.radius} fill={heroGold} />
        <G fill="none" stroke={brand} strokeLinecap="round">
          <Path d={coin.beads.path} strokeWidth={coin.beads.width} />
          <Path d={coin.sign.path} strokeWidth={coin.sign.width} />
        </G>
      </Svg>
    </View>
  );
}
