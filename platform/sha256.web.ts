import type { Sha256 } from "@/lib/backup/format";

export const sha256: Sha256 = async (parts) => {
  // WebCrypto cannot hash in pieces.
  const bytes = new TextEncoder().encode([...parts].join(""));
  const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join(
    "",
  );
};
