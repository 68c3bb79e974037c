import { AccessibilityInfo } from "react-native";

/** Has a screen reader, if one is on, say the text. */
export function announce(text: string): void {
  if (text) AccessibilityInfo.announceForAccessibility(text);
}
