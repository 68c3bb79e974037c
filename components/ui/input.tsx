import { useEffect, useRef } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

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
};

export function Input({
  label,
  error,
  focusRequest,
  variant = "text",
  inputMode = variant === "duration" ? "decimal" : undefined,
  style,
  ...props
}: InputProps) {
  const colors = useColors();
  const isNumberPad = inputMode === "decimal" || inputMode === "numeric";
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);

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
