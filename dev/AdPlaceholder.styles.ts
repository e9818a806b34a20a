import { radius, stroke, themedStyles } from '@/shared/theme';

export const BANNER = { width: 320, height: 50 };

export const useStyles = themedStyles((colors) => ({
  banner: {
    width: BANNER.width,
    maxWidth: '100%',
    minHeight: BANNER.height,
    borderWidth: stroke.edge,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.unit,
  },
}));
