import { useState } from "react";
import { Animated, Easing, StyleSheet, View } from "react-native";

import { Pressable } from "@/components/ui/pressable";
import { PALETTES, RADII, TOUCH_SIZE } from "@/constants/theme";
import { useTimeout } from "@/hooks/useTimeout";
import { forgetPress } from "@/platform/touches";
import { AbortConfirmation } from "./abortConfirmation";
import { StageText } from "./stageText";

const HOLD_MS = 800;
const HINT_MS = 2500;
const QUESTION_MS = 10_000;

export function HoldToAbort() {
  const [progress] = useState(() => new Animated.Value(0));
  const [isHinting, setIsHinting] = useState(false);
  const [askedBy, setAskedBy] = useState<"hold" | "request" | null>(null);
  const confirm = () => setAskedBy("request");
  useTimeout(isHinting, HINT_MS, () => setIsHinting(false));
  // A hold can be a sleeve or a cable, and the question hides the stage.
  useTimeout(askedBy === "hold", QUESTION_MS, () => setAskedBy(null));

  function hint() {
    setIsHinting(true);
    // The hold that it asks for may follow at once.
    forgetPress();
  }

  function fill() {
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: process.env.EXPO_OS !== "web",
    }).start();
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label="Abort"
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={confirm}
        onAccessibilityTap={confirm}
        delayLongPress={HOLD_MS}
        onLongPress={() => setAskedBy("hold")}
        onPressIn={fill}
        onPressOut={() => progress.setValue(0)}
        onPress={({ heldMs }) => (heldMs === null ? confirm() : hint())}
        style={styles.button}
      >
        <Animated.View
          style={[styles.fill, { transform: [{ scaleX: progress }] }]}
        />
        <StageText
          size={13}
          color={PALETTES.stage[isHinting ? "foreground" : "onMuted"]}
          style={styles.label}
        >
          {isHinting ? "Hold to abort" : "Abort"}
        </StageText>
      </Pressable>
      {/* Wider than the thumb that hides the button. */}
      <Animated.View
        style={[styles.bar, { transform: [{ scaleX: progress }] }]}
      />
      {askedBy && <AbortConfirmation onClose={() => setAskedBy(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 64,
    height: TOUCH_SIZE,
    marginRight: -8,
    justifyContent: "center",
    borderRadius: RADII.medium,
    overflow: "hidden",
  },
  fill: {
    position: "absolute",
    inset: 0,
    backgroundColor: PALETTES.stage.accent,
    transformOrigin: "right",
  },
  bar: {
    position: "absolute",
    right: 0,
    bottom: 0,
    width: 280,
    height: 4,
    backgroundColor: PALETTES.stage.foreground,
    transformOrigin: "right",
  },
  label: { paddingHorizontal: 6, textAlign: "center" },
});
