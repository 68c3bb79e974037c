import { canonicalize } from "json-canonicalize";
import * as z from "zod";

import { LIMITS } from "@/constants/limits";
import { batches } from "@/lib/collections";
import { counting, type Pace } from "@/lib/pace";
import { instant } from "@/lib/records/fields";
import { RECORD_KINDS, type RecordKind } from "@/lib/records/payload";
import { recordCount } from "./counts";

export const FORMAT = "setlist-backup";
export const VERSION = 1;

/** Starts a SHA-256, which takes text as UTF-8. */
export type StartSha256 = () => {
  update(part: string | Uint8Array): unknown;
  hex(): string;
};

const digest = z.string().regex(/^[0-9a-f]{64}$/);

/** Records are checked later, once the checksum has vouched for them. */
export const envelopeSchema = z.strictObject({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  createdAt: instant,
  payload: z.record(z.enum(RECORD_KINDS), z.custom<unknown[]>(Array.isArray)),
  sha256: digest,
  seal: digest.optional(),
});

/** The payload's JSON in pieces, so that it is never all in memory. */
export async function* payloadParts(
  payload: Record<RecordKind, unknown[]>,
  kinds: RecordKind[],
  toJson: (records: unknown[]) => string,
  pace: Pace,
) {
  const tick = counting(pace, recordCount(payload));
  for (const [index, kind] of kinds.entries()) {
    yield `${index === 0 ? "{" : ","}"${kind}":[`;
    let separator = "";
    for (const batch of batches(payload[kind], 200)) {
      yield separator + toJson(batch).slice(1, -1);
      separator = ",";
      await tick(batch.length);
    }
    yield "]";
  }
  yield "}";
}

/** The SHA-256 of the payload's RFC 8785 form. */
export async function checksumOf(
  payload: Record<RecordKind, unknown[]>,
  startSha256: StartSha256,
  pace: Pace,
) {
  const hash = startSha256();
  const kinds = [...RECORD_KINDS].sort();
  for await (const part of payloadParts(payload, kinds, canonicalize, pace)) {
    hash.update(part);
  }
  return hash.hex();
}

/** Guards `createdAt`, which lies outside the payload's checksum. */
export function sealOf(
  createdAt: string,
  checksum: string,
  startSha256: StartSha256,
) {
  const hash = startSha256();
  hash.update(createdAt + checksum);
  return hash.hex();
}

export const SIZE_LIMIT_WORDS = `${LIMITS.backupBytes / 2 ** 20} MB`;
