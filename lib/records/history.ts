import { dotted } from "@/lib/text";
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

export type ReviewedEntry = EffectiveEntry & {
  /** Its place in the list as shown, from 1. */
  number: number;
  isAdded: boolean;
  isDropped: boolean;
};

/** Over completed and skipped entries only, with corrections applied. */
export type Totals = {
  plannedSec: number;
  actualSec: number;
  skippedCount: number;
};

export type PerformanceSummary = Totals &
  Pick<
    Performance,
    "id" | "setName" | "startedAt" | "status" | "targetSec" | "offStageAt"
  > & { correctionCount: number };

export type StageTimes = {
  onStageSec: number;
  pausedSec: number;
  /** Null without a target, or if no entry ended. So too for the curfew. */
  overTargetSec: number | null;
  overCurfewSec: number | null;
};

export type PerformanceDetail = PerformanceSummary &
  StageTimes & {
    entries: ReviewedEntry[];
    events: PerfEvent[];
    corrections: Correction[];
  };

export const performanceIdOf = (part: { performanceId: string }) =>
  part.performanceId;

const OUTCOME_WORDS: Record<PerfEntry["outcome"], string> = {
  completed: "completed",
  skipped: "skipped",
  not_reached: "not reached",
};

export function outcomeInWords({ outcome, isDropped, isAdded }: ReviewedEntry) {
  return dotted(
    isAdded && "added",
    isDropped ? "dropped" : OUTCOME_WORDS[outcome],
  );
}

export const EVENT_WORDS: Record<PerfEvent["type"], string> = {
  start: "Start",
  pause: "Pause",
  resume: "Resume",
  skip: "Skip",
  complete_entry: "Complete entry",
  finish: "Finish",
  abort: "Abort",
  undo: "Undo",
  play_now: "Play now",
  play_next: "Play next",
  drop: "Drop",
  keep: "Keep",
  add: "Add song",
};
