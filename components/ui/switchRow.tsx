import { StyleSheet, View } from "react-native";

import { RADII, TOUCH_SIZE } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Pressable } from "./pressable";
import { Column } from "./stack";
import { Caption, Text } from "./text";

type Props = {
  label: string;
  hint: string;
  value: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch: the system's own is too small a target. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={({ pressed, hovered }) => [
        styles.row,
        {
          opacity: pressed ? 0.6 : 1,
          backgroundColor: hovered ? colors.muted : undefined,
          outlineColor: colors.link,
        },
      ]}
    >
      <Column fills gap={2}>
        <Text variant="strong">{label}</Text>
        <Caption>{hint}</Caption>
      </Column>
      <View
        style={[
          styles.track,
          {
            alignItems: value ? "flex-end" : "flex-start",
            backgroundColor: value ? colors.link : colors.inputBorder,
          },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.background }]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: RADII.medium,
  },
  track: { width: 52, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill },
});
