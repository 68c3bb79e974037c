// Which column feeds each field. The cells outrank the header.
import { LIMITS } from "@/constants/limits";
import { isKey, isMostly, isNumber, isText, isTime, median } from "./cells";
import { nameOf, type Meaning } from "./headerNames";
import { numbersIn, parseLength } from "./lengths";
import type { Field } from "./lines";

/** A field that no column feeds is absent, or null if the user said so. */
export type Mapping = Partial<Record<Field, number | null>>;

/** `cells` leaves out the blank ones. */
export type Column = { index: number; head: string; cells: string[] };

const LATEST_USUAL_SEC = 15 * 60;

/** Times that only rise, from zero or from late on, are when songs start. */
function isTimetable({ cells }: Column) {
  const secs = cells.flatMap((cell) => parseLength(cell, "hours").value ?? []);
  const rises = secs.every((sec, index) => sec > (secs[index - 1] ?? -1));
  const [first = 1] = secs;
  return secs.length > 2 && rises && (first === 0 || first > LATEST_USUAL_SEC);
}

/** Not a count of rows, a year or a rating. */
function couldBeLengths({ cells }: Column) {
  const numbers = numbersIn(cells);
  const counts = numbers.filter((n, index) => n - 1 === numbers[index - 1]);
  return (
    isMostly(cells, isNumber) &&
    median(numbers) >= 2 &&
    counts.length * 2 < numbers.length &&
    !isMostly(numbers, (n) => n >= 1900 && n <= 2100)
  );
}

const middleOf = ({ cells }: Column) => median(numbersIn(cells));
const holds = (test: (cell: string) => boolean) => (column: Column) =>
  isMostly(column.cells, test);
const isMetre = (cell: string) => /^\d+\/\d+$/.test(cell);

export function guessMapping(columns: Column[], hasHeader: boolean): Mapping {
  const all = columns.map((column) => ({ ...column, ...nameOf(column.head) }));
  type Named = (typeof all)[number];
  const mapping: Mapping = {};
  const isFree = ({ index }: Column) => !Object.values(mapping).includes(index);
  function take(field: Field, candidates: Named[]) {
    const column = candidates.find(isFree);
    if (column) mapping[field] ??= column.index;
  }
  const named = (meaning: Meaning) =>
    all
      .filter((column) => column.meaning === meaning && column.cells.length > 0)
      .sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0));

  const times = all.filter(
    (column) =>
      holds(isTime)(column) &&
      column.meaning !== "moment" &&
      !isTimetable(column),
  );
  take(
    "length",
    named("length").filter(
      (column) => times.includes(column) || holds(isNumber)(column),
    ),
  );
  take("length", times);
  take(
    "length",
    named("length").filter(
      (column) => !holds(isMetre)(column) && !isTimetable(column),
    ),
  );

  // In Italian and Portuguese, "tempo" is also the word for a length.
  const tempos = named("bpm").filter(holds(isNumber));
  take(
    "length",
    tempos.filter(
      (column) => middleOf(column) < LIMITS.minBpm && couldBeLengths(column),
    ),
  );
  take("bpm", named("bpm"));
  take(
    "length",
    tempos.filter(({ head }) => /^tempo$/i.test(head)),
  );

  take(
    "title",
    named("title").filter((column) => !holds(isNumber)(column)),
  );
  for (const field of ["artist", "key", "tags", "cue", "notes"] as const) {
    take(field, named(field));
  }

  const unnamed = all.filter(({ meaning }) => meaning === undefined);
  const texts = unnamed
    .filter(holds(isText))
    .filter((column) => !holds(isKey)(column));
  const hasNamedTitle = mapping.title !== undefined;
  take(
    "title",
    all.filter((column) => column.meaning === "title" && couldBeTitles(column)),
  );
  take("title", [...texts, ...all.filter(holds(isText)), ...all]);
  if (!hasNamedTitle) take("artist", texts);
  if (!hasHeader) {
    take("key", unnamed.filter(holds(isKey)));
    take(
      "length",
      unnamed.filter(couldBeLengths).sort((a, b) => middleOf(b) - middleOf(a)),
    );
  }
  return mapping;
}

/** "1999" is a title, where a "Track" of 7 is a number. */
const couldBeTitles = (column: Column) =>
  column.cells.length === 0 || middleOf(column) >= 100;
