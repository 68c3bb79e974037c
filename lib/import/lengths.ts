// A column's lengths, all read in one unit.
import { LIMITS } from "@/constants/limits";
import { parseDuration } from "@/lib/input/duration";
import type { Parsed } from "@/lib/input/parsed";
import { isMostly, isTime, median, numberIn } from "./cells";

export const UNIT_LABELS = {
  clock: "m:ss",
  hours: "h:mm:ss",
  minutes: "minutes",
  seconds: "seconds",
  milliseconds: "milliseconds",
};

export type Unit = keyof typeof UNIT_LABELS;

const SECONDS_IN = { minutes: 60, seconds: 1, milliseconds: 0.001 };
export type NumberUnit = keyof typeof SECONDS_IN;

const LONGEST_USUAL_MINUTES = 20;

/** Without "about", a fraction of a second, or the AM that a spreadsheet adds. */
const bare = (cell: string) =>
  cell
    .normalize("NFKC")
    .replace(/^[~≈] ?/, "")
    .replace(/^(\d+(?::\d\d){1,2})[.,]\d+$/, "$1")
    .replace(
      /^(\d+)(:\d\d:\d\d) ?am$/i,
      (_, hours, rest) => `${Number(hours) % 12}${rest}`,
    );

export const numbersIn = (cells: string[]) =>
  cells.flatMap((cell) => numberIn(bare(cell)) ?? []);

function unitOfTimes(times: string[]): Unit {
  const hasHours = (time: string) => /^\d+:\d+:/.test(time);
  // A spreadsheet turns 3:45 into 3:45:00.
  const isShifted =
    times.every((time) => time.endsWith(":00")) &&
    isMostly(times, (time) => hasHours(time) && parseInt(time, 10) > 0);
  return times.some(hasHours) && !isShifted ? "hours" : "clock";
}

function unitOfNumbers(middle: number, named?: NumberUnit): NumberUnit {
  const namedSec = named ? middle * SECONDS_IN[named] : 0;
  if (named && namedSec >= 5 && namedSec <= LIMITS.songSec) return named;
  if (middle <= LONGEST_USUAL_MINUTES) return "minutes";
  return middle <= LIMITS.songSec ? "seconds" : "milliseconds";
}

/** The unit that makes the median a song's length; the header's, if it does. */
export function guessUnit(cells: string[], named?: NumberUnit): Unit {
  const times = cells.map(bare).filter(isTime);
  const numbers = numbersIn(cells);
  if (times.length >= numbers.length) return unitOfTimes(times);
  const unit = unitOfNumbers(median(numbers), named);
  const decimals = cells.map(bare).filter((cell) => /^\d+[.,]\d+$/.test(cell));
  const isTypedClock =
    decimals.length > 0 && decimals.every((cell) => /[.,][0-5]\d$/.test(cell));
  return unit === "minutes" && isTypedClock ? "clock" : unit;
}

export function parseLength(cell: string, unit: Unit): Parsed<number> {
  const text = bare(cell);
  if (/\d ?ms$/.test(text)) {
    return parseLength(text.slice(0, -2).trim(), "milliseconds");
  }
  if (unit === "hours") return parseDuration(text);
  if (unit === "clock") {
    return parseDuration(text.replace(/^(\d+:\d\d):00$/, "$1"));
  }
  if (unit === "seconds" && /^\d[.,]\d{3}$/.test(text)) {
    return { error: "Ambiguous: write it without a thousands separator" };
  }
  const count = numberIn(
    unit === "milliseconds" ? text.replace(/[.,](?=\d{3}\b)/g, "") : text,
  );
  if (count === null) return parseDuration(text);
  const sec = Math.round(count * SECONDS_IN[unit]);
  return { value: Math.min(sec, Number.MAX_SAFE_INTEGER) };
}
