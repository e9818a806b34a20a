import { radius, size, space, stroke, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill },
  bar: {
    flexDirection: 'row',
    height: space.md,
    gap: stroke.line,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.md },
  part: { paddingLeft: space.lg },
  total: { paddingTop: space.md, borderTopWidth: stroke.edge, borderColor: colors.hairline },
  labels: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
}));
