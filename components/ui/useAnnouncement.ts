import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const PAUSE_MS = 900;

/** A browser announces through `aria-live`. On Android that would speak at every keystroke. */
export const LIVE_REGION = Platform.OS === 'web' ? 'polite' : undefined;

/** Has a phone's screen reader say a text once it has stopped changing. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
