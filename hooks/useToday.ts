import { useEffect, useState } from "react";

import { dayOf } from "@/lib/stats";
import { clock } from "@/platform/clock";

/** Timers stop in sleep and ignore a moved clock, so none is trusted for long. */
const RECHECK_MS = 60_000;

const today = () => dayOf(clock.read().wallMs);

/** The instant at which today began. It changes at midnight. */
export function useToday(): number {
  const [startMs, setStartMs] = useState(() => today().startMs);
  useEffect(() => {
    let cancelWake = () => {};
    function check() {
      cancelWake();
      const day = today();
      setStartMs(day.startMs);
      cancelWake = clock.wakeAfter(Math.min(day.leftMs, RECHECK_MS), check);
    }
    check();
    const stopWatching = clock.onAppActiveChange(check);
    return () => {
      cancelWake();
      stopWatching();
    };
  }, []);
  return startMs;
}
