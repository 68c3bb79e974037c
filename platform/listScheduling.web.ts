import { InteractionManager } from "react-native";

/**
 * react-native-web draws a list's next rows in an idle callback, which Chromium
 * can withhold after a fast scroll, leaving the list blank. Given any deadline,
 * it uses a timer instead.
 */
export function keepListsDrawing(): void {
  InteractionManager.setDeadline(16);
}
