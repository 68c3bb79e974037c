import type { Ref } from "react";
import {
  // eslint-disable-next-line no-restricted-imports -- this is the kit's
  Pressable as NativePressable,
  type PressableProps as NativeProps,
  type View,
} from "react-native";

import { notePress } from "@/platform/touches";

/** `heldMs` is null if a keyboard or a screen reader made the press. */
export type Press = { heldMs: number | null };

export type PressableProps = Omit<NativeProps, "onPress"> & {
  onPress?(press: Press): void;
  ref?: Ref<View>;
};

/** Every control is one of these, so that a double tap on any counts once. */
export function Pressable({ onPress, ...props }: PressableProps) {
  return (
    <NativePressable
      {...props}
      onPress={onPress && ((event) => onPress({ heldMs: notePress(event) }))}
    />
  );
}
