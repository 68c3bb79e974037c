import type { Database, Sql } from "@/db/database";
import { readInTurns } from "@/db/pages";
import {
  deletePayload,
  getPayload,
  getSettledPayload,
  putPayload,
  refuseIfPerforming,
} from "@/db/payload";
import { isEmpty, planMerge } from "@/lib/backup/merge";
import { previewRestore } from "@/lib/backup/preview";
import { verifyBackup, type Backup } from "@/lib/backup/verify";
import { backupPieces } from "@/lib/backup/write";
import { UnknownOutcome } from "@/lib/errors";
import { datedFile, type IncomingFile } from "@/lib/files";
import { toIso } from "@/lib/format";
import { between } from "@/lib/pace";
import { shareFile } from "@/platform/files";
import { safetyFolder } from "@/platform/safetyFolder";
import { startSha256 } from "@/platform/sha256";
import { beginStep, type OnProgress } from "./progress";
import { pruneSafetyBackups, writeSafetyBackup } from "./safetyBackups";

export type RestoreMode = "merge" | "replace";

/** `safetyName` is set when the backup is one of the safety backups. */
export type RestoreSource = Backup & { safetyName: string | null };

export async function shareBackup(
  database: Database,
  nowMs: number,
  onProgress: OnProgress,
) {
  const pace = beginStep("Making the backup", onProgress, database.whenFree);
  await database.read(refuseIfPerforming);
  // A performance that starts from here on is left out until it has ended.
  const payload = await readInTurns(database, (sql) =>
    getSettledPayload(sql, between(0, 0.5, pace)),
  );
  const pieces = backupPieces(
    payload,
    toIso(nowMs),
    startSha256,
    between(0.5, 1, pace),
  );
  await shareFile(datedFile("backup", "json", pieces, nowMs));
}

export async function inspectBackup(
  database: Database,
  file: IncomingFile,
  safetyName: string | null,
  onProgress: OnProgress,
) {
  const backup = await verifyBackup(
    file,
    startSha256,
    beginStep("Checking the backup", onProgress, database.whenFree),
  );
  const pace = beginStep(
    "Comparing it with your data",
    onProgress,
    database.whenFree,
  );
  const local = await readInTurns(database, (sql) =>
    getPayload(sql, between(0, 0.85, pace)),
  );
  const source: RestoreSource = { ...backup, safetyName };
  const preview = await previewRestore(
    local,
    source.payload,
    between(0.85, 1, pace),
  );
  return { source, preview };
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
  onProgress: OnProgress,
) {
  let written: string | undefined;

  async function restore(sql: Sql) {
    const reading = beginStep("Reading your data", onProgress);
    const local = await getPayload(sql, between(0, 0.95, reading));
    const changes =
      mode === "merge"
        ? await planMerge(local, payload, between(0.95, 1, reading))
        : payload;
    if (mode === "merge" && isEmpty(changes)) return false;
    // A copy of nothing must not push out a safety backup that holds something.
    if (mode === "merge" || !isEmpty(local)) {
      const pace = beginStep("Writing a safety backup", onProgress);
      written = await writeSafetyBackup(local, nowMs, pace);
    }
    const pace = beginStep("Restoring", onProgress);
    const deleting = mode === "replace" && !isEmpty(local) ? 0.35 : 0;
    if (deleting) await deletePayload(sql, local, between(0, deleting, pace));
    await putPayload(sql, changes, between(deleting, 1, pace));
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
