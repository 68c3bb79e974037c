import type { PerfEntry } from "@/lib/records/performance";
import type { SongSummary } from "@/lib/records/song";
import { searchForm, searchSpellings } from "@/lib/search";
import type { TimeOver } from "@/lib/timer/readout";
import type { EntryContent } from "@/lib/timer/snapshot";
import { listWaiting, type Waiting } from "@/lib/timer/waiting";

export type OrderEntry = {
  id: string;
  entry: PerfEntry;
  /** How long after the current entry's end it starts. Null if it is dropped. */
  startsAfterSec: number | null;
};

export function runningOrder(entries: PerfEntry[], waiting: Waiting) {
  let aheadSec = 0;
  return listWaiting(waiting).flatMap(
    ({ position, isDropped }): OrderEntry[] => {
      const entry = entries[position];
      if (!entry) return [];
      const startsAfterSec = isDropped ? null : aheadSec;
      if (!isDropped) aheadSec += entry.plannedSec;
      return [{ id: entry.id, entry, startsAfterSec }];
    },
  );
}

/** The first candidates for an encore. */
export function droppedSongs(
  entries: PerfEntry[],
  waiting: Waiting,
  search: string,
) {
  const words = searchSpellings(search);
  const hasWords = (text: string) =>
    words.every((spellings) => spellings.some((each) => text.includes(each)));
  return runningOrder(entries, waiting)
    .filter(({ startsAfterSec }) => startsAfterSec === null)
    .map(({ entry }) => entry)
    .filter(
      ({ kind, title }) => kind === "song" && hasWords(searchForm(title)),
    );
}

/** Whether dropping this song alone would end an overrunning set on time. */
export function wouldBringIn(
  { entry, startsAfterSec }: OrderEntry,
  over: TimeOver | null,
) {
  if (!over || startsAfterSec === null || entry.kind !== "song") return false;
  return over.sec > 0 && entry.plannedSec >= over.sec;
}

export function librarySong({
  id,
  targetSec,
  ...song
}: SongSummary): EntryContent {
  return { ...song, kind: "song", songId: id, plannedSec: targetSec };
}

export const REQUEST_SEC = 240;

export function requestedSong(title: string): EntryContent {
  const unknown = { songId: null, cue: null, key: null, bpm: null };
  return { ...unknown, kind: "song", title, plannedSec: REQUEST_SEC };
}
