import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroGradient } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type ToolId, toolLink, TOOLS } from '@/shared/config/tools';
import { useStyles } from './Home.styles';

export function Tile({ id, width }: { id: ToolId; width: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { route, icon, core, tagline } = TOOLS[id];
  const name = t(`tools.names.${id}`);
  return (
    <Touchable
      role="link"
      label={name}
      testID={`tool-${route}`}
      style={[styles.tile, { flexBasis: width }]}
      onPress={() => router.push(toolLink(id))}
    >
      {core && <HeroGradient />}
      <Icon of={icon} color={core ? 'heroGold' : 'text'} />
      <View style={styles.tileText}>
        <Text variant="label" weight="medium" color={core ? 'onHero' : 'text'}>
          {name}
        </Text>
        {tagline && <Caption color={core ? 'onHeroMuted' : 'textMuted'}>{t(tagline)}</Caption>}
      </View>
    </Touchable>
  );
}
