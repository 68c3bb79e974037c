// WebCrypto cannot hash in pieces.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

import type { StartSha256 } from "@/lib/backup/format";

const encoder = new TextEncoder();

export const startSha256: StartSha256 = () => {
  const hash = sha256.create();
  return {
    update: (part) =>
      hash.update(typeof part === "string" ? encoder.encode(part) : part),
    hex: () => bytesToHex(hash.digest()),
  };
};
