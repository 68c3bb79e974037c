import { useEffect, useState } from "react";
import {
  Animated,
  Easing,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from "react-native";

import { PALETTES, RADII, TOUCH_SIZE } from "@/constants/theme";
import { AbortConfirmation } from "./abortConfirmation";
import { StageText } from "./stageText";

const HOLD_MS = 800;
const HINT_MS = 2500;

/** In a browser, a click made by a keyboard or screen reader counts no presses. */
const isWithoutPointer = ({ nativeEvent }: GestureResponderEvent) =>
  "detail" in nativeEvent && nativeEvent.detail === 0;

export function HoldToAbort() {
  const [progress] = useState(() => new Animated.Value(0));
  const [isHinting, setIsHinting] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const confirm = () => setIsConfirming(true);

  useEffect(() => {
    if (!isHinting) return;
    const timer = setTimeout(() => setIsHinting(false), HINT_MS);
    return () => clearTimeout(timer);
  }, [isHinting]);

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
        onLongPress={confirm}
        onPressIn={fill}
        onPressOut={() => progress.setValue(0)}
        onPress={(event) =>
          isWithoutPointer(event) ? confirm() : setIsHinting(true)
        }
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
      {isConfirming && (
        <AbortConfirmation onClose={() => setIsConfirming(false)} />
      )}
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
