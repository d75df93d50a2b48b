import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver or TalkBack read `message`. Only browsers do so for the alert and log roles. */
export function announceMessage(message) {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces `message` on mount and whenever it changes, unless it is empty. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
