import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";

import { Card, CardButton } from "@/components/ui/card";
import { RADII } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import type { SongSummary } from "@/lib/records/song";
import { SongLine } from "./songLine";

type Props = { song: SongSummary; onAskDelete(song: SongSummary): void };

export function SongRow({ song, onAskDelete }: Props) {
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a swipe with a click, which must not open the editor.
  const hasSwiped = useRef(false);

  return (
    <Swipeable
      ref={swipeable}
      // Or it would clip the card's shadow.
      containerStyle={{ overflow: "visible" }}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (hasSwiped.current = true)}
      onSwipeableClose={() => (hasSwiped.current = false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onAskDelete(song);
      }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.destructive }]}>
          <Trash color={colors.onDestructive} aria-hidden />
        </View>
      )}
    >
      <Card>
        <CardButton
          testID="song-row"
          accessibilityActions={[{ name: "delete", label: "Delete" }]}
          onAccessibilityAction={() => onAskDelete(song)}
          onPointerDown={() => (hasSwiped.current = false)}
          onTouchStart={() => (hasSwiped.current = false)}
          onPress={() => {
            if (hasSwiped.current) return;
            router.navigate({
              pathname: "/song",
              params: { id: song.id },
            });
          }}
        >
          <SongLine song={song} />
        </CardButton>
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 88,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.large,
  },
});
