// From a file to text, and the input that is refused whole.
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";

import { LIMITS } from "@/constants/limits";
import { Refusal } from "@/lib/errors";
import type { IncomingFile } from "@/lib/files";

const TOO_LARGE = `This is too large to import: the limit is ${LIMITS.importBytes / 2 ** 20} MB.`;
const TOO_MANY_LINES = `This is too long to import: the limit is ${LIMITS.importLines.toLocaleString("en")} lines.`;
const NOT_TEXT =
  "This is a workbook or another file that is not plain text. Save it as CSV, or copy its cells and paste them here.";

const DOCUMENT_START = /^(%PDF-|\{\\rtf|<\?xml|<!doctype|<html)/i;
const CONTROL_CODES = /[\0-\x08\x0e-\x19]/g;

export async function textOfFile(file: IncomingFile): Promise<string> {
  if (file.size > LIMITS.importBytes) throw new Refusal(TOO_LARGE);
  const bytes = new Uint8Array(file.size);
  let filled = 0;
  for await (const piece of file.pieces()) {
    bytes.set(piece, filled);
    filled += piece.length;
  }
  return legacyHookDecode(bytes, detect(bytes) ?? undefined);
}

/** Why none of the text can be imported, if that is so. */
export function refusalOf(text: string): string | undefined {
  // A stray control code does not make a file binary.
  const codes = text.slice(0, 2000).match(CONTROL_CODES) ?? [];
  if (codes.length > 4 || DOCUMENT_START.test(text)) return NOT_TEXT;
  if (text.length > LIMITS.importBytes) return TOO_LARGE;
  const lines = text.trimEnd().split(/\r\n?|\n/, LIMITS.importLines + 1);
  return lines.length > LIMITS.importLines ? TOO_MANY_LINES : undefined;
}
