import { useWindowDimensions } from 'react-native';
import { maxTextScale } from './typography';

/** The factor that the app itself applies to font sizes. A phone scales text without help. */
export const ownTextScale: number = 1;

/** How much larger than usual text is drawn, for layouts that must make room for it. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxTextScale.text);
}
