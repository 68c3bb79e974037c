import { StyleSheet } from "react-native";
import { Picker } from "@react-native-picker/picker";

import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { FONTS, RADII, TOUCH_SIZE } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

type Props = {
  label: string;
  options: [value: string, label: string][];
  value: string;
  onChange(value: string): void;
};

/** One of more choices than fit in a row. */
export function OptionPicker({ label, options, value, onChange }: Props) {
  const { foreground: color, background, inputBorder } = useColors();
  return (
    <Column gap={6} style={styles.half}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Card style={[styles.frame, { borderColor: inputBorder }]}>
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(chosen) => chosen !== value && onChange(chosen)}
          dropdownIconColor={color}
          style={[
            styles.text,
            styles.box,
            { color, backgroundColor: background },
          ]}
          itemStyle={[styles.text, { color, height: 2 * TOUCH_SIZE }]}
        >
          {options.map(([option, name]) => (
            <Picker.Item key={option} value={option} label={name} />
          ))}
        </Picker>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: "40%", flexGrow: 1 },
  frame: { borderRadius: RADII.small, overflow: "hidden" },
  text: { fontFamily: FONTS.regular, fontSize: 16 },
  box: { minHeight: TOUCH_SIZE, paddingHorizontal: 8, borderWidth: 0 },
});
