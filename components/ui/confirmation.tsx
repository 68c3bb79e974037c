import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import * as AlertDialog from "@rn-primitives/alert-dialog";

import { RADII } from "@/constants/theme";
import { useBackButton } from "@/hooks/useBackButton";
import { ColorsContext, useColors } from "@/hooks/useColors";
import { Button } from "./button";
import { useDialogHost } from "./portal";
import { Row } from "./stack";
import { Heading, Text } from "./text";

const MARGIN = 16;

type Props = {
  title: string;
  message: string;
  verb: string;
  onConfirm(): void;
  /** Called after either answer. */
  onClose(): void;
  /** Bands of the screen that the question stays out of. */
  keepClear?: { right?: number; bottom?: number };
};

/** Asks before something that cannot be undone. It is open while mounted. */
export function Confirmation(props: Props) {
  const { title, message, verb, onConfirm, onClose, keepClear } = props;
  const colors = useColors();
  const hostName = useDialogHost();
  useBackButton(true, onClose);
  useEffect(() => Keyboard.dismiss(), []);

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <AlertDialog.Root open onOpenChange={onClose} style={styles.anchor}>
      <AlertDialog.Portal hostName={hostName}>
        {/* On a phone the portal draws outside this tree and its colours. */}
        <ColorsContext value={colors}>
          <View
            style={[
              styles.scrim,
              {
                backgroundColor: colors.scrim,
                paddingRight: MARGIN + (keepClear?.right ?? 0),
                paddingBottom: MARGIN + (keepClear?.bottom ?? 0),
              },
            ]}
          >
            <AlertDialog.Content
              // Flattened, it would not get VoiceOver's escape gesture.
              collapsable={false}
              style={StyleSheet.flatten([
                styles.dialog,
                {
                  backgroundColor: colors.card,
                  borderColor: colors.inputBorder,
                },
              ])}
            >
              <ScrollView contentContainerStyle={styles.text}>
                <AlertDialog.Title asChild>
                  <Heading>{title}</Heading>
                </AlertDialog.Title>
                <AlertDialog.Description asChild>
                  <Text>{message}</Text>
                </AlertDialog.Description>
              </ScrollView>
              <Row gap={12}>
                <AlertDialog.Cancel asChild>
                  <Button
                    label="Cancel"
                    variant="outline"
                    style={styles.answer}
                  />
                </AlertDialog.Cancel>
                <Button
                  label={verb}
                  variant="destructive"
                  style={styles.answer}
                  onPress={confirm}
                />
              </Row>
            </AlertDialog.Content>
          </View>
        </ColorsContext>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute" },
  scrim: {
    position: "absolute",
    inset: 0,
    // Above react-native-web's modals.
    zIndex: 10_000,
    alignItems: "center",
    justifyContent: "center",
    padding: MARGIN,
    pointerEvents: "auto",
  },
  dialog: {
    width: "100%",
    maxWidth: 420,
    maxHeight: "90%",
    gap: 20,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADII.large,
  },
  text: { gap: 8 },
  answer: { flex: 1 },
});
