import { radius, stroke, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  disc: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.sunken },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    borderWidth: stroke.edge,
    borderColor: colors.hairline,
  },
}));
