import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layOutStage } from "@/lib/stage/layout";
import { textScale } from "@/platform/textScale";

export function useStageLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return layOutStage(
    width - left - right,
    height - top - bottom,
    textScale(fontScale),
  );
}
