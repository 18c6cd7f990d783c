import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Sends `message` to the screen reader. */
export function announceMessage(message) {
  if (Platform.OS === "ios") {
    // Without `queue`, VoiceOver interrupts its current announcement.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces `message` on mount and on change. Native `alert` and `status` roles do not. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
