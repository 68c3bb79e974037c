import * as z from "zod";

import { messageOf } from "@/lib/errors";
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type Payload,
} from "@/lib/records/payload";
import { checkConsistency } from "./consistency";
import {
  canonicalParts,
  damaged,
  envelopeSchema,
  FORMAT,
  sealOf,
  VERSION,
  type Sha256,
} from "./format";

export type Backup = { createdAt: string; payload: Payload };

const identitySchema = z.object({
  format: z.literal(FORMAT),
  version: z.unknown(),
});

function parse<T>(
  schema: z.ZodType<T>,
  value: unknown,
  ...path: PropertyKey[]
) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const place = [...path, ...(issue?.path ?? [])].join(".") || "the file";
  throw new Error(`In ${place}: ${issue?.message}.`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ""));
  } catch {
    throw new Error("The file is cut off, or is not UTF-8 JSON.");
  }
}

async function verify(text: string, sha256: Sha256): Promise<Backup> {
  const json = parseJson(text);
  const identity = identitySchema.safeParse(json).data;
  if (!identity) throw new Error("The file is not a backup from this app.");
  if (identity.version !== VERSION) {
    throw new Error(
      `The file's version is ${JSON.stringify(identity.version)}, and this app reads version ${VERSION}. A newer app may read it.`,
    );
  }

  const file = parse(envelopeSchema, json);
  if ((await sha256(canonicalParts(file.payload))) !== file.sha256) {
    throw new Error("The checksum does not match: the data has been changed.");
  }
  const seal = await sealOf(file.createdAt, file.sha256, sha256);
  if ((file.seal ?? seal) !== seal) {
    throw new Error("The seal does not match: the file has been changed.");
  }

  // In place, so that a large file's records are held once.
  for (const kind of RECORD_KINDS) {
    const records = file.payload[kind];
    records.forEach((record, index) => {
      records[index] = parse<unknown>(
        RECORD_SCHEMAS[kind],
        record,
        kind,
        index,
      );
    });
  }
  const payload = file.payload as Payload;
  checkConsistency(payload);
  return { createdAt: file.createdAt, payload };
}

/** Reads a backup file's text, or refuses it and names the cause. */
export function verifyBackup(text: string, sha256: Sha256): Promise<Backup> {
  return verify(text, sha256).catch((error) => {
    throw damaged(messageOf(error));
  });
}
