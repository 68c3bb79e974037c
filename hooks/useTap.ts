import { isLocked } from "@/lib/timer/tapLocks";
import type { TapType } from "@/lib/timer/taps";
import { useServices } from "./useServices";
import { useLive } from "./useStage";

/** A stage button's state. Its tap carries the `seq` that is on screen. */
export function useTap(type: TapType) {
  const { stage } = useServices();
  const seq = useLive((live) => live.timer.seq);
  return {
    isLocked: useLive(
      (live) =>
        live.unsavedTap?.trouble === "unanswered" ||
        isLocked(live.locks, type, live.timeMs),
    ),
    onPress: ({ heldMs }: { heldMs: number | null }) =>
      void stage.tap(type, seq, heldMs ?? 0),
  };
}
