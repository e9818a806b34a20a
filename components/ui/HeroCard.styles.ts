import { radius, space, stroke, textStyle, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  card: {
    padding: space.xl,
    borderRadius: radius.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroFrom,
  },
  rings: { position: 'absolute', top: 0, right: 0 },
  rule: { height: stroke.edge, marginVertical: space.md, backgroundColor: colors.heroRule },
  asides: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  figure: { minHeight: textStyle('figure').lineHeight, justifyContent: 'center' },
}));
