import { canonicalize } from "json-canonicalize";
import * as z from "zod";

import { LIMITS } from "@/constants/limits";
import { batches } from "@/lib/collections";
import { Refusal } from "@/lib/errors";
import { instant } from "@/lib/records/fields";
import {
  RECORD_KINDS,
  type Payload,
  type RecordKind,
} from "@/lib/records/payload";

export const FORMAT = "setlist-backup";
export const VERSION = 1;

/** The hex SHA-256 of the parts, joined and in UTF-8. */
export type Sha256 = (parts: Iterable<string>) => Promise<string>;

export const damaged = (cause: string) =>
  new Refusal("Backup is damaged or not recognized", cause);

const digest = z.string().regex(/^[0-9a-f]{64}$/, "Not a SHA-256 checksum");

/** Records are checked later, once the checksum has vouched for them. */
export const envelopeSchema = z.strictObject({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  createdAt: instant,
  payload: z.record(
    z.enum(RECORD_KINDS),
    z.custom<unknown[]>(Array.isArray, "Expected a list"),
  ),
  sha256: digest,
  seal: digest.optional(),
});

/** The payload's RFC 8785 form in pieces, so that it is never all in memory. */
export function* canonicalParts(payload: Record<RecordKind, unknown[]>) {
  for (const [index, kind] of [...RECORD_KINDS].sort().entries()) {
    yield `${index === 0 ? "{" : ","}"${kind}":[`;
    let separator = "";
    for (const batch of batches(payload[kind], 200)) {
      yield separator + canonicalize(batch).slice(1, -1);
      separator = ",";
    }
    yield "]";
  }
  yield "}";
}

/** Guards `createdAt`, which lies outside the payload's checksum. */
export const sealOf = (createdAt: string, checksum: string, sha256: Sha256) =>
  sha256([createdAt, checksum]);

export async function serializeBackup(
  payload: Payload,
  createdAt: string,
  sha256: Sha256,
): Promise<string> {
  const checksum = await sha256(canonicalParts(payload));
  const file: z.input<typeof envelopeSchema> = {
    format: FORMAT,
    version: VERSION,
    createdAt,
    payload,
    sha256: checksum,
    seal: await sealOf(createdAt, checksum, sha256),
  };
  return JSON.stringify(file);
}

export const SIZE_LIMIT_WORDS = `${LIMITS.backupBytes / 2 ** 20} MB`;

export function checkBackupSize(bytes: number) {
  if (bytes > LIMITS.backupBytes) {
    throw damaged(`The file is over the limit of ${SIZE_LIMIT_WORDS}.`);
  }
}
