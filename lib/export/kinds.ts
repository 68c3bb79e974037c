import type { PerformanceDetail } from "@/lib/records/history";
import type { SetPlan } from "@/lib/records/setlist";
import type { Song } from "@/lib/records/song";

export type ExportedPerformance = Omit<PerformanceDetail, "events">;

export type ExportKind = "songs" | "sets" | "history";
export type ExportFormat = "csv" | "txt";

/** A format's text for some records: a heading, then one part for each. */
export type Write<Item> = (items: Item[]) => Iterable<string>;

export type Writer = {
  songs: Write<Song>;
  sets: Write<SetPlan>;
  history: Write<ExportedPerformance>;
};
