import { darkColors, lightColors } from '@/shared/theme/colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['bg', 'surface', 'sunken'];
const TONES = ['gold', 'positive', 'warning', 'danger'];

/** WCAG AA asks 4.5 for text, and 3 for outlines and chart marks. */
const PAIRS = [
  [['text', 'textMuted'], [...GROUNDS, ...TONES.map((tone) => `${tone}Soft`)], 4.5],
  ...TONES.map((tone) => [[tone], [...GROUNDS, `${tone}Soft`], 4.5]),
  [['onAction'], ['action'], 4.5],
  [['onHero', 'onHeroMuted', 'heroGold'], ['heroFrom', 'heroTo'], 4.5],
  [['outline'], GROUNDS, 3],
  [['chart1', 'chart2', 'chart3', 'chart4', 'chartBase'], ['bg', 'surface'], 3],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette keeps its contrast', (_name, colors) => {
  const tooFaint = PAIRS.flatMap(([inks, grounds, least]) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => contrast(colors[ink], colors[ground]) < least)
        .map((ground) => `${ink} on ${ground}`),
    ),
  );
  expect(tooFaint).toEqual([]);
});
