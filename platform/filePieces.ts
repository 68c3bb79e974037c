// File.text() and File.write() copy the whole file through the Java heap.
import { FileMode, type File } from "expo-file-system";

import { PIECE_BYTES, type IncomingFile, type Pieces } from "@/lib/files";

export function readInPieces(file: File): IncomingFile {
  return {
    size: file.size,
    *pieces() {
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (;;) {
          const piece = handle.readBytes(PIECE_BYTES);
          if (piece.length === 0) return;
          yield piece;
        }
      } finally {
        handle.close();
      }
    },
  };
}

/** Leaves the whole file, or none. */
export async function writeInPieces(file: File, pieces: Pieces) {
  file.create({ overwrite: true });
  try {
    const handle = file.open(FileMode.WriteOnly);
    try {
      for await (const piece of pieces) handle.writeBytes(piece);
    } finally {
      handle.close();
    }
  } catch (error) {
    file.delete();
    throw error;
  }
}
