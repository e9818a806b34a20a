import { type FlexStyle, useWindowDimensions } from 'react-native';
import { size, space } from './metrics';
import { useTextScale } from './textScale';
import { scaleLimit } from './textStyle';
import { type TextVariant, typeScale } from './typography';

/** Onest's widths as shares of the font size: a tabular digit, a narrow mark, and a mean letter. */
const WIDTHS = { digit: 0.67, mark: 0.31, letter: 0.6 };

/** Under this width, counted at the usual text size, a line holds little more than one long word. */
const CRAMPED_WIDTH = 200;

function widthInEms(text: string): number {
  const digits = text.replace(/[^\d€%]/g, '').length;
  const marks = text.replace(/[^.,\sil]/g, '').length;
  return digits * WIDTHS.digit + marks * WIDTHS.mark + (text.length - digits - marks) * WIDTHS.letter;
}

/** The width that a screen leaves for its content. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, size.content) - 2 * space.lg;
}

/** True where text is so large for the screen that decoration gives up its room to it. */
export function useIsCramped(): boolean {
  return useContentWidth() / useTextScale() < CRAMPED_WIDTH;
}

/** Estimates a text's width, so that a layout is chosen before it is drawn and never jumps. */
export function useTextWidth(): (text: string, variant: TextVariant) => number {
  const scale = useTextScale();
  return (text, variant) =>
    widthInEms(text) * typeScale[variant].fontSize * Math.min(scale, scaleLimit(variant));
}

export function longestWord(text: string): string {
  return text.split(' ').reduce((longest, word) => (word.length > longest.length ? word : longest));
}

/**
 * Flex for a label in a row that wraps: it fills the row, and sends what follows it to the next line
 * rather than break one of its words, or of the caption under it.
 */
export function useLabelRoom(
  label: string,
  variant: TextVariant,
  extra: number = space.sm,
  caption = '',
): FlexStyle {
  const widthOf = useTextWidth();
  const widest = Math.max(widthOf(longestWord(label), variant), widthOf(longestWord(caption), 'caption'));
  return { flexGrow: 1, flexShrink: 1, flexBasis: widest + extra };
}
