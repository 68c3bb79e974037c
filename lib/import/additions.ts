// The records that the ticked rows become.
import { LIMITS, UNTIMED_SONG } from "@/constants/limits";
import { formatDuration } from "@/lib/format";
import {
  breakRow,
  songRow,
  withDuration,
  type EntryRow,
} from "@/lib/input/entryRows";
import { parseTags } from "@/lib/input/tags";
import { stampsForSave } from "@/lib/records/revision";
import type { Song } from "@/lib/records/song";
import type { Destination, PreviewRow, SongLine } from "./preview";

export type Additions = { songs: Song[]; entries: EntryRow[] };

type Options = {
  into: Destination;
  defaultSec: number;
  nowMs: number;
  newId(): string;
};

const markedUntimed = (tags: string[]) =>
  parseTags(
    [...tags.slice(0, LIMITS.tagsPerSong - 1), UNTIMED_SONG.tag].join("\n"),
  );

export function additionsOf(rows: PreviewRow[], options: Options): Additions {
  const { into, defaultSec, nowMs, newId } = options;
  const stamps = stampsForSave(null, nowMs);
  const created = new Map<SongLine, Song>();

  /** The first ticked line of a song creates it, and its repeats share it. */
  function songOf(line: SongLine, first: SongLine): Song {
    const song = created.get(first) ?? {
      ...line.song,
      id: newId(),
      targetSec: line.sec ?? defaultSec,
      tags: line.sec === null ? markedUntimed(line.song.tags) : line.song.tags,
      ...stamps,
    };
    created.set(first, song);
    return song;
  }

  const entries = rows.flatMap(({ line, known, repeats }) => {
    if (line.kind === "problem") return [];
    if (line.kind === "break") {
      return breakRow(newId(), {
        breakLabel: line.label,
        plannedSec: line.sec,
      });
    }
    const song = known ?? songOf(line, repeats ?? line);
    if (into === "library") return [];
    const entry = songRow(newId(), song);
    return line.sec === null || line.sec === song.targetSec
      ? entry
      : withDuration(entry, formatDuration(line.sec));
  });
  return { songs: [...created.values()], entries };
}
