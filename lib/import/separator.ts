// Whether text is a table, and what parts its cells.
import { isMostly } from "./cells";
import { LINE_END, splitRows, usualWidth, type GridRow } from "./grid";
import { countTitleRows, findHeader } from "./header";

/** In a tie the earlier wins: titles and decimals hold commas. */
const SEPARATORS = ["\t", ";", "|", ","];
const SAMPLE_ROWS = 40;
const SAMPLE_CHARACTERS = 20_000;

/** How much like a table these rows are: from 1 up, more so than a list. */
function tableScore(sample: GridRow[], separator: string): number {
  // The sample may end inside a quoted cell.
  const cutAt = sample.findIndex((row) => row.hasOpenQuote);
  const whole = cutAt > 0 ? sample.slice(0, cutAt) : sample;
  const headerAt = findHeader(whole);
  const rows = whole.slice(headerAt >= 0 ? headerAt : countTitleRows(whole));
  const width = usualWidth(rows);
  const split = rows.filter(({ cells }) => cells.length > 1);
  const even = split.filter(({ cells }) => cells.length === width);
  const evenness = even.length / (rows.length || 1);
  if (headerAt >= 0 && split.length * 2 >= rows.length) {
    return 2 + evenness;
  }
  if (separator !== ",")
    return split.length * 2 > rows.length ? 1 + evenness : 0;
  const isProse =
    isMostly(rows, ({ source }) =>
      /^(\d+[.)]|[-•*]) | [-–—] .*, /.test(source.slice(0, 200)),
    ) ||
    (rows.length === 1 && /, /.test(rows[0]?.source ?? ""));
  return evenness > 0.6 && !isProse ? 1 + evenness : evenness / 2;
}

/** Papa's own guess is thrown by a title above the header, and by decimal commas. */
export function guessSeparator(text: string) {
  const sample = text
    .trimStart()
    .slice(0, SAMPLE_CHARACTERS)
    .replace(LINE_END, "\n");
  const [best] = SEPARATORS.filter((separator) => sample.includes(separator))
    .map((separator) => ({
      separator,
      score: tableScore(splitRows(sample, separator, SAMPLE_ROWS), separator),
    }))
    .sort((a, b) => b.score - a.score);
  return {
    separator: best?.separator ?? ",",
    isTable: (best?.score ?? 0) >= 1,
  };
}
