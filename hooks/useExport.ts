import type { ExportFormat, ExportKind } from "@/lib/export/kinds";
import { datedFile } from "@/lib/files";
import { clock } from "@/platform/clock";
import { shareFile } from "@/platform/files";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

// Loaded on first use, to keep it off the launch path.
const loadExports = () => import("@/db/exports");

export function useExport(kind: ExportKind, format: ExportFormat) {
  const { database } = useServices();
  return useAction("The export could not be made.", async () => {
    const { exportText } = await loadExports();
    const text = await database.read((sql) => exportText(sql, kind, format));
    await shareFile(datedFile(kind, format, text, clock.read().wallMs));
  });
}
