import { StyleSheet } from "react-native";

import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { GUTTER, PALETTES, TOUCH_SIZE } from "@/constants/theme";
import { ColorsContext } from "@/hooks/useColors";
import { useServices } from "@/hooks/useServices";
import { useLiveEntry } from "@/hooks/useStage";
import { END_OF_SET } from "./currentEntry";

export function BackToStage() {
  const { stage } = useServices();
  const entry = useLiveEntry();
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
        <Text variant="strong">Back to stage</Text>
        <Text numberOfLines={1} style={styles.entry}>
          {entry?.title ?? END_OF_SET}
        </Text>
      </Pressable>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: GUTTER,
    paddingHorizontal: GUTTER,
  },
  entry: { flex: 1, textAlign: "right" },
});
