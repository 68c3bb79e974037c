import { useRef } from "react";

import { pedalCommand, pedalKey } from "@/lib/stage/pedal";
import { isLocked, LOCK_MS } from "@/lib/timer/tapLocks";
import { clock } from "@/platform/clock";
import { useKeys } from "@/platform/keys";
import { useServices } from "./useServices";

export function usePedal(onStart: () => void) {
  const { stage } = useServices();
  // Or a double stomp in a pause would resume, and then complete.
  const deafUntilMs = useRef(0);

  useKeys((key) => {
    const { live } = stage.state.getState();
    const { perfMs } = clock.read();
    const command = live && pedalCommand(key, live);
    if (!command || perfMs < deafUntilMs.current) return pedalKey(key) !== null;

    // Start sits where Complete entry will be, and shares its lock.
    const type = command === "start" ? "complete_entry" : command;
    if (type !== "enter" && isLocked(live, type, live.timeMs)) return true;
    deafUntilMs.current = perfMs + LOCK_MS;
    if (command === "enter") stage.enter();
    else if (command === "start") onStart();
    else void stage.tap({ type: command }, live.timer.seq);
    return true;
  });
}
