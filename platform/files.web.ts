import { getDocumentAsync } from "expo-document-picker";

import type * as Phone from "./files";

const DOWNLOAD_GRACE_MS = 60_000;

export const shareFile: typeof Phone.shareFile = async ({
  name,
  mimeType,
  text,
}) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
};

export const pickTextFile: typeof Phone.pickTextFile = async (onPicked) => {
  // By default the picker reads the whole file, before its size can be checked.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  await onPicked(asset.file.size);
  return asset.file.text();
};
