import { useState } from "react";
import { StyleSheet, View } from "react-native";
import X from "lucide-react-native/icons/x";

import { Alert } from "@/components/ui/alert";
import { Button } from "@/components/ui/button";
import { OVERRUN_COLOR, PALETTES, RADII } from "@/constants/theme";
import type { Failure } from "@/hooks/useAction";
import { useNoAnswer } from "@/hooks/useNoAnswer";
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

const TEXT_SIZE = 14;

/** Says that a tap is not saved. */
export function RetryNotice() {
  const { stage } = useServices();
  const tap = useLive((live) => live.unsavedTap);
  const [askedAbout, setAskedAbout] = useState<string>();
  if (!tap) return null;
  const retry = () => void stage.retry();
  return (
    <>
      <Notice
        message={`${EVENT_WORDS[tap.type]} ${TROUBLE_WORDS[tap.trouble]}. Retry keeps its time.`}
        retry={tap.type === "abort" ? () => setAskedAbout(tap.id) : retry}
        dismiss={() => void stage.dismiss()}
      />
      {askedAbout === tap.id && (
        <AbortConfirmation
          onConfirm={retry}
          onClose={() => setAskedAbout(undefined)}
        />
      )}
    </>
  );
}

export function StartNotice({ failure }: { failure: Failure | undefined }) {
  const shown = useNoAnswer() ?? failure;
  return shown ? <Notice {...shown} /> : null;
}

/** Covers its parent, so that no button moves when a write fails. */
function Notice({ message, retry, dismiss }: Omit<Failure, "detail">) {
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
