// The reader: any text in, a reading for each line out. It never throws.
import { LINE_END } from "./grid";
import type { Line } from "./lines";
import { readList } from "./list";
import { isOwnHeader } from "./ownCsv";
import { guessSeparator } from "./separator";
import { readSharedLine } from "./sharedSet";
import { refusalOf } from "./source";
import { readTable, type TableChoices, type TableLayout } from "./table";

export type Shape = "table" | "list";

/** What the user has changed. The reader guesses the rest. */
export type Choices = TableChoices & { shape?: Shape; isArtistFirst?: boolean };

export type ReadText = {
  lines: Line[];
  /** Absent for a list. */
  layout?: TableLayout;
  /** Absent for a table. */
  isArtistFirst?: boolean;
  /** Why nothing was read. */
  refusal?: string;
};

const isShared = (text: string) =>
  text.split(LINE_END, 5).some((line) => readSharedLine(line) !== null);

export function readText(whole: string, choices: Choices = {}): ReadText {
  const refusal = refusalOf(whole);
  if (refusal) return { lines: [], refusal };
  const text = whole.replace(/^\ufeff+/, "");
  const isOwn = isOwnHeader(text, ",");
  const { separator, isTable } = isOwn
    ? { separator: ",", isTable: true }
    : guessSeparator(text);
  const shape =
    choices.shape ?? (isOwn || (isTable && !isShared(text)) ? "table" : "list");
  return shape === "table"
    ? readTable(text, separator, choices)
    : readList(text, choices.isArtistFirst);
}
