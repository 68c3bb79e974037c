// Importing, exporting and sharing a set, in one module that loads on first use.
import type { Database } from "@/db/database";
import { getSongSummaries } from "@/db/songs";
import { indexById } from "@/lib/collections";
import { Refusal } from "@/lib/errors";
import { datedFile, piecesOf } from "@/lib/files";
import { sharedSetText } from "@/lib/import/sharedSet";
import { entryProblem } from "@/lib/input/entryRows";
import type { SetEdits } from "@/lib/input/setEdits";
import { dateEcho, timeEcho } from "@/lib/input/setForm";
import { durationSecOf } from "@/lib/records/entry";
import { shareFile } from "@/platform/files";

export { additionsOf } from "@/lib/import/additions";
export { UNIT_LABELS } from "@/lib/import/lengths";
export { FIELD_LABELS, FIELDS } from "@/lib/import/lines";
export { indexSongs, previewRows } from "@/lib/import/preview";
export * as words from "@/lib/import/previewWords";
export { readText } from "@/lib/import/read";
export { textOfFile } from "@/lib/import/source";
// Metro loads at launch whatever two lazy modules share, as these do papaparse.
export { shareExport } from "./exports";

/** Shares the set as the editor shows it, saved or not. */
export async function shareSet(
  database: Database,
  { values, rows }: SetEdits,
  nowMs: number,
) {
  const problem = entryProblem(rows);
  if (problem) throw new Refusal(problem.message, problem.detail);
  const ids = rows.flatMap(({ songId }) => songId ?? []);
  const songs = indexById(
    await database.read((sql) => getSongSummaries(sql, ids)),
  );
  const { name, eventName, eventDate, eventTime, venueName } = values;
  const text = sharedSetText(
    [
      name.trim() || "Unnamed set",
      eventName.trim(),
      dateEcho(eventDate),
      timeEcho(eventTime),
      venueName.trim(),
    ],
    rows.map((row) => {
      const [song, sec] = [songs.get(row.songId ?? ""), durationSecOf(row)];
      return song ? { song, sec } : { breakLabel: row.breakLabel, sec };
    }),
  );
  const pieces = piecesOf(new TextEncoder().encode(text));
  await shareFile(datedFile("set", "txt", pieces, nowMs));
}
