import { radius, space, stroke, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => {
  const surface = { backgroundColor: colors.surface, borderColor: colors.hairline, borderWidth: stroke.edge };
  return {
    card: { ...surface, borderRadius: radius.card },
    padded: { padding: space.lg, gap: space.md },
    clipped: { overflow: 'hidden' },
    // Pulled up by its own rule, so that the first row's is clipped away.
    ruled: { borderTopWidth: stroke.edge, borderColor: colors.hairline, marginTop: -stroke.edge },
    slice: { ...surface, borderTopWidth: 0, overflow: 'hidden' },
    first: {
      borderTopWidth: stroke.edge,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
    divider: { height: stroke.edge, backgroundColor: colors.hairline },
  };
});
