// What a cell, or a piece of a line, looks like.

/** Joiners stay: emoji and Persian need them. */
const INVISIBLE =
  /[\0-\x08\x0e-\x1f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export const visible = (text: string) => text.replace(INVISIBLE, "").trim();

export const oneLine = (text: string) => visible(text).replace(/\s+/g, " ");

const BLANK =
  /^(:?[-–—]+:?|\?+|#?n\/a|n\.a\.?|na|nan|null|none|tb[acd]|\\N)?$/i;
export const isBlank = (cell: string) => BLANK.test(cell);

const NOTE = "(?:[a-h]|do|r[eé]|mi|fa|sol|la|si)(?:[#b♯♭]| sharp| flat)?";
const MODE =
  "(?:m|min|maj|minor|major|mineur|majeur|menor|mayor|maior|minore|maggiore|dur|moll)";
const CAMELOT = "(?:[1-9]|1[0-2])[ab]";
const KEY = new RegExp(`^(?:${NOTE}(?:[ -]?${MODE}\\.?)?7?|${CAMELOT})$`, "i");

export const isKey = (cell: string) => KEY.test(cell);

/** Null unless the cell is a number, with a point or a comma for decimals. */
export function numberIn(cell: string): number | null {
  const digits = cell.normalize("NFKC").replace(/[ '’](?=\d{3}\b)/g, "");
  return /^\d+([.,]\d*)?(e[+-]\d\d?)?$/i.test(digits)
    ? Number(digits.replace(",", "."))
    : null;
}

export const bpmIn = (cell: string) => numberIn(cell.replace(/ ?bpm$/i, ""));

export const isNumber = (cell: string) => numberIn(cell) !== null;

/** "3:45", "3m45s", "4 min" or 3'45, valid or not. */
export const isTime = (cell: string) =>
  /^~?\d+(:\d\d){1,2}([.,]\d+)?( ?[a-z]{1,3})?$/i.test(cell) ||
  /^~?\d+ ?(mins?|m|['’′])( ?\d+ ?(s|secs?|["”]|'')?)?$/.test(cell);

export const isText = (cell: string) =>
  /\p{L}/u.test(cell) && !isTime(cell) && !/^(https?|spotify):/.test(cell);

export function isMostly<T>(items: T[], test: (item: T) => boolean): boolean {
  return items.filter(test).length * 2 > items.length;
}

export function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}
