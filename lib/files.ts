import dayjs from "dayjs";

const MIME_TYPES = {
  csv: "text/csv",
  txt: "text/plain",
  json: "application/json",
};

type Extension = keyof typeof MIME_TYPES;

export type TextFile = { name: string; mimeType: string; text: string };

export function datedFile(
  subject: string,
  extension: Extension,
  text: string,
  nowMs: number,
): TextFile {
  return {
    name: `setlist-${subject}-${dayjs(nowMs).format("YYYY-MM-DD-HHmm")}.${extension}`,
    mimeType: MIME_TYPES[extension],
    text,
  };
}
