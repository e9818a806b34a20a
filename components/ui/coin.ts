const BEADS = 40;
const BEAD_RING = 42;

/** Each bead is a stroke too short to see, so that its round caps draw a dot. */
const beadPath = Array.from({ length: BEADS }, (_, index) => {
  const angle = (2 * Math.PI * index) / BEADS;
  return `M${(BEAD_RING * Math.sin(angle)).toFixed(2)} ${(BEAD_RING * Math.cos(angle)).toFixed(2)}h.01`;
}).join('');

/** The coin of the logo and of every icon, centred on 0,0. Its marks are strokes with round caps. */
export const coin = {
  radius: 50,
  beads: { path: beadPath, width: 3 },
  sign: { path: 'M18 -23.5C13 -29 6 -27.5 4 -18L-4 18C-6 27.5 -13 29 -18 23.5M-11 -5.5H13.5', width: 7.5 },
  /** How much of the app icon's width the coin fills. */
  iconShare: 0.69,
} as const;

/** The square around the coin in which it fills the given share of the width. */
export function viewBoxAround(share: number): string {
  const half = coin.radius / share;
  return `${-half} ${-half} ${2 * half} ${2 * half}`;
}
