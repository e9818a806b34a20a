import { radius, size, space, stroke, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  // Seven full-size targets do not fit across the narrowest phones.
  cell: { flex: 1, minWidth: 0, alignItems: 'center' },
  disc: {
    width: size.iconButton,
    minHeight: size.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  due: { backgroundColor: colors.goldSoft },
  today: { outlineWidth: stroke.edge, outlineStyle: 'solid', outlineColor: colors.action },
  chosen: { backgroundColor: colors.action },
  dot: {
    position: 'absolute',
    bottom: space.xs,
    width: space.xs,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  dotOnChosen: { backgroundColor: colors.onAction },
}));
