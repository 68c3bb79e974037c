import { PIECE_BYTES, type IncomingFile } from "@/lib/files";

/** For the browser's files. Safari cannot iterate over `blob.stream()`. */
export function readInPieces(blob: Blob): IncomingFile {
  return {
    size: blob.size,
    async *pieces() {
      for (let from = 0; from < blob.size; from += PIECE_BYTES) {
        yield new Uint8Array(
          await blob.slice(from, from + PIECE_BYTES).arrayBuffer(),
        );
      }
    },
  };
}
