import { isBlank, isMostly, isNumber, isTime, median, oneLine } from "./cells";
import { usualWidth, type GridRow } from "./grid";
import { nameOf } from "./headerNames";

const isFigure = (cell: string) => isNumber(cell) || isTime(cell);
const filledCells = ({ cells }: GridRow) =>
  cells.map(oneLine).filter((cell) => !isBlank(cell));

const HEADER_WITHIN_ROWS = 15;

/** Words where the rows below have figures: a header in any language. */
function headsFigures(row: GridRow, below: GridRow[]) {
  return row.cells.some((head, column) => {
    const cells = below.map(({ cells }) => oneLine(cells[column] ?? ""));
    return !isBlank(oneLine(head)) && isMostly(cells, isFigure);
  });
}

/** The header's index, or -1. */
export function findHeader(rows: GridRow[]): number {
  const top = rows.slice(0, HEADER_WITHIN_ROWS);
  const wordRows = top.flatMap((row, index) => {
    const cells = filledCells(row);
    if (row.cells.length < 2 || cells.some(isFigure)) return [];
    return { row, index, names: cells.flatMap((cell) => nameOf(cell) ?? []) };
  });
  const widths = top.map((row) => filledCells(row).length);
  const firstFull = widths.findIndex((width) => width >= median(widths));
  const named = wordRows.find(({ names, index }) => {
    const meanings = new Set(names.map(({ meaning }) => meaning)).size;
    const exact = names.filter(({ isExact }) => isExact).length;
    // "Love Song, The Band" is no header, nor is "Time, The Band" below other songs.
    if (index > firstFull) return meanings >= 2 && exact >= 2;
    return meanings >= (exact > 0 ? 2 : 3);
  });
  if (named) return named.index;

  const first = wordRows.find(({ index }) => index === firstFull);
  const isHeader =
    first &&
    (first.names.some((name) => name.isExact && name.meaning === "title") ||
      headsFigures(first.row, top.slice(firstFull + 1)));
  return isHeader ? firstFull : -1;
}

/** With no header: how many sparse rows stand apart at the top, as a title does. */
export function countTitleRows(rows: GridRow[]): number {
  const top = rows.slice(0, HEADER_WITHIN_ROWS);
  const widths = top.map((row) => filledCells(row).length);
  const count = widths.findIndex((width) => width * 2 > Math.max(...widths));
  const [last, first] = [top[count - 1], top[count]];
  if (!last || !first) return 0;
  const isApart = first.number > last.number + 1;
  const isNarrow = last.cells.length < usualWidth(top.slice(count));
  return count + 1 < top.length && (isApart || isNarrow) ? count : 0;
}
