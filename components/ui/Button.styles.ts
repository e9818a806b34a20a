import { radius, size, space, themedStyles } from '@/shared/theme';
import { overhang } from './Touchable.styles';

export const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  action: { backgroundColor: colors.action },
  quiet: { backgroundColor: colors.sunken },
  danger: { backgroundColor: colors.dangerSoft },
  iconTarget: { alignItems: 'center', margin: overhang(size.iconButton) },
}));
