// The app's own export of songs, whose cells mean exactly what they say.
import { FIELDS } from "./lines";

export const OWN_LENGTH_COLUMN = "target_sec";

const OWN_COLUMNS = FIELDS.map((field) =>
  field === "length" ? OWN_LENGTH_COLUMN : field,
);

export function isOwnHeader(text: string, separator: string): boolean {
  const heads = /^.*/.exec(text)?.[0].replaceAll('"', "").split(separator);
  return OWN_COLUMNS.every((name) => heads?.includes(name));
}

/** Without the apostrophe that keeps a spreadsheet from running it. */
export const unguarded = (cell: string) =>
  cell.replace(/^'(?=[=+\-@\t\r])/, "");
