import { radius, size, stroke, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  row: { minHeight: size.row },
  chosen: { backgroundColor: colors.goldSoft },
  mark: {
    width: size.badge,
    aspectRatio: 1,
    borderRadius: radius.pill,
    borderWidth: stroke.edge,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { borderColor: colors.action, backgroundColor: colors.action },
}));
