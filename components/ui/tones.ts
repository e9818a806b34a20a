import type { ColorRole } from '@/shared/theme';

/** The pairs of ink and soft fill that badges and notices come in. */
export const TONES = {
  neutral: { ink: 'textMuted', fill: 'sunken' },
  gold: { ink: 'gold', fill: 'goldSoft' },
  positive: { ink: 'positive', fill: 'positiveSoft' },
  warning: { ink: 'warning', fill: 'warningSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
} satisfies Record<string, { ink: ColorRole; fill: ColorRole }>;

export type Tone = keyof typeof TONES;
