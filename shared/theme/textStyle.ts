import type { TextStyle } from 'react-native';
import { ownTextScale } from './textScale';
import {
  fontFamily,
  maxTextScale,
  TABULAR_TRACKING,
  type TextVariant,
  typeScale,
  type Weight,
} from './typography';

/** Text that is large already grows less, so that its words still fit a line. */
export function scaleLimit(variant: TextVariant): number {
  return typeScale[variant].fontSize >= typeScale.title.fontSize ? maxTextScale.large : maxTextScale.text;
}

export function textStyle(
  variant: TextVariant,
  weight?: Weight,
  tabular = false,
  limit = scaleLimit(variant),
): TextStyle {
  const type = typeScale[variant];
  const scale = Math.min(ownTextScale, limit);
  return {
    fontFamily: weight ? fontFamily[weight] : type.fontFamily,
    fontSize: type.fontSize * scale,
    lineHeight: type.lineHeight * scale,
    ...(tabular && { fontVariant: ['tabular-nums'], letterSpacing: type.fontSize * TABULAR_TRACKING }),
  };
}
