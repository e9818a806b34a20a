import { space, themedStyles } from '@/shared/theme';
import { column } from './Screen.styles';

export const useStyles = themedStyles((colors) => ({
  hidden: { display: 'none' },
  outOfFlow: { position: 'absolute', width: 0 },
  page: { flex: 1, backgroundColor: colors.bg },
  column,
  searchBar: { borderBottomWidth: 0, paddingVertical: space.sm },
  closeSlot: { marginStart: space.sm, marginEnd: -space.xs },
  close: { padding: space.xs },
  list: { paddingBottom: space.lg },
  title: { paddingTop: space.xs, paddingBottom: space.md },
}));
