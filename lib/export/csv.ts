import Papa from "papaparse";

import { formatForSpreadsheet } from "@/lib/dates";
import { formatMinutes, toIso } from "@/lib/format";
import type { Write, Writer } from "./kinds";

type Cell = string | number | null | undefined;

/** Papa's own pattern misses a cell with a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

const toLines = (rows: Cell[][]) =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

function table<Item>(
  header: string,
  rowsOf: (item: Item) => Cell[][],
): Write<Item> {
  return function* (items) {
    // Without the byte order mark, Excel misreads accents.
    yield Papa.BYTE_ORDER_MARK + toLines([header.split(/\s+/)]);
    for (const item of items) yield toLines(rowsOf(item));
  };
}

const duration = (sec: number | null | undefined): Cell[] => [
  sec,
  typeof sec === "number" ? formatMinutes(sec) : null,
];

/** A bare date belongs to no zone. */
const inUtc = (iso: string) =>
  iso.includes("T") ? toIso(Date.parse(iso)) : iso;

export const csvWriter: Writer = {
  songs: table(
    "title artist key bpm target_sec target tags cue notes",
    (song) => [
      [
        song.title,
        song.artist,
        song.key,
        song.bpm,
        ...duration(song.targetSec),
        song.tags.join(", "),
        song.cue,
        song.notes,
      ],
    ],
  ),

  sets: table(
    `set_name event_name event_at event_at_local venue_name venue_notes target_sec target
       position kind title artist key bpm cue planned_sec planned set_id
       off_stage_by`,
    (set) =>
      (set.entries.length > 0 ? set.entries : [null]).map((entry, index) => [
        set.name,
        set.eventName,
        set.eventAt && inUtc(set.eventAt),
        set.eventAt && formatForSpreadsheet(set.eventAt),
        set.venueName,
        set.venueNotes,
        ...duration(set.targetSec),
        entry && index + 1,
        entry?.kind,
        entry?.title,
        entry?.artist,
        entry?.key,
        entry?.bpm,
        entry?.cue,
        ...duration(entry?.durationSec),
        set.id,
        set.offStageBy,
      ]),
  ),

  history: table(
    `set_name started_at started_at_local status position kind title outcome planned_sec planned
       actual_sec actual effective_sec effective correction_reason performance_id
       played_order`,
    (performance) =>
      performance.entries.map((entry) => [
        performance.setName,
        performance.startedAt,
        formatForSpreadsheet(performance.startedAt),
        performance.status,
        entry.position + 1,
        entry.kind,
        entry.title,
        entry.outcome,
        ...duration(entry.plannedSec),
        ...duration(entry.actualSec),
        ...duration(entry.effectiveSec),
        entry.correctionReason,
        performance.id,
        entry.outcome === "not_reached" ? null : entry.number,
      ]),
  ),
};
