import { useState } from "react";

import type { ExportFormat, ExportKind } from "@/lib/export/kinds";
import { clock } from "@/platform/clock";
import { loadTextFiles } from "./loadTextFiles";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

export function useExport(kind: ExportKind, format: ExportFormat) {
  const { database } = useServices();
  const [step, setStep] = useState("");
  const share = useAction("The export could not be made.", async () => {
    setStep("Making the file…");
    const { shareExport } = await loadTextFiles();
    await shareExport(database, kind, format, clock.read().wallMs, setStep);
  });
  return { ...share, step };
}
