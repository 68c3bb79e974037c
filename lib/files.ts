import dayjs from "dayjs";

const MIME_TYPES = {
  csv: "text/csv",
  txt: "text/plain",
  json: "application/json",
  db: "application/octet-stream",
};

type Extension = keyof typeof MIME_TYPES;

/** Files move in pieces: on Android each passes through the small Java heap. */
export const PIECE_BYTES = 256 * 1024;

export type Pieces<Piece = Uint8Array> = Iterable<Piece> | AsyncIterable<Piece>;

export type IncomingFile = { size: number; pieces(): Pieces };

export type OutgoingFile = { name: string; mimeType: string; pieces: Pieces };

export function* piecesOf(bytes: Uint8Array, size = PIECE_BYTES) {
  for (let from = 0; from < bytes.length; from += size) {
    yield bytes.slice(from, from + size);
  }
}

/** Text as UTF-8. Short parts are gathered, since each piece costs a write. */
export async function* encodeInPieces(parts: Pieces<string>) {
  const encoder = new TextEncoder();
  let text = "";
  for await (const part of parts) {
    text += part;
    if (text.length < PIECE_BYTES / 4) continue;
    yield* piecesOf(encoder.encode(text));
    text = "";
  }
  yield* piecesOf(encoder.encode(text));
}

export async function* withoutFirstBytes(pieces: Pieces, count: number) {
  for await (const piece of pieces) {
    yield piece.subarray(count);
    count = Math.max(0, count - piece.length);
  }
}

const PREFIX = "setlist-";

export function datedFile(
  subject: string,
  extension: Extension,
  pieces: Pieces,
  nowMs: number,
): OutgoingFile {
  return {
    name: `${PREFIX}${subject}-${dayjs(nowMs).format("YYYY-MM-DD-HHmm")}.${extension}`,
    mimeType: MIME_TYPES[extension],
    pieces,
  };
}

const SHARE_GRACE_MS = 24 * 3_600_000;

/**
 * Whether a file was shared so long ago that nothing still reads it. Android's
 * share sheet closes first, and a mail or upload may take the file much later.
 */
export function isSpentShare(name: string, savedAtMs: number, nowMs: number) {
  return (
    name.startsWith(PREFIX) && Math.abs(nowMs - savedAtMs) > SHARE_GRACE_MS
  );
}
