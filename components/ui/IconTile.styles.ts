import { radius, size, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  tile: { width: size.iconButton, height: size.iconButton, alignItems: 'center', justifyContent: 'center' },
  quiet: { backgroundColor: colors.sunken, borderRadius: radius.iconButton },
  action: { backgroundColor: colors.action, borderRadius: radius.pill },
}));
