import { useState } from "react";
import { StyleSheet, View } from "react-native";
import X from "lucide-react-native/icons/x";

import { Alert } from "@/components/ui/alert";
import { Button } from "@/components/ui/button";
import { OVERRUN_COLOR, PALETTES, RADII } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useLive } from "@/hooks/useStage";
import { EVENT_WORDS } from "@/lib/records/history";
import { AbortConfirmation } from "./abortConfirmation";
import { StageText } from "./stageText";

const TROUBLE_WORDS = {
  failed: "was not saved",
  unknown: "may not be saved",
  unanswered: "has no answer yet",
};

/** Covers its parent, so that no button moves when a write fails. */
export function RetryNotice({ textSize }: { textSize: number }) {
  const { stage } = useServices();
  const tap = useLive((live) => live.unsavedTap);
  const [askedAbout, setAskedAbout] = useState<string>();
  if (!tap) return null;
  const size = Math.min(textSize, 16);
  const text = `${EVENT_WORDS[tap.type]} ${TROUBLE_WORDS[tap.trouble]}. Retry keeps its time.`;
  const retry = () => void stage.retry();
  return (
    <View style={styles.notice}>
      <Alert text={text} style={styles.message}>
        <StageText size={size}>{text}</StageText>
      </Alert>
      <Button
        label="Retry"
        size="small"
        fixedTextSize={size + 2}
        onPress={tap.type === "abort" ? () => setAskedAbout(tap.id) : retry}
      />
      <Button
        label="Dismiss"
        icon={X}
        variant="ghost"
        size="icon"
        onPress={() => void stage.dismiss()}
      />
      {askedAbout === tap.id && (
        <AbortConfirmation
          onConfirm={retry}
          onClose={() => setAskedAbout(undefined)}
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
    backgroundColor: PALETTES.stage.background,
    borderWidth: 2,
    borderColor: OVERRUN_COLOR,
    borderRadius: RADII.large,
  },
  message: { flex: 1 },
});
