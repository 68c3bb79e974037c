import { isLocked } from "@/lib/timer/tapLocks";
import type { TapType, Wish } from "@/lib/timer/taps";
import { useServices } from "./useServices";
import { useLive } from "./useStage";

export const useIsLocked = (type: TapType) =>
  useLive(
    (live) =>
      live.unsavedTap?.trouble === "unanswered" ||
      isLocked(live, type, live.timeMs),
  );

/**
 * A tap carries the `seq` that is on screen. It resolves to false if it was
 * ignored, and otherwise once it is saved or has failed.
 */
export function useTap() {
  const { stage } = useServices();
  const seq = useLive((live) => live.timer.seq);
  return (wish: Wish, press?: { heldMs: number | null }) =>
    stage.tap(wish, seq, press?.heldMs ?? 0);
}
