import { radius, size, space, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  state: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxl, paddingHorizontal: space.sm },
  disc: {
    padding: (size.emptyDisc - size.flag) / 2,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  wayOn: { marginTop: space.md, minWidth: '50%', maxWidth: '100%', gap: space.sm },
}));
