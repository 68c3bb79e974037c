import { useWindowDimensions } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { layOutStage } from "@/lib/stage/layout";
import { textScale } from "@/platform/textScale";

export function useStageLayout() {
  const { fontScale } = useWindowDimensions();
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return layOutStage(
    width - left - right,
    height - top - bottom,
    textScale(fontScale),
  );
}
