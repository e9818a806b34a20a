import { size, space, themedStyles } from '@/shared/theme';

/** The centred column that all content stays in. */
export const column = {
  width: '100%',
  maxWidth: size.content,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
} as const;

export const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.bg },
  header: { ...column, minHeight: size.header, paddingVertical: space.sm },
  title: { paddingLeft: space.xs },
  actions: { flexShrink: 1 },
  content: { ...column, flexGrow: 1, paddingBottom: space.lg },
  blocks: { gap: space.md },
  footer: { ...column, gap: space.sm, paddingVertical: space.sm },
  above: { paddingBottom: space.md },
  below: { flexGrow: 1, paddingTop: space.md },
  laterSection: { paddingTop: space.md },
  sectionTitle: { paddingBottom: space.sm },
  disclaimer: { marginTop: 'auto', paddingTop: space.sm },
}));
