import { StyleSheet } from "react-native";

import { Pressable } from "@/components/ui/pressable";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { GUTTER, PALETTES, TOUCH_SIZE } from "@/constants/theme";
import { ColorsContext } from "@/hooks/useColors";
import { useDigits, useStatus } from "@/hooks/useCountdown";
import { useServices } from "@/hooks/useServices";
import { useCurrentEntry, useLive } from "@/hooks/useStage";
import { END_OF_SET } from "./currentEntry";

export function BackToStage() {
  const { stage } = useServices();
  const entry = useCurrentEntry();
  return (
    <ColorsContext value={PALETTES.stage}>
      <Pressable
        role="button"
        aria-label="Back to stage"
        onPress={stage.enter}
        style={({ pressed }) => [
          styles.banner,
          { backgroundColor: PALETTES.stage[pressed ? "accent" : "muted"] },
        ]}
      >
        <Column fills>
          <Text variant="strong">Back to stage</Text>
          <Text variant="small" numberOfLines={1}>
            {entry?.title ?? END_OF_SET}
          </Text>
        </Column>
        <Time />
      </Pressable>
    </ColorsContext>
  );
}

function Time() {
  const { status, wordColor } = useStatus();
  const hasUnsavedTap = useLive((live) => live.unsavedTap !== null);
  return (
    <>
      <Text variant="label" style={{ color: wordColor }}>
        {hasUnsavedTap ? "TAP NOT SAVED" : status}
      </Text>
      <Text variant="figure" style={{ color: wordColor }}>
        {useDigits()}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE + 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: GUTTER,
  },
});
