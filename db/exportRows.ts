import { groupBy } from "@/lib/collections";
import type { ExportedPerformance } from "@/lib/export/kinds";
import { between, counting, groupInTurns, type Pace } from "@/lib/pace";
import { toPlannedEntry } from "@/lib/records/entry";
import { performanceIdOf, type EffectiveEntry } from "@/lib/records/history";
import type { PerfEvent } from "@/lib/records/performance";
import type { JoinedEntry } from "@/lib/records/setlist";
import { reviewEntries, stageTimesOf } from "@/lib/review";
import { replay } from "@/lib/timer/fold";
import type { Sql } from "./database";
import { getAllCorrections, listPerformances } from "./history";
import { countingRows, paged, readInPages } from "./pages";
import { getAllSetlists } from "./setlists";
import { getAllSongs } from "./songs";

const NO_LIMIT = -1;

export async function getSongsToExport(sql: Sql, pace: Pace) {
  return getAllSongs(paged(sql, await countingRows(sql, ["songs"], pace)));
}

export async function getSetsToExport(sql: Sql, pace: Pace) {
  const tables = ["setlists", "entries"];
  const tick = await countingRows(sql, tables, between(0, 0.95, pace));
  const sets = await getAllSetlists(paged(sql, tick));
  const entries = await readInPages<JoinedEntry>(
    sql,
    "joinedEntries",
    ["setId", "position"],
    tick,
  );
  const entriesOf = await groupInTurns(
    entries,
    counting(between(0.95, 1, pace), entries.length),
    (entry) => entry.setId,
  );
  return sets.map((set) => ({
    ...set,
    entries: entriesOf.get(set.id)?.map(toPlannedEntry) ?? [],
  }));
}

async function getHistoryRows(sql: Sql, pace: Pace) {
  const tables = ["performances", "perfEntries", "events", "corrections"];
  const tick = await countingRows(sql, tables, pace);
  return {
    summaries: await listPerformances(paged(sql, tick), NO_LIMIT),
    corrections: await getAllCorrections(paged(sql, tick)),
    entries: await readInPages<EffectiveEntry>(
      sql,
      "effectiveEntries",
      ["performanceId", "position"],
      tick,
    ),
    events: await readInPages<PerfEvent>(
      sql,
      "events",
      ["performanceId", "seq"],
      tick,
    ),
  };
}

/** Ended ones only, so the taps of a running one make no difference. */
export async function getPerformancesToExport(sql: Sql, pace: Pace) {
  const rows = await getHistoryRows(sql, between(0, 0.9, pace));
  // Each row counts once when it is grouped, and once when it is reviewed.
  const tick = counting(
    between(0.9, 1, pace),
    2 * (rows.entries.length + rows.events.length),
  );
  const entriesOf = await groupInTurns(rows.entries, tick, performanceIdOf);
  const eventsOf = await groupInTurns(rows.events, tick, performanceIdOf);
  const correctionsOf = groupBy(rows.corrections, performanceIdOf);
  const performances: ExportedPerformance[] = [];
  for (const summary of rows.summaries) {
    const entries = entriesOf.get(summary.id) ?? [];
    const events = eventsOf.get(summary.id) ?? [];
    const timer = replay(entries, events);
    performances.push({
      ...summary,
      entries: reviewEntries(entries, events, timer),
      corrections: correctionsOf.get(summary.id) ?? [],
      ...stageTimesOf(summary, entries, timer),
    });
    await tick(entries.length + events.length);
  }
  return performances;
}
