// Has the screen reader speak a text whenever it changes.

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
