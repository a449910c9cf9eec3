import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `text` when it changes. iOS has no live regions; elsewhere `aria-live` does this. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
