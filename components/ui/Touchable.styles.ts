import { StyleSheet } from 'react-native';
import { motion, opacity, size } from '@/shared/theme';

/** The negative margin that lets a control drawn smaller than its target take only its drawn room. */
export function overhang(drawnSize: number): number {
  return (drawnSize - size.touch) / 2;
}

export const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed, transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: opacity.disabled },
});
