import { radius, size, space, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  bar: { borderRadius: radius.unit, backgroundColor: colors.sunken },
  label: { width: '40%', height: space.lg },
  figure: { width: '70%', height: size.touch },
  details: { height: space.page },
}));
