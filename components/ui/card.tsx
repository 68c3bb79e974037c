import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII, TOUCH_SIZE } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Pressable, type PressableProps } from "./pressable";

export function Card({ style, ...props }: ViewProps) {
  const { card, border, shadow } = useColors();
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: card,
          borderColor: border,
          boxShadow: `0 1px 3px ${shadow}`,
        },
        style,
      ]}
      {...props}
    />
  );
}

export function CardBody({ style, ...props }: ViewProps) {
  return <View style={[styles.body, style]} {...props} />;
}

/** A card's body that is tapped as a whole. */
export function CardButton(props: Omit<PressableProps, "style">) {
  const { muted, link } = useColors();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed, hovered }) => [
        styles.body,
        styles.button,
        {
          backgroundColor: pressed || hovered ? muted : undefined,
          outlineColor: link,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.large },
  body: { gap: 4, paddingHorizontal: 14, paddingVertical: 12 },
  button: { flexGrow: 1, minHeight: TOUCH_SIZE, borderRadius: RADII.large - 1 },
});
