import { useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { Picker, type PickerProps } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";

import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { FONTS, TOUCH_SIZE } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import type { FieldBinding } from "@/hooks/useForm";

const ROOTS = "C C# Db D D# Eb E F F# Gb G G# Ab A A# Bb B".split(" ");
const KEYS = ROOTS.flatMap((root) => [root, `${root}m`]);

const PICKER_LABEL = "Pick a key";

/** Free text, with a picker at its end that fills it. */
export function KeyField(field: FieldBinding) {
  const [hasWheel, setHasWheel] = useState(false);
  const { onMuted } = useColors();

  function toggleWheel() {
    Keyboard.dismiss();
    setHasWheel(!hasWheel);
  }

  // iOS draws its picker as a wheel in the page. The others open a list, so
  // there the picker lies unseen over the arrow.
  const opener =
    Platform.OS === "ios" ? (
      <Button
        label={PICKER_LABEL}
        icon={ChevronDown}
        variant="ghost"
        size="icon"
        aria-expanded={hasWheel}
        onPress={toggleWheel}
      />
    ) : (
      <View style={styles.arrow}>
        <ChevronDown size={20} color={onMuted} aria-hidden />
        <KeyPicker field={field} style={[styles.arrow, styles.unseen]} />
      </View>
    );

  return (
    <>
      <Field
        label="Key"
        placeholder="Type or pick one"
        autoCorrect={false}
        trailing={opener}
        {...field}
      />
      {hasWheel && <KeyPicker field={field} />}
    </>
  );
}

function KeyPicker({
  field,
  style,
}: Pick<PickerProps, "style"> & { field: FieldBinding }) {
  const { foreground } = useColors();
  return (
    <Picker
      accessibilityLabel={PICKER_LABEL}
      selectedValue={KEYS.includes(field.value) ? field.value : ""}
      // The blank item stands for free text, and must not erase it.
      onValueChange={(key) => key && field.onChangeText(key)}
      style={style}
      itemStyle={[styles.wheel, { color: foreground }]}
    >
      <Picker.Item label="–" value="" />
      {KEYS.map((key) => (
        <Picker.Item key={key} label={key} value={key} />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  arrow: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  // Wholly transparent, Android would hide it from a screen reader.
  unseen: { position: "absolute", opacity: 0.01, fontSize: 16 },
  wheel: { height: 132, fontFamily: FONTS.regular, fontSize: 18 },
});
