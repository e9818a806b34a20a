import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupTitle } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { isToolId, type Tool, type ToolId, TOOLS } from '@/shared/config/tools';
import { longestWord, space, useContentWidth, useTextWidth } from '@/shared/theme';
import { TILE_PADDING, useStyles } from './Home.styles';
import { Tile } from './Tile';

const spanOf = (id: ToolId): number => (TOOLS[id].tagline ? 2 : 1);

/** A group's tiles share one row, which drops to two columns, then one, when a word does not fit. */
export function ToolGroup({ group }: Pick<Tool, 'group'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const widthOf = useTextWidth();
  const rowWidth = useContentWidth();

  const ids = Object.keys(TOOLS)
    .filter(isToolId)
    .filter((id) => TOOLS[id].group === group);
  const fullRow = ids.reduce((sum, id) => sum + spanOf(id), 0);
  const tileWidth = (id: ToolId, columns: number): number =>
    Math.floor(((rowWidth + space.sm) * (columns === fullRow ? spanOf(id) : 1)) / columns - space.sm);
  const fits = (columns: number): boolean =>
    ids.every(
      (id) => widthOf(longestWord(t(`tools.names.${id}`)), 'label') + TILE_PADDING <= tileWidth(id, columns),
    );
  const columns = [fullRow, 2].find(fits) ?? 1;

  return (
    <Stack gap="xs">
      <GroupTitle>{t(`tools.groups.${group}`)}</GroupTitle>
      <View style={styles.tiles}>
        {ids.map((id) => (
          <Tile key={id} id={id} width={tileWidth(id, columns)} />
        ))}
      </View>
    </Stack>
  );
}
