import { groupBy } from "@/lib/collections";
import { csvWriter } from "@/lib/export/csv";
import type { ExportFormat, ExportKind } from "@/lib/export/kinds";
import { textWriter } from "@/lib/export/text";
import type { EffectiveEntry } from "@/lib/records/history";
import type { PlannedEntry } from "@/lib/records/setlist";
import type { Sql } from "./database";
import { listPerformances } from "./history";
import { getAllSetlists } from "./setlists";
import { getAllSongs } from "./songs";

const NO_LIMIT = -1;

function withEntries<Parent extends { id: string }, Entry>(
  parents: Parent[],
  entries: Entry[],
  parentOf: (entry: Entry) => string,
) {
  const entriesOf = groupBy(entries, parentOf);
  return parents.map((parent) => ({
    ...parent,
    entries: entriesOf.get(parent.id) ?? [],
  }));
}

async function getAllSets(sql: Sql) {
  return withEntries(
    await getAllSetlists(sql),
    await sql.getAllAsync<PlannedEntry>(
      "SELECT * FROM plannedEntries ORDER BY setId, position",
      [],
    ),
    (entry) => entry.setId,
  );
}

async function getAllPerformances(sql: Sql) {
  return withEntries(
    await listPerformances(sql, NO_LIMIT),
    await sql.getAllAsync<EffectiveEntry>(
      "SELECT * FROM effectiveEntries ORDER BY performanceId, position",
      [],
    ),
    (entry) => entry.performanceId,
  );
}

export async function exportText(
  sql: Sql,
  kind: ExportKind,
  format: ExportFormat,
) {
  const writer = format === "csv" ? csvWriter : textWriter;
  if (kind === "songs") return writer.songs(await getAllSongs(sql));
  if (kind === "sets") return writer.sets(await getAllSets(sql));
  return writer.history(await getAllPerformances(sql));
}
