import { useEffect, useRef, type RefObject } from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from "react-native";

import { FONTS, RADII, TOUCH_SIZE } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { forgetPress } from "@/platform/touches";

export type InputProps = TextInputProps & {
  /** The accessible name. */
  label: string;
  error?: string;
  /** The input takes the focus whenever this changes. */
  focusRequest?: number;
  variant?: "text" | "duration";
  /** Enter then keeps the keyboard up. */
  onEnter?(): void;
  ref?: RefObject<TextInput | null>;
};

export function Input({
  label,
  error,
  focusRequest,
  variant = "text",
  inputMode = variant === "duration" ? "decimal" : undefined,
  style,
  ref,
  onEnter,
  ...props
}: InputProps) {
  const colors = useColors();
  const isNumberPad = inputMode === "decimal" || inputMode === "numeric";
  const ownRef = useRef<TextInput>(null);
  const input = ref ?? ownRef;
  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest, input]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={error !== undefined}
      autoComplete="off"
      onChange={forgetPress}
      inputMode={inputMode}
      // An iOS number pad gets a key that closes it only when one is named.
      enterKeyHint={isNumberPad ? "done" : undefined}
      {...(onEnter &&
        !(isNumberPad && Platform.OS === "ios") && {
          enterKeyHint: "next",
          submitBehavior: "submit",
          // What react-native-web knows that by.
          blurOnSubmit: false,
          onSubmitEditing: onEnter,
        })}
      placeholderTextColor={colors.onMuted}
      style={[
        styles.input,
        variant === "duration" && styles.duration,
        props.multiline && styles.multiline,
        {
          color: colors.foreground,
          backgroundColor: colors.background,
          borderColor: error ? colors.destructive : colors.inputBorder,
          outlineColor: colors.link,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.small,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  duration: { fontFamily: FONTS.mono },
  multiline: { minHeight: 80, paddingVertical: 12, textAlignVertical: "top" },
});
