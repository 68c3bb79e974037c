// What the set editor works out from its entries.
import { sumBy } from "@/lib/collections";
import { formatClockTime } from "@/lib/dates";
import { formatDuration, twoDigits } from "@/lib/format";
import { durationSecOf } from "@/lib/records/entry";
import type { UsualLength } from "@/lib/usualLength";
import type { EntryRow } from "./entryRows";

type Timed = Pick<EntryRow, "kind" | "songId" | "plannedSec" | "songSec">;

export type EntryTimes = {
  startSec: number;
  /** For a break: the length of the songs since the break before it. */
  blockSec: number | null;
};

export function withTimes<Row extends Timed>(rows: Row[]) {
  let [nextSec, songsSec] = [0, 0];
  return rows.map((row): { row: Row } & EntryTimes => {
    const isBreak = row.kind === "break";
    const times = {
      startSec: nextSec,
      blockSec: isBreak && songsSec > 0 ? songsSec : null,
    };
    nextSec += durationSecOf(row);
    songsSec = isBreak ? 0 : songsSec + durationSecOf(row);
    return { row, ...times };
  });
}

/** By the clock if the set has a time (HH:mm), and otherwise from its start. */
export function startInWords(startSec: number, setTime: string | undefined) {
  if (setTime === undefined) return `from ${formatDuration(startSec)}`;
  const minutes =
    Number(setTime.slice(0, 2)) * 60 +
    Number(setTime.slice(3)) +
    Math.floor(startSec / 60);
  const hours = Math.floor(minutes / 60) % 24;
  return `at ${formatClockTime(`${twoDigits(hours)}:${twoDigits(minutes % 60)}`)}`;
}

/** Null until one of the songs has a usual length. An override outranks it. */
export function usualTotalSec(
  rows: Timed[],
  usual: Map<string, UsualLength> | undefined,
) {
  const usualSecOf = ({ songId }: Timed) => usual?.get(songId ?? "")?.sec;
  if (rows.every((row) => usualSecOf(row) === undefined)) return null;
  return sumBy(rows, (row) =>
    durationSecOf({ ...row, songSec: usualSecOf(row) ?? row.songSec }),
  );
}
