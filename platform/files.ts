import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import {
  isSpentShare,
  type IncomingFile,
  type OutgoingFile,
} from "@/lib/files";
import { readInPieces, writeInPieces } from "./filePieces";

/** Removes from the cache the files that were shared long ago. Never throws. */
export function clearSpentShares() {
  try {
    for (const item of Paths.cache.list()) {
      if (
        item instanceof File &&
        isSpentShare(item.name, item.lastModified ?? 0, Date.now())
      ) {
        item.delete();
      }
    }
  } catch {
    // The next call tries again.
  }
}

/** Resolves alike whether the share sheet was used or cancelled. */
export async function shareFile({ name, mimeType, pieces }: OutgoingFile) {
  clearSpentShares();
  const file = new File(Paths.cache, name);
  await writeInPieces(file, pieces);
  await shareAsync(file.uri, { mimeType });
}

/** The file lasts as long as `read` runs, which it does not if the user cancels. */
export async function pickFile(read: (file: IncomingFile) => Promise<void>) {
  // Any type: mail and chat apps often pass JSON on as something else.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return;
  const copyInCache = new File(asset.uri);
  try {
    await read(readInPieces(copyInCache));
  } finally {
    copyInCache.delete();
  }
}
