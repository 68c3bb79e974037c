import type { Database, Sql } from "@/db/database";
import { getAllPerformances, getAllSets } from "@/db/exportRows";
import { getAllSongs } from "@/db/songs";
import { csvWriter } from "@/lib/export/csv";
import type { ExportFormat, ExportKind } from "@/lib/export/kinds";
import { textWriter } from "@/lib/export/text";
import { datedFile, piecesOf } from "@/lib/files";
import { unpaced } from "@/lib/pace";
import { shareFile } from "@/platform/files";
import { beginStep, type OnProgress } from "./progress";

export async function exportText(
  sql: Sql,
  kind: ExportKind,
  format: ExportFormat,
  pace = unpaced,
) {
  const writer = format === "csv" ? csvWriter : textWriter;
  if (kind === "songs") return writer.songs(await getAllSongs(sql));
  if (kind === "sets") return writer.sets(await getAllSets(sql, pace));
  return writer.history(await getAllPerformances(sql, pace));
}

export async function shareExport(
  database: Database,
  kind: ExportKind,
  format: ExportFormat,
  nowMs: number,
  onProgress: OnProgress,
) {
  const pace = beginStep("Making the file", onProgress);
  const text = await database.read((sql) =>
    exportText(sql, kind, format, pace),
  );
  const pieces = piecesOf(new TextEncoder().encode(text));
  await shareFile(datedFile(kind, format, pieces, nowMs));
}
