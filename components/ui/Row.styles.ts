import { StyleSheet } from 'react-native';
import { size, space } from '@/shared/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  badge: { flexShrink: 1 },
  aside: { flexShrink: 1, marginStart: 'auto' },
  opened: { paddingHorizontal: space.lg, paddingBottom: space.lg, paddingTop: space.xs, gap: space.md },
  flush: { paddingHorizontal: 0, paddingVertical: space.xs },
});
