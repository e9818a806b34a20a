import { maxTextScale } from './typography';

const USUAL_ROOT_SIZE = 16;

/** Sizes in pixels ignore the browser's text size setting, so the app applies it itself. */
export const ownTextScale = Math.min(
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE,
  maxTextScale.text,
);

export function useTextScale(): number {
  return ownTextScale;
}
