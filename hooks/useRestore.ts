import { useState } from "react";

import type { RestoreMode, RestoreSource } from "@/db/backups";
import type { RestorePreview } from "@/lib/backup/merge";
import { clock } from "@/platform/clock";
import { pickTextFile } from "@/platform/files";
import { safetyFolder } from "@/platform/safetyFolder";
import { useAction } from "./useAction";
import { loadBackups } from "./useBackup";
import { useServices } from "./useServices";

export type Inspection = { source: RestoreSource; preview: RestorePreview };

/** Opens and checks a backup, which changes nothing. */
export function useInspection() {
  const { database } = useServices();
  const [inspection, setInspection] = useState<Inspection | null>(null);
  const [isChecking, setIsChecking] = useState(false);

  async function onPicked(bytes: number) {
    setIsChecking(true);
    (await loadBackups()).checkBackupSize(bytes);
  }

  async function inspect(safetyName: string | null) {
    setIsChecking(safetyName !== null);
    const text = await (safetyName === null
      ? pickTextFile(onPicked)
      : safetyFolder.read(safetyName));
    if (text === null) return;
    const { inspectBackup } = await loadBackups();
    setInspection(await inspectBackup(database, text, safetyName));
  }

  const open = useAction(
    "The backup could not be read.",
    (safetyName: string | null) =>
      inspect(safetyName).finally(() => setIsChecking(false)),
  );

  return {
    inspection,
    isChecking,
    failure: open.failure,
    openFile: () => open.run(null),
    openSafetyBackup: open.run,
    close: () => setInspection(null),
  };
}

export function useRestore(source: RestoreSource) {
  const { database } = useServices();
  const [step, setStep] = useState("Starting…");
  const [isComplete, setIsComplete] = useState(false);
  const restore = useAction(
    "The restore failed, and nothing was changed.",
    async (mode: RestoreMode) => {
      const { restoreBackup } = await loadBackups();
      await restoreBackup(database, source, mode, clock.read().wallMs, setStep);
      setIsComplete(true);
    },
  );
  return { ...restore, step, isComplete };
}
