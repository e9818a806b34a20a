import { radius, space, themedStyles } from '@/shared/theme';
import { column } from './Screen.styles';

export const useStyles = themedStyles((colors) => ({
  column,
  bar: { paddingHorizontal: space.lg, borderRadius: radius.control, backgroundColor: colors.action },
  message: { paddingVertical: space.lg },
}));
