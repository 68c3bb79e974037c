import { LIMITS } from "@/constants/limits";
import { messageOf, Refusal } from "@/lib/errors";
import { encodeInPieces } from "@/lib/files";
import { between, unpaced } from "@/lib/pace";
import { RECORD_KINDS, type Payload } from "@/lib/records/payload";
import {
  checksumOf,
  FORMAT,
  payloadParts,
  sealOf,
  SIZE_LIMIT_WORDS,
  VERSION,
  type StartSha256,
} from "./format";
import { checkRecords } from "./records";

/** The JSON of an object, without its braces. */
const members = (fields: object) => JSON.stringify(fields).slice(1, -1);

/** A backup file's bytes. It throws rather than finish one that restore would refuse. */
export async function* backupPieces(
  payload: Payload,
  createdAt: string,
  startSha256: StartSha256,
  pace = unpaced,
) {
  await checkRecords(payload, between(0, 0.3, pace)).catch((error) => {
    throw new Refusal(
      "Your data failed the backup’s check.",
      `${messageOf(error)}.`,
    );
  });
  const checksum = await checksumOf(
    payload,
    startSha256,
    between(0.3, 0.8, pace),
  );
  const seal = sealOf(createdAt, checksum, startSha256);
  async function* parts() {
    yield `{${members({ format: FORMAT, version: VERSION, createdAt })},"payload":`;
    yield* payloadParts(
      payload,
      RECORD_KINDS,
      JSON.stringify,
      between(0.8, 1, pace),
    );
    yield `,${members({ sha256: checksum, seal })}}`;
  }

  let size = 0;
  for await (const piece of encodeInPieces(parts())) {
    size += piece.length;
    if (size > LIMITS.backupBytes) {
      throw new Refusal(
        `A backup of your data would be over the limit of ${SIZE_LIMIT_WORDS}.`,
        "Export your history, then delete some old performances.",
      );
    }
    yield piece;
  }
}
