import { radius, size, space, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  // Both sides of the header take the same room, which keeps the dashes centred and still.
  side: { minWidth: size.iconButton, minHeight: size.iconButton },
  dash: {
    width: space.section,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  reached: { backgroundColor: colors.action },
}));
