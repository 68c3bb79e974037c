import { AccessibilityInfo } from "react-native";

/** Has a screen reader, if one is on, say the text. */
export function announce(text: string): void {
  if (text) AccessibilityInfo.announceForAccessibility(text);
}

/**
 * Says what an alert or a status shows, as its role alone is silent on a phone.
 * On iOS it waits its turn: two errors at once would cut each other off.
 */
export function announceLiveRegion(text: string): void {
  if (!text) return;
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
