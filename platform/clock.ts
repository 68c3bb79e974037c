import { AppState } from "react-native";

import type { ClockReading } from "@/lib/timer/timeline";

export type Clock = {
  read(): ClockReading;
  /** Calls back once, unless the function it returns is called first. */
  wakeAfter(delayMs: number, callback: () => void): () => void;
  isAppActive(): boolean;
  onAppActiveChange(listener: (isActive: boolean) => void): () => void;
};

export const clock: Clock = {
  read: () => ({ perfMs: performance.now(), wallMs: Date.now() }),
  wakeAfter(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  isAppActive: () => AppState.currentState === "active",
  onAppActiveChange(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
