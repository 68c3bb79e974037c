import { StyleSheet, View } from "react-native";
import X from "lucide-react-native/icons/x";

import { Alert } from "@/components/ui/alert";
import { Button } from "@/components/ui/button";
import { OVERRUN_COLOR, PALETTES, RADII } from "@/constants/theme";
import type { Failure } from "@/hooks/useAction";
import { StageText } from "./stageText";

const TEXT_SIZE = 14;

/** Covers its parent, so that no button moves when a write fails. */
export function StageNotice({
  message,
  retry,
  dismiss,
}: Omit<Failure, "detail">) {
  return (
    <View style={styles.notice}>
      <Alert text={message} style={styles.message}>
        <StageText size={TEXT_SIZE}>{message}</StageText>
      </Alert>
      {retry && (
        <Button
          label="Retry"
          size="small"
          fixedTextSize={TEXT_SIZE + 3}
          onPress={retry}
        />
      )}
      {dismiss && (
        <Button
          label="Dismiss"
          icon={X}
          variant="ghost"
          size="icon"
          onPress={dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 10,
    paddingRight: 4,
    backgroundColor: PALETTES.stage.background,
    borderWidth: 2,
    borderColor: OVERRUN_COLOR,
    borderRadius: RADII.large,
  },
  message: { flex: 1 },
});
