import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function hapticTap(): void {
  // A device without a motor must not disturb the stage.
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
}
