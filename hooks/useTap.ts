import { isLocked, type TapType } from "@/lib/timer/tapLocks";
import { useServices } from "./useServices";
import { useLive } from "./useStage";

/** A stage button's state. Its tap carries the `seq` that is on screen. */
export function useTap(type: TapType) {
  const { stage } = useServices();
  const seq = useLive((live) => live.timer.seq);
  return {
    isLocked: useLive((live) => isLocked(live.locks, type, live.timeMs)),
    onPress: ({ heldMs }: { heldMs: number | null }) =>
      void stage.tap(type, seq, heldMs ?? 0),
  };
}
