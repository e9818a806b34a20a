import { StyleSheet } from 'react-native';
import { space } from '@/shared/theme';

export const styles = StyleSheet.create({
  overlapping: { marginTop: -space.md, marginLeft: space.md },
});
