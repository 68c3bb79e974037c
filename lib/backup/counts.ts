import { sumBy } from "@/lib/collections";
import type { Payload, RecordKind } from "@/lib/records/payload";
import { countOf } from "@/lib/text";

export type RecordCounts = {
  songs: number;
  sets: number;
  performances: number;
};

export const countsOf = (payload: Payload): RecordCounts => ({
  songs: payload.songs.length,
  sets: payload.setlists.length,
  performances: payload.performances.length,
});

export const countsInWords = ({ songs, sets, performances }: RecordCounts) => [
  countOf(songs, "song"),
  countOf(sets, "set"),
  countOf(performances, "performance"),
];

/** Of every kind together. */
export const recordCount = (lists: Record<RecordKind, unknown[]>) =>
  sumBy(Object.values(lists), (records) => records.length);
