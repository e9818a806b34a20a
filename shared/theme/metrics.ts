export const space = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
} as const;

export const radius = { unit: 8, iconButton: 12, control: 16, card: 20, hero: 24, pill: 999 } as const;

/** Heights are minimums: everything grows with its text. */
export const size = {
  touch: 48,
  header: 56,
  field: 60,
  row: 60,
  tile: 62,
  iconButton: 40,
  chip: 36,
  flag: 32,
  badge: 24,
  icon: 20,
  inlineIcon: 16,
  dot: 8,
  emptyDisc: 72,
  chart: 132,
  content: 560,
} as const;

export const stroke = { edge: 1, focus: 2, icon: 1.75, line: 2 } as const;

export const opacity = { disabled: 0.4, pressed: 0.7, fill: 0.2 } as const;

export const motion = { slide: 200, sheet: 280, pressScale: 0.98 } as const;
