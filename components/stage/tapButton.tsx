import { StyleSheet } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { RADII } from "@/constants/theme";
import { useIsLocked, useTap } from "@/hooks/useTap";
import type { TapType, Wish } from "@/lib/timer/taps";
import { lockedButtonProps } from "@/platform/lockedButton";

/** A button that is dimmed and deaf for as long as `lock` is locked. */
export function LockingButton({
  lock,
  style,
  onPress,
  ...props
}: ButtonProps & { lock: TapType }) {
  const isLocked = useIsLocked(lock);
  return (
    <Button
      {...lockedButtonProps(isLocked)}
      {...props}
      onPress={(press) => isLocked || onPress?.(press)}
      style={[styles.button, isLocked && styles.locked, style]}
    />
  );
}

type Props = ButtonProps & Wish & { onDone?(): void };

export function TapButton({ type, position, onDone, ...props }: Props) {
  const tap = useTap();
  return (
    <LockingButton
      {...props}
      lock={type}
      onPress={async (press) => {
        if (await tap({ type, position }, press)) onDone?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.large },
  locked: { opacity: 0.6 },
});
