import type { GestureResponderEvent, ViewProps } from "react-native";

import { createDoubleTapJudge } from "@/lib/doubleTap";

const judge = createDoubleTapJudge();

/** For the root view. It takes a repeated touch before any control can. */
export const DOUBLE_TAP_GUARD: ViewProps = {
  onStartShouldSetResponderCapture: ({ nativeEvent }) =>
    judge.begin({
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      atMs: nativeEvent.timestamp,
    }),
};

/** How long the press was held; null if a keyboard or screen reader made it. */
export function notePress(event?: GestureResponderEvent): number | null {
  const liftMs = event?.nativeEvent?.timestamp;
  return liftMs === undefined ? null : judge.press(liftMs);
}

export const forgetPress = judge.forget;
