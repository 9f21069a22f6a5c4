/** Announces `message` to VoiceOver when it appears, because iOS ignores `aria-live`. */
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useIosAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
