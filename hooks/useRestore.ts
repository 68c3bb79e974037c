import { useEffect, useEffectEvent, useState } from "react";

import type { RestoreMode, RestoreSource } from "@/jobs/backups";
import type { RestorePreview } from "@/lib/backup/preview";
import { UnknownOutcome } from "@/lib/errors";
import type { IncomingFile } from "@/lib/files";
import { clock } from "@/platform/clock";
import { pickFile } from "@/platform/files";
import { safetyFolder } from "@/platform/safetyFolder";
import { useAction } from "./useAction";
import { loadBackups } from "./useBackup";
import { useServices } from "./useServices";

export type Inspection = { source: RestoreSource; preview: RestorePreview };

/** Opens and checks a backup, which changes nothing. */
export function useInspection() {
  const { database } = useServices();
  const [inspection, setInspection] = useState<Inspection | null>(null);
  const [step, setStep] = useState<string | null>(null);

  async function inspect(file: IncomingFile, safetyName: string | null) {
    setStep("Checking the backup…");
    const { inspectBackup } = await loadBackups();
    setInspection(await inspectBackup(database, file, safetyName, setStep));
  }

  const open = useAction(
    "The backup could not be read.",
    (safetyName: string | null) =>
      (safetyName === null
        ? pickFile((file) => inspect(file, null))
        : safetyFolder
            .read(safetyName)
            .then((file) => inspect(file, safetyName))
      ).finally(() => setStep(null)),
  );

  return {
    inspection,
    isChecking: step !== null,
    step: step ?? "",
    failure: open.failure,
    dismiss: open.dismiss,
    openFile: () => open.run(null),
    openSafetyBackup: open.run,
    close: () => setInspection(null),
  };
}

export function useRestore(source: RestoreSource, onRestored?: () => void) {
  const { database } = useServices();
  const [step, setStep] = useState("Starting…");
  const [outcome, setOutcome] = useState<
    "restored" | "unchanged" | "unknown"
  >();
  const restore = useAction(
    "The restore failed, and nothing was changed.",
    async (mode: RestoreMode) => {
      const { restoreBackup } = await loadBackups();
      const nowMs = clock.read().wallMs;
      const hasChanged = await restoreBackup(
        database,
        source,
        mode,
        nowMs,
        setStep,
      ).catch((error) => {
        if (error instanceof UnknownOutcome) setOutcome("unknown");
        throw error;
      });
      setOutcome(hasChanged ? "restored" : "unchanged");
    },
  );
  const report = useEffectEvent(() => onRestored?.());
  useEffect(() => {
    if (outcome === "restored") report();
  }, [outcome]);
  return { ...restore, step, outcome };
}
