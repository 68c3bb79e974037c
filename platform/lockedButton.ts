import type { Ref } from "react";
import type { View } from "react-native";

/** Props for a button that ignores taps for a moment. */
export function lockedButtonProps(isLocked: boolean): {
  disabled?: boolean;
  ref?: Ref<View>;
} {
  return { disabled: isLocked };
}
