import { ScrollView, type ScrollViewProps } from "react-native";

import { GUTTER } from "@/constants/theme";

export const SCROLL_PROPS = {
  // On iOS this also scrolls the focused field clear of the keyboard.
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: "handled",
} as const;

export const CONTENT_PADDING = { flexGrow: 1, padding: GUTTER, paddingTop: 8 };

export function Scroll(props: ScrollViewProps) {
  return (
    <ScrollView
      {...SCROLL_PROPS}
      contentContainerStyle={{ ...CONTENT_PADDING, gap: 14 }}
      {...props}
    />
  );
}
