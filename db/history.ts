import type {
  EffectiveEntry,
  PerformanceDetail,
  PerformanceSummary,
} from "@/lib/records/history";
import type { Correction } from "@/lib/records/performance";
import { replay } from "@/lib/timer/fold";
import type { Sql } from "./database";
import { getEvents } from "./trail";

/** Ended performances, newest first, from `since` on if it is given. */
export function listPerformances(
  sql: Sql,
  limit: number,
  since: string | null,
) {
  return sql.getAllAsync<PerformanceSummary>(
    `SELECT * FROM performanceSummaries
     WHERE julianday(startedAt) >= coalesce(julianday(?), 0)
     ORDER BY julianday(startedAt) DESC LIMIT ?`,
    [since, limit],
  );
}

export async function getPerformanceDetail(
  sql: Sql,
  id: string,
): Promise<PerformanceDetail | null> {
  const summary = await sql.getFirstAsync<PerformanceSummary>(
    "SELECT * FROM performanceSummaries WHERE id = ?",
    [id],
  );
  if (!summary) return null;
  const entries = await sql.getAllAsync<EffectiveEntry>(
    "SELECT * FROM effectiveEntries WHERE performanceId = ? ORDER BY position",
    [id],
  );
  const events = await getEvents(sql, id);
  const corrections = await sql.getAllAsync<Correction>(
    "SELECT * FROM corrections WHERE performanceId = ? ORDER BY julianday(at), id",
    [id],
  );
  const pausedSec = Math.round(replay(entries, events).state.pausedMs / 1000);
  return { ...summary, entries, events, corrections, pausedSec };
}
