import type { Database, Sql } from "@/db/database";
import {
  getPerformancesToExport,
  getSetsToExport,
  getSongsToExport,
} from "@/db/exportRows";
import { readInTurns } from "@/db/pages";
import { csvWriter } from "@/lib/export/csv";
import type { ExportFormat, ExportKind, Write } from "@/lib/export/kinds";
import { textWriter } from "@/lib/export/text";
import { datedFile, encodeInPieces } from "@/lib/files";
import { between, counting, type Pace } from "@/lib/pace";
import { shareFile } from "@/platform/files";
import { beginStep, type OnProgress } from "./progress";

const READING_SHARE = 0.75;

/** The file's text, in parts. */
export function exportParts(
  database: Database,
  kind: ExportKind,
  format: ExportFormat,
  pace: Pace,
) {
  async function* partsOf<Item>(
    read: (sql: Sql, pace: Pace) => Promise<Item[]>,
    write: Write<Item>,
  ) {
    const items = await readInTurns(database, (sql) =>
      read(sql, between(0, READING_SHARE, pace)),
    );
    const tick = counting(between(READING_SHARE, 1, pace), items.length + 1);
    for (const part of write(items)) {
      yield part;
      await tick(1);
    }
  }

  const writer = format === "csv" ? csvWriter : textWriter;
  if (kind === "songs") return partsOf(getSongsToExport, writer.songs);
  if (kind === "sets") return partsOf(getSetsToExport, writer.sets);
  return partsOf(getPerformancesToExport, writer.history);
}

export async function shareExport(
  database: Database,
  kind: ExportKind,
  format: ExportFormat,
  nowMs: number,
  onProgress: OnProgress,
) {
  const pace = beginStep("Making the file", onProgress, database.whenFree);
  const pieces = encodeInPieces(exportParts(database, kind, format, pace));
  await shareFile(datedFile(kind, format, pieces, nowMs));
}
