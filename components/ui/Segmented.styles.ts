import { radius, space, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.hero, backgroundColor: colors.sunken },
  lane: { position: 'absolute', top: 0, bottom: 0, padding: space.xs },
  thumb: { flex: 1, borderRadius: radius.card, backgroundColor: colors.action },
  segment: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
}));
