import { StyleSheet } from 'react-native';
import { size } from '@/shared/theme';

export const styles = StyleSheet.create({
  besideField: { minHeight: size.field, justifyContent: 'center' },
});
