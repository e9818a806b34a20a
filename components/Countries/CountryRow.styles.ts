import { StyleSheet } from 'react-native';
import { size, space } from '@/shared/theme';

export const styles = StyleSheet.create({
  // Room for a rate with three decimals, so that the column before it lines up.
  lastColumn: { minWidth: size.touch + space.xxl },
});
