import { groupBy } from "@/lib/collections";
import type { Pace } from "@/lib/pace";
import type { EffectiveEntry } from "@/lib/records/history";
import type { PerfEvent } from "@/lib/records/performance";
import type { PlannedEntry } from "@/lib/records/setlist";
import { reviewEntries } from "@/lib/review";
import { replay } from "@/lib/timer/fold";
import type { Sql } from "./database";
import { listPerformances } from "./history";
import { countingRows, readInPages } from "./pages";
import { getAllSetlists } from "./setlists";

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

export async function getAllSets(sql: Sql, pace: Pace) {
  const tick = await countingRows(sql, ["entries"], pace);
  return withEntries(
    await getAllSetlists(sql),
    await readInPages<PlannedEntry>(
      sql,
      "plannedEntries",
      ["setId", "position"],
      tick,
    ),
    (entry) => entry.setId,
  );
}

export async function getAllPerformances(sql: Sql, pace: Pace) {
  const tick = await countingRows(sql, ["perfEntries", "events"], pace);
  const performances = withEntries(
    await listPerformances(sql, NO_LIMIT),
    await readInPages<EffectiveEntry>(
      sql,
      "effectiveEntries",
      ["performanceId", "position"],
      tick,
    ),
    (entry) => entry.performanceId,
  );
  const eventsOf = groupBy(
    await readInPages<PerfEvent>(sql, "events", ["performanceId", "seq"], tick),
    (event) => event.performanceId,
  );
  return performances.map(({ entries, ...performance }) => {
    const events = eventsOf.get(performance.id) ?? [];
    return {
      ...performance,
      entries: reviewEntries(entries, events, replay(entries, events)),
    };
  });
}
