// Writes backup files from the format's description, with none of the app's code.
import { createHash } from "node:crypto";

const sha256 = (text) => createHash("sha256").update(text).digest("hex");

const withSortedKeys = (_, value) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

export const checksumOf = (payload) =>
  sha256(JSON.stringify(payload, withSortedKeys));

export function backupText(payload, fields = {}) {
  return JSON.stringify({
    format: "setlist-backup",
    version: 1,
    createdAt: "2027-01-09T21:00:00.000Z",
    payload,
    sha256: checksumOf(payload),
    ...fields,
  });
}
