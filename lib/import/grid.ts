// Text as rows of cells.
import Papa from "papaparse";

import { groupBy } from "@/lib/collections";
import { oneLine } from "./cells";

export type GridRow = {
  /** The line on which the row begins. */
  number: number;
  source: string;
  cells: string[];
  hasOpenQuote?: boolean;
};

export const LINE_END = /\r\n?|\n/g;

/** Excel's note of its separator, and the fence that a chat puts around a table. */
const WRAPPING = /^(sep=.|```\w*)\s*$/;

function splitAlone(source: string, separator: string) {
  const { data, errors } = Papa.parse<string[]>(source, {
    delimiter: separator,
  });
  if (errors.length === 0) return { cells: data[0] ?? [] };
  // Music players write tabs and no quoting, so a title may begin with a quote.
  return { cells: source.split(separator), hasOpenQuote: separator !== "\t" };
}

/** The rows that hold anything, among the first `limit` if one is given. */
export function splitRows(
  text: string,
  separator: string,
  limit = 0,
): GridRow[] {
  const rows: GridRow[] = [];
  let [number, from] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter: separator,
    preview: limit,
    step({ data: cells, errors, meta }) {
      const source = text.slice(from, meta.cursor);
      const lines = source.split(LINE_END);
      if (errors.length === 0) rows.push({ number, source, cells });
      // A stray quote swallows the lines after it, so each is read by itself.
      else {
        lines.forEach((line, index) =>
          rows.push({
            number: number + index,
            source: line,
            ...splitAlone(line, separator),
          }),
        );
      }
      number += lines.length - 1;
      from = meta.cursor;
    },
  });
  return rows.filter(
    ({ source, cells }) =>
      !WRAPPING.test(source) &&
      cells.some((cell) => /[^\s:–—-]/.test(cell) && oneLine(cell) !== ""),
  );
}

export function usualWidth(rows: GridRow[]): number {
  const groups = [...groupBy(rows, ({ cells }) => `${cells.length}`).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0]?.cells.length ?? 0;
}
