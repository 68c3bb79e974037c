// What the import sheet says about a reading.
import { formatDuration, formatKeyAndTempo } from "@/lib/format";
import { UNLABELLED_BREAK } from "@/lib/records/entry";
import { countOf, dotted, shorten } from "@/lib/text";
import { oneLine } from "./cells";
import { UNIT_LABELS } from "./lengths";
import { FIELD_LABELS, FIELDS, type Line } from "./lines";
import type { PreviewRow } from "./preview";
import type { TableLayout } from "./table";

export type RowWords = {
  title: string;
  detail?: string;
  length?: string;
  status: string;
  warning?: string;
};

const MOST_LISTED = 5;

const excerpt = ({ source }: Line, characters: number) =>
  shorten(oneLine(source.slice(0, 2 * characters)), characters);

export function rowWords(
  row: PreviewRow,
  defaultSec: number | undefined,
): RowWords {
  const { line, known, repeats, canAdd } = row;
  if (line.kind === "problem") {
    return {
      title: excerpt(line, 160),
      status: "Problem",
      warning: `Line ${line.number}: ${line.cause}`,
    };
  }
  if (line.kind === "break") {
    return {
      title: line.label ?? UNLABELLED_BREAK,
      length: formatDuration(line.sec),
      status: canAdd ? "Break" : "Left out: a break belongs in a set",
    };
  }
  const song = known ?? line.song;
  const ownSec = known?.targetSec ?? repeats?.sec;
  const sec =
    (canAdd ? (line.sec ?? ownSec) : (ownSec ?? line.sec)) ?? defaultSec;
  const isNew = !known && !repeats;
  return {
    title: song.title,
    detail: dotted(
      song.artist,
      formatKeyAndTempo(song.key, song.bpm),
      song.cue,
      isNew && line.song.tags.join(", "),
    ),
    length: sec === undefined ? undefined : formatDuration(sec),
    status: known
      ? "Already in the library"
      : repeats
        ? `Repeats line ${repeats.number}`
        : dotted("New", line.sec === null && "default length"),
    warning:
      isNew && line.leftOut.length > 0
        ? `Left out. ${line.leftOut.join(". ")}`
        : undefined,
  };
}

export const needsALook = ({ line }: PreviewRow) =>
  line.kind === "problem" || (line.kind === "song" && line.leftOut.length > 0);

export function tallyWords(rows: PreviewRow[], ticked: PreviewRow[]): string {
  if (rows.length === 0) return "No songs were found in this.";
  const count = (test: (row: PreviewRow) => unknown) =>
    rows.filter(test).length;
  const known = count((row) => row.known);
  const repeated = count((row) => row.repeats);
  const problems = count(({ line }) => line.kind === "problem");
  return dotted(
    `${ticked.length} to add`,
    known > 0 && `${known} already in the library`,
    repeated > 0 && `${repeated} repeated`,
    problems > 0 && countOf(problems, "problem"),
  );
}

function listed(items: string[], separator: string) {
  const rest = items.length - MOST_LISTED;
  return [
    ...items.slice(0, MOST_LISTED),
    ...(rest > 0 ? [`and ${rest} more`] : []),
  ].join(separator);
}

export const problemWords = (lines: Line[]) =>
  listed(
    lines.flatMap((line) =>
      line.kind === "problem" ? `Line ${line.number}: ${line.cause}` : [],
    ),
    "\n",
  );

/** Names every line that has no row, in case one was a song after all. */
export function headingWords(lines: Line[]): string {
  const headings = lines
    .filter(({ kind }) => kind === "heading")
    .map((line) => `line ${line.number} “${excerpt(line, 30)}”`);
  return headings.length > 0
    ? `Not read as songs: ${listed(headings, ", ")}`
    : "";
}

export function layoutWords({
  columnNames,
  mapping,
  unit,
}: TableLayout): string {
  return dotted(
    ...FIELDS.map((field) => {
      const name = columnNames[mapping[field] ?? -1];
      const suffix = field === "length" ? `, as ${UNIT_LABELS[unit]}` : "";
      return (
        name &&
        `${FIELD_LABELS[field]}: ${shorten(name.slice(0, 60), 30)}${suffix}`
      );
    }),
  );
}
