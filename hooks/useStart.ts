import type { ClockReading } from "@/lib/timer/timeline";
import { clock } from "@/platform/clock";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

/** Starts a set from the moment of the tap, once `prepare` has agreed. */
export function useStart(setId: string, prepare = async () => true) {
  const { stage } = useServices();
  const { run, failure } = useAction(
    "The performance could not be started. Retry keeps the time of your first tap.",
    async (pressed: ClockReading) => {
      if (await prepare()) await stage.start(setId, pressed);
    },
  );
  return { run: () => void run(clock.read()), failure };
}
