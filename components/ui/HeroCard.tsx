import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useColors } from '@/shared/theme';
import { useStyles } from './HeroCard.styles';

/** The ink gradient, filling its parent. */
export const HeroGradient = memo(function HeroGradient(): ReactNode {
  const { heroFrom, heroTo } = useColors();
  return (
    <LinearGradient colors={[heroFrom, heroTo]} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
  );
});

const CoinRings = memo(function CoinRings(): ReactNode {
  const { heroGold, onHero } = useColors();
  return (
    <View aria-hidden style={useStyles().rings}>
      <Svg width={112} height={84}>
        <G transform="translate(94 -12)" fill="none">
          <Circle r={93} stroke={heroGold} strokeOpacity={0.2} />
          <Circle
            r={80}
            stroke={heroGold}
            strokeOpacity={0.3}
            strokeWidth={2}
            strokeDasharray="0.1 8"
            strokeLinecap="round"
          />
          <Circle r={68} fill={onHero} fillOpacity={0.05} />
        </G>
      </Svg>
    </View>
  );
});

/** The gradient card that holds a screen's main result. Text on it takes the `onHero` colours. */
export function HeroCard({ children, ...rest }: Omit<ViewProps, 'style'>): ReactNode {
  return (
    <View style={useStyles().card} {...rest}>
      <HeroGradient />
      <CoinRings />
      {children}
    </View>
  );
}

export const HeroRule = memo(function HeroRule(): ReactNode {
  return <View style={useStyles().rule} />;
});
