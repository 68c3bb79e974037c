import { useState } from "react";

import { getSettings, saveSetting } from "@/db/settings";
import { safetyBackupsIn } from "@/lib/backup/safetyNames";
import { messageOf, Refusal } from "@/lib/errors";
import { datedFile } from "@/lib/files";
import { toIso } from "@/lib/format";
import { clock } from "@/platform/clock";
import { shareFile } from "@/platform/files";
import { safetyFolder } from "@/platform/safetyFolder";
import { useAction } from "./useAction";
import { useQuery } from "./useQuery";
import { useServices } from "./useServices";

// Loaded on first use, to keep it off the launch path.
export const loadBackups = () => import("@/jobs/backups");

export function useCreateBackup() {
  const { database } = useServices();
  const lastBackupAt = useQuery(getSettings).data?.lastBackupAt;
  const [step, setStep] = useState("");
  const create = useAction("The backup could not be made.", async () => {
    setStep("Making the backup…");
    const { shareBackup } = await loadBackups();
    const nowMs = clock.read().wallMs;
    await shareBackup(database, nowMs, setStep);
    await database
      .write((sql) => saveSetting(sql, "lastBackupAt", toIso(nowMs)))
      .catch((error) => {
        throw new Refusal(
          "The backup was made, but its date could not be saved.",
          messageOf(error),
        );
      });
  });
  return { ...create, step, lastBackupAt };
}

const listSafetyBackups = async () =>
  safetyBackupsIn(await safetyFolder.list());

export type SafetyBackup = Awaited<
  ReturnType<typeof listSafetyBackups>
>[number];

export const useSafetyBackups = () => useQuery(listSafetyBackups);

export function useShareSafetyBackup({ name, savedAtMs }: SafetyBackup) {
  return useAction("The safety backup could not be shared.", async () => {
    const file = await safetyFolder.read(name);
    await shareFile(
      datedFile("safety-backup", "json", file.pieces(), savedAtMs),
    );
  });
}
