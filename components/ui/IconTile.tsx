import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { useStyles } from './IconTile.styles';

export interface IconTileProps {
  icon: LucideIcon;
  /** `action` is a filled disc, as on the converter's swap button. */
  tone?: 'quiet' | 'action';
}

/** An icon in a small rounded square. */
export function IconTile({ icon, tone = 'quiet' }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[tone]]}>
      <Icon of={icon} color={tone === 'action' ? 'onAction' : 'text'} />
    </View>
  );
}
