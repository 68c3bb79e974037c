import { LIMITS } from "@/constants/limits";
import {
  checkBackupSize,
  serializeBackup,
  SIZE_LIMIT_WORDS,
} from "@/lib/backup/format";
import { isEmpty, planMerge, previewRestore } from "@/lib/backup/merge";
import { namesToPrune, nextSafetyName } from "@/lib/backup/safetyNames";
import { verifyBackup, type Backup } from "@/lib/backup/verify";
import { messageOf, Refusal } from "@/lib/errors";
import { toIso } from "@/lib/format";
import type { Payload } from "@/lib/records/payload";
import { safetyFolder } from "@/platform/safetyFolder";
import { sha256 } from "@/platform/sha256";
import type { Database } from "./database";
import { deleteAllRecords, getPayload, putPayload } from "./payload";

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
  const name = nextSafetyName(await safetyFolder.list());
  try {
    await safetyFolder.write(
      name,
      await serializeBackup(payload, toIso(nowMs), sha256),
    );
    await checkOwnFile(await safetyFolder.read(name));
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

/** One transaction, so the safety backup holds exactly what is overwritten. */
export async function restoreBackup(
  database: Database,
  { payload, safetyName }: RestoreSource,
  mode: RestoreMode,
  nowMs: number,
  onProgress: (step: string) => void,
) {
  await database.write(async (sql) => {
    onProgress("Reading your data…");
    const local = await getPayload(sql);
    const { changes, overwrites } =
      mode === "merge"
        ? planMerge(local, payload)
        : { changes: payload, overwrites: !isEmpty(local) };
    if (overwrites) {
      onProgress("Writing a safety backup…");
      await writeSafetyBackup(local, nowMs);
    }
    onProgress("Restoring…");
    if (mode === "replace") await deleteAllRecords(sql);
    await putPayload(sql, changes);
  });
  // The restore has committed. A spare file is pruned by the next one.
  await pruneSafetyBackups(safetyName).catch(() => {});
}
