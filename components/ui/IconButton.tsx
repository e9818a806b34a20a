import type { ReactNode } from 'react';
import type { ButtonProps } from './Button';
import { useStyles } from './Button.styles';
import { IconTile, type IconTileProps } from './IconTile';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  tone,
  ...control
}: IconTileProps & Omit<ButtonProps, 'icon' | 'tone'>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="button" style={styles.iconTarget} {...control}>
      <IconTile icon={icon} tone={tone} />
    </Touchable>
  );
}
