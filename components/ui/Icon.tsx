import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorRole, size as sizes, stroke, useColors } from '@/shared/theme';

interface IconProps {
  of: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** Icons are decoration: the control or text beside one carries the meaning. */
export const Icon = memo(function Icon({
  of: Glyph,
  color = 'text',
  size = sizes.icon,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={stroke.icon} />
    </View>
  );
});
