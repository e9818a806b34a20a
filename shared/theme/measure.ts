import { type FlexStyle, useWindowDimensions } from 'react-native';
import { size, space } from './metrics';
import { useTextScale } from './textScale';
import { scaleLimit } from './textStyle';
import { type TextVariant, typeScale } from './typography';

/** Onest's mean character width as a share of the font size, erring on the wide side. */
const CHARACTER_WIDTH = 0.57;

/** The width that a screen leaves for its content. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, size.content) - 2 * space.lg;
}

/** Estimates a text's width, so that a layout is chosen before it is drawn and never jumps. */
export function useTextWidth(): (text: string, variant: TextVariant) => number {
  const scale = useTextScale();
  return (text, variant) =>
    text.length * CHARACTER_WIDTH * typeScale[variant].fontSize * Math.min(scale, scaleLimit(variant));
}

export function longestWord(text: string): string {
  return text.split(' ').reduce((longest, word) => (word.length > longest.length ? word : longest));
}

/**
 * Flex for a label in a row that wraps: it fills the row, and sends what follows it to the next line
 * rather than break one of its words.
 */
export function useLabelRoom(label: string, variant: TextVariant, extra = 0): FlexStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: useTextWidth()(longestWord(label), variant) + extra };
}
