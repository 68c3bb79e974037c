// One set as a message, which a person can read and the app can read back.
import { sumBy } from "@/lib/collections";
import { formatDuration } from "@/lib/format";
import { parseDuration } from "@/lib/input/duration";
import type { SongSummary } from "@/lib/records/song";
import { dotted } from "@/lib/text";
import {
  breakReading,
  HEADING,
  songReading,
  type Reading,
  type TypedSong,
} from "./lines";

export type SharedEntry = { sec: number } & (
  | { song: Omit<SongSummary, "id" | "targetSec"> }
  | { song?: undefined; breakLabel: string | null }
);

const HEAD = "Setlist";
const BREAK = "Break";
const PREFIXES = { artist: "by ", key: "key ", bpm: "BPM ", cue: "cue: " };
const DETAILS = Object.keys(PREFIXES) as (keyof typeof PREFIXES)[];

/** A dot inside a value is doubled, so that only the dots between values part them. */
const joined = (...values: (string | null)[]) =>
  dotted(
    ...values.map((value) =>
      value?.replaceAll("·", "··").replace(/[\r\n]+/g, " "),
    ),
  );

/** `about` is the set's name, then whatever says when and where. */
export function sharedSetText(about: string[], entries: SharedEntry[]): string {
  let number = 0;
  const lines = entries.map((entry) => {
    const { song } = entry;
    const length = formatDuration(entry.sec);
    if (!song) return joined(BREAK, entry.breakLabel, length);
    const details = DETAILS.map((field) =>
      song[field] ? PREFIXES[field] + song[field] : null,
    );
    return `${++number}. ${joined(song.title, ...details, length)}`;
  });
  const total = formatDuration(sumBy(entries, ({ sec }) => sec));
  return [joined(HEAD, ...about), "", ...lines, "", `Total ${total}`, ""].join(
    "\n",
  );
}

/** Null unless the line has the very form that `sharedSetText` writes. */
export function readSharedLine(line: string): Reading | null {
  if (!line.includes(" · ")) return null;
  const [first = "", ...values] = line
    .trim()
    .split(" · ")
    .map((value) => value.replaceAll("··", "·"));
  if (first === HEAD) return HEADING;
  const typedLength = values.pop() ?? "";
  if (!/^\d+(:\d\d){1,2}$/.test(typedLength)) return null;
  const length = parseDuration(typedLength);
  if (first === BREAK && values.length < 2)
    return breakReading(values[0] ?? "", length);

  const number = /^\d+\. /.exec(first);
  if (!number) return null;
  const typed: TypedSong = { title: first.slice(number[0].length) };
  for (const value of values) {
    const field = DETAILS.find((field) => value.startsWith(PREFIXES[field]));
    if (!field) return null;
    typed[field] = value.slice(PREFIXES[field].length);
  }
  return songReading(typed, length);
}
