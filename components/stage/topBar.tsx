import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { PALETTES } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useLive } from "@/hooks/useStage";
import { formatTimeOfDay } from "@/lib/dates";
import { placeInSet } from "@/lib/timer/readout";
import { HoldToAbort } from "./holdToAbort";
import { StageText } from "./stageText";

type Props = { textSize: number; canAbort: boolean };

export function TopBar({ textSize, canAbort }: Props) {
  const { stage } = useServices();
  const timeOfDay = useLive((live) => formatTimeOfDay(live.wallMs));
  const place = useLive((live) => placeInSet(live.timer));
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
      <StageText size={textSize}>{timeOfDay}</StageText>
      {canAbort ? <HoldToAbort /> : <View style={styles.corner} />}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { width: 56, marginLeft: -8 },
});
