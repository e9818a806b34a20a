import { radius, size, space, stroke, themedStyles } from '@/shared/theme';

export const useStyles = themedStyles((colors) => ({
  table: { flexGrow: 1 },
  columns: { flex: 1 },
  head: { flexDirection: 'row', padding: space.sm, backgroundColor: colors.sunken },
  heading: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
  row: { padding: space.sm, borderTopWidth: stroke.edge, borderColor: colors.hairline },
  label: { paddingHorizontal: space.sm },
  cells: { flexDirection: 'row' },
  cell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: size.flag,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderRadius: radius.unit,
  },
  cornerTick: { position: 'absolute', top: -space.sm, right: 0 },
  best: { backgroundColor: colors.positiveSoft },
}));
