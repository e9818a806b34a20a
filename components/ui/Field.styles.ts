import { radius, size, space, stroke, textStyle, themedStyles } from '@/shared/theme';

/** A thicker edge takes its extra width from the padding, so that nothing moves. */
const EDGE_GROWTH = stroke.focus - stroke.edge;

export const useStyles = themedStyles((colors) => {
  const thickEdge = {
    borderWidth: stroke.focus,
    paddingHorizontal: space.md - EDGE_GROWTH,
    paddingVertical: 0,
  };
  const bareInput = {
    color: colors.text,
    padding: 0,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  } as const;
  return {
    field: { gap: space.xs },
    box: {
      minHeight: size.field,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      borderWidth: stroke.edge,
      borderColor: colors.outline,
      paddingHorizontal: space.md,
      paddingVertical: EDGE_GROWTH,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    focused: { ...thickEdge, borderColor: colors.action },
    invalid: { ...thickEdge, borderColor: colors.danger },
    content: { flex: 1, paddingVertical: space.sm },
    valueLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    input: { ...textStyle('value'), ...bareInput, flex: 1 },
    below: { paddingHorizontal: space.md },
    message: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xs },
    search: { minHeight: size.touch },
    searchInput: { ...textStyle('body'), ...bareInput, flex: 1, minHeight: size.touch },
    searchClear: { alignItems: 'center', marginRight: -space.md },
    unit: {
      flexDirection: 'row',
      justifyContent: 'center',
      alignItems: 'center',
      padding: space.sm,
      paddingRight: space.xs,
      backgroundColor: colors.sunken,
      borderRadius: radius.unit,
    },
  };
});
