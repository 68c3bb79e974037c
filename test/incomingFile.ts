import { piecesOf, type IncomingFile } from "@/lib/files";

export function incoming(
  content: string | Uint8Array,
  pieceBytes?: number,
): IncomingFile {
  const bytes = Buffer.from(content);
  return { size: bytes.length, pieces: () => piecesOf(bytes, pieceBytes) };
}
