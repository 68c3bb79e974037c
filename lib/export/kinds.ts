import type { PerformanceSummary, ReviewedEntry } from "@/lib/records/history";
import type { SetPlan } from "@/lib/records/setlist";
import type { Song } from "@/lib/records/song";

export type ExportedPerformance = PerformanceSummary & {
  entries: ReviewedEntry[];
};

export type ExportKind = "songs" | "sets" | "history";
export type ExportFormat = "csv" | "txt";

/** One format's way of writing each kind. */
export type Writer = {
  songs(songs: Song[]): string;
  sets(sets: SetPlan[]): string;
  history(performances: ExportedPerformance[]): string;
};
