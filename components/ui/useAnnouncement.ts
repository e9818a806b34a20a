import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const PAUSE_MS = 900;

/** Has a phone's screen reader say a text once it has stopped changing. A browser goes by the role. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
