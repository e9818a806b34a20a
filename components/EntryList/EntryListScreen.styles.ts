import { StyleSheet } from 'react-native';
import { space } from '@/shared/theme';

export const styles = StyleSheet.create({
  withControl: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
});
