import { radius, size, space, themedStyles } from '@/shared/theme';
import { column } from './Screen.styles';

export const useStyles = themedStyles((colors) => ({
  root: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim, outlineWidth: 0 },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: size.chip,
    height: space.xs,
    margin: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { ...column, gap: space.md, paddingTop: space.xs },
}));
