import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { TextFile } from "@/lib/files";

/** Resolves alike whether the share sheet was used or cancelled. */
export async function shareFile({ name, mimeType, text }: TextFile) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** `onPicked` may throw, to refuse a file unread. Null if the user cancels. */
export async function pickTextFile(
  onPicked: (bytes: number) => Promise<void>,
): Promise<string | null> {
  // Any type: mail and chat apps often pass JSON on as something else.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const copyInCache = new File(asset.uri);
  try {
    await onPicked(copyInCache.size);
    return await copyInCache.text();
  } finally {
    copyInCache.delete();
  }
}
