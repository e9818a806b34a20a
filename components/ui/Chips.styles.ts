import { radius, size, space, themedStyles } from '@/shared/theme';
import { overhang } from './Touchable.styles';

export const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md },
  target: { marginVertical: overhang(size.chip), flexShrink: 1, maxWidth: '100%' },
  chip: {
    minHeight: size.chip,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.action },
}));
