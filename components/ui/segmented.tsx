import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Button } from "./button";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

/** One of several choices. */
export function Segmented<Value>(props: Props<Value>) {
  const { label, options, value, onChange } = props;
  const { muted } = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: muted }]}
    >
      {options.map((option) => (
        <Button
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          variant={option.value === value ? "secondary" : "ghost"}
          size="small"
          style={styles.option}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    gap: 4,
    padding: 4,
    borderRadius: RADII.large,
  },
  option: { flex: 1 },
});
