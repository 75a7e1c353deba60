// Has the screen reader speak a text whenever it changes.

import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      // Without the queue, VoiceOver cuts off the previous announcement.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    } else if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
