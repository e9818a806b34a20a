import { space, stroke, themedStyles } from '@/shared/theme';

const line = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  paddingVertical: space.sm,
} as const;

export const useStyles = themedStyles((colors) => ({
  table: { flexGrow: 1 },
  headings: { ...line, alignItems: 'flex-end', paddingTop: 0 },
  row: { ...line, borderTopWidth: stroke.edge, borderColor: colors.hairline },
  first: { flexDirection: 'row', alignItems: 'center' },
}));
