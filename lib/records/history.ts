import type {
  Correction,
  PerfEntry,
  PerfEvent,
  Performance,
} from "./performance";

/** An entry with its newest correction, if it has one. */
export type EffectiveEntry = PerfEntry & {
  effectiveSec: number | null;
  correctionReason: string | null;
  correctedAt: string | null;
};

/** Over completed and skipped entries only, with corrections applied. */
export type Totals = {
  plannedSec: number;
  actualSec: number;
  skippedCount: number;
};

export type PerformanceSummary = Totals &
  Pick<Performance, "id" | "setName" | "startedAt" | "status">;

export type PerformanceDetail = PerformanceSummary & {
  entries: EffectiveEntry[];
  events: PerfEvent[];
  corrections: Correction[];
  pausedSec: number;
};

export const OUTCOME_WORDS: Record<PerfEntry["outcome"], string> = {
  completed: "completed",
  skipped: "skipped",
  not_reached: "not reached",
};

export const EVENT_WORDS: Record<PerfEvent["type"], string> = {
  start: "Start",
  pause: "Pause",
  resume: "Resume",
  skip: "Skip",
  complete_entry: "Complete entry",
  finish: "Finish",
  abort: "Abort",
};
