import Papa from "papaparse";

import { formatForSpreadsheet } from "@/lib/dates";
import { formatMinutes, toIso } from "@/lib/format";
import type { Writer } from "./kinds";

type Cell = string | number | null | undefined;

/** Papa's own pattern misses a cell with a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

function toCsv(header: string, rows: Cell[][]): string {
  const text = Papa.unparse([header.split(/\s+/), ...rows], {
    escapeFormulae: FORMULA_START,
  });
  // Without the byte order mark, Excel misreads accents.
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}

const duration = (sec: number | null | undefined): Cell[] => [
  sec,
  typeof sec === "number" ? formatMinutes(sec) : null,
];

/** A bare date belongs to no zone. */
const inUtc = (iso: string) =>
  iso.includes("T") ? toIso(Date.parse(iso)) : iso;

export const csvWriter: Writer = {
  songs: (songs) =>
    toCsv(
      "title artist key bpm target_sec target tags cue notes",
      songs.map((song) => [
        song.title,
        song.artist,
        song.key,
        song.bpm,
        ...duration(song.targetSec),
        song.tags.join(", "),
        song.cue,
        song.notes,
      ]),
    ),

  sets: (sets) =>
    toCsv(
      `set_name event_name event_at event_at_local venue_name venue_notes target_sec target
       position kind title artist key bpm cue planned_sec planned set_id
       off_stage_by`,
      sets.flatMap((set) =>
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
    ),

  history: (performances) =>
    toCsv(
      `set_name started_at started_at_local status position kind title outcome planned_sec planned
       actual_sec actual effective_sec effective correction_reason performance_id
       played_order`,
      performances.flatMap((performance) =>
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
    ),
};
