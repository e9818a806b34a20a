/** A weight is chosen by family name, since Android does not pick a custom font's file by `fontWeight`. */
export const fontFamily = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} as const;

export type Weight = keyof typeof fontFamily;

export const typeScale = {
  figure: { fontSize: 40, lineHeight: 48, fontFamily: fontFamily.semibold },
  figureMedium: { fontSize: 32, lineHeight: 40, fontFamily: fontFamily.semibold },
  figureSmall: { fontSize: 24, lineHeight: 30, fontFamily: fontFamily.semibold },
  display: { fontSize: 28, lineHeight: 34, fontFamily: fontFamily.bold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: fontFamily.semibold },
  value: { fontSize: 17, lineHeight: 22, fontFamily: fontFamily.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamily.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fontFamily.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamily.regular },
} as const;

export type TextVariant = keyof typeof typeScale;

/** Letter spacing of tabular figures, as a share of the font size. */
export const TABULAR_TRACKING = -0.03;

/** How far text follows the system's text size. */
export const maxTextScale = { text: 2, large: 1.3 } as const;
