import { joinTagField } from "@/lib/input/tags";
import { isBlank, oneLine, visible } from "./cells";
import { guessMapping, type Column, type Mapping } from "./columns";
import { LINE_END, splitRows, usualWidth, type GridRow } from "./grid";
import { countTitleRows, findHeader } from "./header";
import { unitNamedBy } from "./headerNames";
import { guessUnit, parseLength, type Unit } from "./lengths";
import {
  FIELDS,
  HEADING,
  problem,
  songReading,
  type Field,
  type Line,
  type Reading,
} from "./lines";
import { isTotal, readNonSong } from "./nonSongs";
import { isOwnHeader, OWN_LENGTH_COLUMN, unguarded } from "./ownCsv";

export type TableChoices = { mapping?: Mapping; unit?: Unit };

/** How a table was read. */
export type TableLayout = {
  columnNames: string[];
  mapping: Mapping;
  unit: Unit;
};

/** Enough rows to tell what a column holds. */
const SAMPLE_ROWS = 200;
const MOST_COLUMNS = 200;

const tagLines = (cell: string) => joinTagField([], cell);

/** Bands are called "None" and songs "?", so those are blank only as values. */
function tidyCell(cell: string, field: Field): string {
  if (field === "notes") return isBlank(visible(cell)) ? "" : visible(cell);
  // Papa leaves the quotes on a cell that has a space before them.
  const text = oneLine(cell.replace(/^ +"([^"]*)" *$/, "$1"));
  if (field === "title") return /^(-|n\/a)$/i.test(text) ? "" : text;
  if (isBlank(text)) return "";
  return field === "tags" ? text.replace(/[;|]/g, ",") : text;
}

/** Empty cells at the end are harmless, unless a comma in a title pushed them there. */
function isTooWide({ cells }: GridRow, width: number, usual: number) {
  const extra = cells.slice(width);
  const hasLooseComma =
    cells.length > usual && cells.some((cell) => /^ \S/.test(cell));
  return extra.some(visible) || (extra.length > 0 && hasLooseComma);
}

export function readTable(
  text: string,
  separator: string,
  choices: TableChoices,
) {
  const isOwn = isOwnHeader(text, separator);
  const rows = splitRows(
    isOwn ? text : text.replace(LINE_END, "\n"),
    separator,
  );
  const headerAt = findHeader(rows);
  const heads = rows[headerAt]?.cells.map(oneLine);
  const titleRows = rows.slice(0, heads ? headerAt : countTitleRows(rows));
  const body = rows.slice(titleRows.length + (heads ? 1 : 0));
  const usual = usualWidth(body);
  // A tab is never part of a title, so a longer row only has more to say.
  const widest = body.reduce(
    (most, { cells }) => Math.max(most, cells.length),
    0,
  );
  const width = heads?.length ?? (separator === "\t" ? widest : usual);

  const sample = body.filter(
    (row) =>
      !isTooWide(row, width, usual) &&
      !row.cells.some((cell) => isTotal(cell.trim())),
  );
  const cellsOf = (index: number, limit?: number) =>
    sample
      .slice(0, limit)
      .map(({ cells }) => oneLine(cells[index] ?? ""))
      .filter((cell) => !isBlank(cell));
  const columns = Array.from(
    { length: Math.min(width, MOST_COLUMNS) },
    (_, index): Column => {
      const top = cellsOf(index, SAMPLE_ROWS);
      return {
        index,
        head: heads?.[index] ?? "",
        cells: top.length > 0 ? top : cellsOf(index),
      };
    },
  );

  const ownLength = isOwn ? heads?.indexOf(OWN_LENGTH_COLUMN) : undefined;
  const guessed = isOwn
    ? {
        ...Object.fromEntries(
          FIELDS.map((field) => [field, heads?.indexOf(field)]),
        ),
        length: ownLength,
      }
    : guessMapping(columns, heads !== undefined);
  const mapping: Mapping = { ...guessed, ...choices.mapping };
  const lengthAt = mapping.length ?? -1;
  const unit =
    choices.unit ??
    (lengthAt === ownLength
      ? "seconds"
      : guessUnit(cellsOf(lengthAt), unitNamedBy(heads?.[lengthAt] ?? "")));

  function readRow(row: GridRow): Reading {
    if (row.hasOpenQuote) return problem("A quotation mark is not closed");
    if (isTooWide(row, width, usual)) {
      return problem(
        "The row has more cells than columns. Put quotes around a cell that holds a separator",
      );
    }
    const cell = (field: Field) => {
      const raw = row.cells[mapping[field] ?? -1];
      if (!raw) return "";
      return isOwn ? unguarded(raw) : tidyCell(raw, field);
    };
    const [title, artist, typedLength] = [
      cell("title"),
      cell("artist"),
      cell("length"),
    ];
    const length = typedLength ? parseLength(typedLength, unit) : null;
    if (!isOwn) {
      if (heads?.every((head, index) => head === row.cells[index]?.trim()))
        return HEADING;
      // A total or a heading may stand in any column, and has no artist.
      const label = title || (row.cells.map(oneLine).find(Boolean) ?? "");
      const nonSong = title && artist ? null : readNonSong(label, length);
      if (nonSong) return nonSong;
    }
    return songReading(
      {
        title,
        artist,
        key: cell("key"),
        bpm: cell("bpm"),
        tags: tagLines(cell("tags")),
        cue: cell("cue"),
        notes: cell("notes"),
      },
      length,
    );
  }

  const lineOf = ({ number, source }: GridRow, reading: Reading): Line => ({
    number,
    source,
    ...reading,
  });
  const lines = [
    ...titleRows.map((row) => lineOf(row, HEADING)),
    ...body.map((row) => lineOf(row, readRow(row))),
  ];
  const columnNames = columns.map(
    ({ head, index }) => head || `Column ${index + 1}`,
  );
  return {
    lines,
    layout: { columnNames, mapping, unit } satisfies TableLayout,
  };
}
