import { StyleSheet, View } from "react-native";
import { Picker } from "@react-native-picker/picker";

import { Field } from "@/components/ui/field";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { FONTS, RADII, TOUCH_SIZE } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import type { FieldBinding } from "@/hooks/useForm";

const ROOTS = "C C# Db D D# Eb E F F# Gb G G# Ab A A# Bb B".split(" ");
const KEYS = ROOTS.flatMap((root) => [root, `${root}m`]);

const LIST_LABEL = "Or pick one";

/** Free text, with a picker that fills it. */
export function KeyField(field: FieldBinding) {
  const colors = useColors();
  const text = {
    color: colors.foreground,
    fontFamily: FONTS.regular,
    fontSize: 16,
  };
  return (
    <Row gap={12} align="flex-start">
      <Column fills>
        <Field label="Key" autoCorrect={false} {...field} />
      </Column>
      <Column fills gap={6}>
        <Text variant="label" aria-hidden>
          {LIST_LABEL}
        </Text>
        <View style={[styles.frame, { borderColor: colors.inputBorder }]}>
          <Picker
            accessibilityLabel={LIST_LABEL}
            selectedValue={KEYS.includes(field.value) ? field.value : ""}
            // The blank item stands for free text, and must not erase it.
            onValueChange={(key) => key && field.onChangeText(key)}
            dropdownIconColor={colors.foreground}
            style={[
              styles.picker,
              text,
              { backgroundColor: colors.background },
            ]}
            // iOS draws a wheel, which would otherwise be 216 high.
            itemStyle={[text, styles.wheel]}
          >
            <Picker.Item label="–" value="" />
            {KEYS.map((key) => (
              <Picker.Item key={key} label={key} value={key} />
            ))}
          </Picker>
        </View>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.small, overflow: "hidden" },
  picker: { minHeight: TOUCH_SIZE, paddingHorizontal: 8, borderWidth: 0 },
  wheel: { height: 96 },
});
