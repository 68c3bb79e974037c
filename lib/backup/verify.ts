import { parseChunked } from "@discoveryjs/json-ext";
import * as z from "zod";

import { LIMITS } from "@/constants/limits";
import type { IncomingFile } from "@/lib/files";
import { between, counting, unpaced, type Pace } from "@/lib/pace";
import type { Payload } from "@/lib/records/payload";
import { changed, damaged, Flaw, fromNewerApp } from "./flaw";
import {
  checksumOf,
  envelopeSchema,
  FORMAT,
  sealOf,
  SIZE_LIMIT_WORDS,
  VERSION,
  type StartSha256,
} from "./format";
import { checkRecords } from "./records";

export type Backup = { createdAt: string; payload: Payload };

const identitySchema = z.object({
  format: z.literal(FORMAT),
  version: z.unknown().optional(),
});

/** Never holds the file's text, which takes up to twice the room of its records. */
async function readJson(file: IncomingFile, pace: Pace) {
  const tick = counting(pace, file.size);
  let readFailure: unknown;
  async function* texts() {
    // The parser's own decoder drops a U+FEFF at the start of any piece.
    const decoder = new TextDecoder();
    try {
      for await (const piece of file.pieces()) {
        yield decoder.decode(piece, { stream: true });
        await tick(piece.length);
      }
    } catch (error) {
      readFailure = error;
    }
    yield decoder.decode();
  }

  // Only a finished value comes this way: the result may be a cut-off one.
  let json: unknown;
  await parseChunked(texts(), { onRootValue: (value) => (json = value) }).catch(
    () => (json = undefined),
  );
  // A failing disk is not the file's fault.
  if (readFailure) throw readFailure;
  if (json === undefined) {
    throw damaged(
      "The file is cut off or is not a backup, so try another copy.",
    );
  }
  return json;
}

function openEnvelope(json: unknown) {
  const identity = identitySchema.safeParse(json).data;
  if (!identity) {
    throw damaged("The file is not a backup from this app, so pick another.");
  }
  if (typeof identity.version === "number" && identity.version > VERSION)
    throw fromNewerApp();
  const { data, error } = envelopeSchema.safeParse(json);
  if (data) return data;
  throw error.issues.every(({ code }) => code === "unrecognized_keys")
    ? fromNewerApp()
    : changed();
}

/** Reads a backup file, or refuses it and says in one sentence what to do. */
export async function verifyBackup(
  file: IncomingFile,
  startSha256: StartSha256,
  pace = unpaced,
): Promise<Backup> {
  if (file.size > LIMITS.backupBytes) {
    throw damaged(
      `The file is over the limit of ${SIZE_LIMIT_WORDS}, so pick another.`,
    );
  }
  const { createdAt, payload, ...stated } = openEnvelope(
    await readJson(file, between(0, 0.3, pace)),
  );
  // Hashing fails on what no backup holds, such as lists nested without end.
  const checksum = await checksumOf(
    payload,
    startSha256,
    between(0.3, 0.75, pace),
  ).catch(() => null);
  const seal = sealOf(createdAt, stated.sha256, startSha256);
  if (checksum !== stated.sha256 || (stated.seal ?? seal) !== seal)
    throw changed();

  const checked = await checkRecords(payload, between(0.75, 1, pace)).catch(
    (error) => {
      throw error instanceof Flaw
        ? damaged(`${error.message}, so try another backup.`)
        : error;
    },
  );
  return { createdAt, payload: checked };
}
