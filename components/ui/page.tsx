import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from "react-native";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";

import { COLUMN_WIDTH } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { FieldOrder } from "./fieldOrder";

type Props = Pick<ViewProps, "aria-hidden" | "testID"> & {
  children: ReactNode;
  edges?: Edge[];
};

/** The whole screen, with a centred column clear of its edges and keyboard. */
export function Page({ children, edges, ...props }: Props) {
  const { background, border } = useColors();
  const isFramed = useWindowDimensions().width > COLUMN_WIDTH;
  return (
    <KeyboardAvoidingView
      // Android draws edge to edge, so the keyboard no longer resizes the app.
      behavior={Platform.OS === "android" ? "padding" : undefined}
      style={[styles.fill, { backgroundColor: background }]}
      {...props}
    >
      <SafeAreaView edges={edges} style={styles.fill}>
        <View
          style={[
            styles.column,
            isFramed && styles.frame,
            { borderColor: border },
          ]}
        >
          <FieldOrder>{children}</FieldOrder>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { borderLeftWidth: 1, borderRightWidth: 1 },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
  },
});
