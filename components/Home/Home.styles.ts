import { radius, size, space, stroke, themedStyles } from '@/shared/theme';

/** A tile's left and right padding together. */
export const TILE_PADDING = space.md + space.xs;

export const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    minHeight: size.tile,
    gap: space.xs,
    paddingTop: space.md,
    paddingRight: space.xs,
    paddingBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  tileText: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  adSlot: {
    alignItems: 'center',
    marginHorizontal: -space.lg,
    marginTop: -space.sm,
    paddingTop: space.sm,
    borderTopWidth: stroke.edge,
    borderColor: colors.hairline,
  },
}));
