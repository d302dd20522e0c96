import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough that a result which changes with each key press is announced once, at the end. */
const SETTLE_DELAY_MS = 500;

/** Has a screen reader speak `text` when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      SETTLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
