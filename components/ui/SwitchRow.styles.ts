import { radius, size, space, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  track: { width: size.touch, padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  knob: { width: size.icon, height: size.icon, borderRadius: radius.pill, backgroundColor: colors.onAction },
}));
