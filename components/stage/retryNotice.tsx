import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { OVERRUN_COLOR, PALETTES, RADII } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useLive } from "@/hooks/useStage";
import { EVENT_WORDS } from "@/lib/records/history";
import { StageText } from "./stageText";

/** Covers its parent, so that no button moves when a write fails. */
export function RetryNotice({ textSize }: { textSize: number }) {
  const { stage } = useServices();
  const failedType = useLive((live) => live.failedTap?.type);
  if (!failedType) return null;
  const size = Math.min(textSize, 18);
  return (
    <View style={styles.notice}>
      <StageText
        role="alert"
        aria-live="assertive"
        size={size}
        style={styles.message}
      >
        {EVENT_WORDS[failedType]} was not saved. Retry keeps its time.
      </StageText>
      <Button
        label="Retry"
        fixedTextSize={size + 2}
        onPress={() => void stage.retry()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 10,
    backgroundColor: PALETTES.stage.background,
    borderWidth: 2,
    borderColor: OVERRUN_COLOR,
    borderRadius: RADII.large,
  },
  message: { flex: 1 },
});
