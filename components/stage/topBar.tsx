import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { PALETTES } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useLive } from "@/hooks/useStage";
import { formatTimeOfDay } from "@/lib/dates";
import { HoldToAbort } from "./holdToAbort";
import { StageText } from "./stageText";

export function TopBar({ textSize }: { textSize: number }) {
  const { stage } = useServices();
  const timeOfDay = useLive((live) => formatTimeOfDay(live.wallMs));
  const place = useLive(
    ({ entries: { length }, timer }) =>
      `${Math.min(timer.position + 1, length)} of ${length}`,
  );
  return (
    <>
      <Button
        label="Leave stage"
        variant="ghost"
        size="small"
        fixedTextSize={13}
        style={styles.corner}
        onPress={stage.leave}
      />
      <StageText size={textSize} color={PALETTES.stage.onMuted}>
        {place}
      </StageText>
      <StageText size={textSize} font="mono">
        {timeOfDay}
      </StageText>
      <HoldToAbort />
    </>
  );
}

const styles = StyleSheet.create({
  corner: { width: 56, marginLeft: -8 },
});
