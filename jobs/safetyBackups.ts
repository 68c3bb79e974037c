import { countsOf } from "@/lib/backup/counts";
import { namesToPrune, nextSafetyName } from "@/lib/backup/safetyNames";
import { backupPieces } from "@/lib/backup/write";
import { messageOf } from "@/lib/errors";
import { toIso } from "@/lib/format";
import { between, counting, type Pace } from "@/lib/pace";
import type { Payload } from "@/lib/records/payload";
import { safetyFolder } from "@/platform/safetyFolder";
import { startSha256 } from "@/platform/sha256";

/** Resolves to the file's name, once the file has read back byte for byte. */
export async function writeSafetyBackup(
  payload: Payload,
  nowMs: number,
  pace: Pace,
) {
  const name = nextSafetyName(await safetyFolder.list(), countsOf(payload));
  const [written, readBack] = [startSha256(), startSha256()];
  async function* pieces() {
    for await (const piece of backupPieces(
      payload,
      toIso(nowMs),
      startSha256,
      between(0, 0.85, pace),
    )) {
      written.update(piece);
      yield piece;
    }
  }
  try {
    await safetyFolder.write(name, pieces());
    const file = await safetyFolder.read(name);
    const tick = counting(between(0.85, 1, pace), file.size);
    for await (const piece of file.pieces()) {
      readBack.update(piece);
      await tick(piece.length);
    }
    if (readBack.hex() !== written.hex()) {
      throw new Error("It did not read back as it was written.");
    }
    return name;
  } catch (error) {
    await safetyFolder.remove(name).catch(() => {});
    throw new Error(
      `The safety backup could not be written. ${messageOf(error)}`,
    );
  }
}

export async function pruneSafetyBackups(spared: string | null) {
  for (const name of namesToPrune(await safetyFolder.list(), spared)) {
    await safetyFolder.remove(name);
  }
}
