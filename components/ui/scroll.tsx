import { ScrollView, type ScrollViewProps } from "react-native";

import { GUTTER } from "@/constants/theme";

export const SCROLL_PROPS = {
  // On iOS this also scrolls the focused field clear of the keyboard.
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: "handled",
} as const;

const content = { flexGrow: 1, padding: GUTTER, paddingTop: 8 };

export const LIST_PROPS = {
  ...SCROLL_PROPS,
  initialNumToRender: 12,
  windowSize: 7,
  contentContainerStyle: { ...content, gap: 8 },
};

export function Scroll(props: ScrollViewProps) {
  return (
    <ScrollView
      {...SCROLL_PROPS}
      contentContainerStyle={{ ...content, gap: 14 }}
      {...props}
    />
  );
}
