import { LIMITS } from "@/constants/limits";
import type { Database, Sql } from "@/db/database";
import { deleteAllRecords, getPayload, putPayload } from "@/db/payload";
import { countsOf } from "@/lib/backup/counts";
import {
  checkBackupSize,
  serializeBackup,
  SIZE_LIMIT_WORDS,
} from "@/lib/backup/format";
import { isEmpty, planMerge } from "@/lib/backup/merge";
import { previewRestore } from "@/lib/backup/preview";
import { namesToPrune, nextSafetyName } from "@/lib/backup/safetyNames";
import { verifyBackup, type Backup } from "@/lib/backup/verify";
import { messageOf, Refusal, UnknownOutcome } from "@/lib/errors";
import { toIso } from "@/lib/format";
import type { Payload } from "@/lib/records/payload";
import { safetyFolder } from "@/platform/safetyFolder";
import { sha256 } from "@/platform/sha256";

export { checkBackupSize };

export type RestoreMode = "merge" | "replace";

/** `safetyName` is set when the backup is one of the safety backups. */
export type RestoreSource = Backup & { safetyName: string | null };

/** Runs restore's checks on a file that this app has just made. */
async function checkOwnFile(text: string) {
  if (new TextEncoder().encode(text).length > LIMITS.backupBytes) {
    throw new Refusal(
      `A backup of your data would be over the limit of ${SIZE_LIMIT_WORDS}.`,
      "Export your history, then delete some old performances.",
    );
  }
  await verifyBackup(text, sha256).catch((error: Refusal) => {
    throw new Error(`The backup failed its own check. ${error.detail}`);
  });
}

export async function createBackup(database: Database, nowMs: number) {
  const payload = await database.read(getPayload);
  const text = await serializeBackup(payload, toIso(nowMs), sha256);
  await checkOwnFile(text);
  return text;
}

export async function inspectBackup(
  database: Database,
  text: string,
  safetyName: string | null,
) {
  const source: RestoreSource = {
    ...(await verifyBackup(text, sha256)),
    safetyName,
  };
  const preview = previewRestore(
    await database.read(getPayload),
    source.payload,
  );
  return { source, preview };
}

async function writeSafetyBackup(payload: Payload, nowMs: number) {
  const name = nextSafetyName(await safetyFolder.list(), countsOf(payload));
  try {
    await safetyFolder.write(
      name,
      await serializeBackup(payload, toIso(nowMs), sha256),
    );
    await checkOwnFile(await safetyFolder.read(name));
    return name;
  } catch (error) {
    await safetyFolder.remove(name).catch(() => {});
    throw new Error(
      `The safety backup could not be written. ${messageOf(error)}`,
    );
  }
}

async function pruneSafetyBackups(spared: string | null) {
  for (const name of namesToPrune(await safetyFolder.list(), spared)) {
    await safetyFolder.remove(name);
  }
}

/**
 * One transaction, so the safety backup holds exactly what is overwritten.
 * Resolves to false after a Merge that had nothing to write.
 */
export async function restoreBackup(
  database: Database,
  { payload, safetyName }: RestoreSource,
  mode: RestoreMode,
  nowMs: number,
  onProgress: (step: string) => void,
) {
  let written: string | undefined;

  async function restore(sql: Sql) {
    onProgress("Reading your data…");
    const local = await getPayload(sql);
    const changes = mode === "merge" ? planMerge(local, payload) : payload;
    if (mode === "merge" && isEmpty(changes)) return false;
    // A copy of nothing must not push out a safety backup that holds something.
    if (mode === "merge" || !isEmpty(local)) {
      onProgress("Writing a safety backup…");
      written = await writeSafetyBackup(local, nowMs);
    }
    onProgress("Restoring…");
    if (mode === "replace") await deleteAllRecords(sql);
    await putPayload(sql, changes);
    return true;
  }

  const hasChanged = await database.write(restore).catch(async (error) => {
    // If the restore may have happened, this is the only copy of the old data.
    if (written && !(error instanceof UnknownOutcome)) {
      await safetyFolder.remove(written).catch(() => {});
    }
    throw error;
  });
  // The restore has committed. A spare file is pruned by the next one.
  if (written) await pruneSafetyBackups(safetyName).catch(() => {});
  return hasChanged;
}
