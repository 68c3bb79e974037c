import { getDocumentAsync } from "expo-document-picker";

import { readInPieces } from "./blobPieces";
import type * as Phone from "./files";

const DOWNLOAD_GRACE_MS = 60_000;

/** A download leaves no copy behind. */
export const clearSpentShares: typeof Phone.clearSpentShares = () => {};

export const shareFile: typeof Phone.shareFile = async ({
  name,
  mimeType,
  pieces,
}) => {
  const parts: BlobPart[] = [];
  for await (const piece of pieces) parts.push(piece as BlobPart);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
};

export const pickFile: typeof Phone.pickFile = async (read) => {
  // By default the picker reads the whole file, before its size can be checked.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return;
  URL.revokeObjectURL(asset.uri);
  await read(readInPieces(asset.file));
};
