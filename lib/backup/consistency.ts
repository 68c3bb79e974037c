// What no one record's schema can see. Each check throws, naming the cause.
import { LIMITS } from "@/constants/limits";
import { groupBy, indexById, sumBy } from "@/lib/collections";
import { messageOf } from "@/lib/errors";
import { RECORD_KINDS, type Payload } from "@/lib/records/payload";
import type { Trail } from "@/lib/records/performance";
import { replay } from "@/lib/timer/fold";

function checkIdsAreUnique(payload: Payload) {
  for (const kind of RECORD_KINDS) {
    const seen = new Set<string>();
    for (const { id } of payload[kind]) {
      if (seen.has(id))
        throw new Error(`In ${kind}: the id ${id} is repeated.`);
      seen.add(id);
    }
  }
}

function checkReferences<T extends { id: string }>(
  name: string,
  records: T[],
  isResolved: (record: T) => boolean,
) {
  const dangling = records.find((record) => !isResolved(record));
  if (dangling) {
    throw new Error(`The ${name} ${dangling.id} refers to a missing record.`);
  }
}

function checkSets({ songs, setlists, entries }: Payload) {
  const [songsById, setsById] = [indexById(songs), indexById(setlists)];
  checkReferences(
    "set entry",
    entries,
    ({ setId, songId }) =>
      setsById.has(setId) && (songId === null || songsById.has(songId)),
  );
  for (const [setId, list] of groupBy(entries, (entry) => entry.setId)) {
    const name = `The set “${setsById.get(setId)?.name}”`;
    if (list.length > LIMITS.entriesPerSet) {
      throw new Error(`${name} has over ${LIMITS.entriesPerSet} entries.`);
    }
    if (new Set(list.map((entry) => entry.position)).size < list.length) {
      throw new Error(`${name} has two entries in one position.`);
    }
  }
}

function checkTrail({ performance, entries, events }: Trail) {
  if (performance.status === "running" || performance.endedAt === null) {
    throw new Error("It has not ended.");
  }
  const { state, results } = replay(entries, events);
  const plannedSec = sumBy(entries, (entry) => entry.plannedSec);
  const replaysToItsRows =
    state.phase === performance.status &&
    plannedSec === performance.plannedTotalSec &&
    entries.every(
      (entry, position) =>
        entry.position === position &&
        entry.outcome === (results[position]?.outcome ?? "not_reached") &&
        entry.actualSec === (results[position]?.actualSec ?? null),
    );
  if (!replaysToItsRows) {
    throw new Error("Its event trail does not replay to its entries.");
  }
}

function checkHistory({
  performances,
  perfEntries,
  events,
  corrections,
}: Payload) {
  const performancesById = indexById(performances);
  const entriesById = indexById(perfEntries);
  const hasParent = (record: { performanceId: string }) =>
    performancesById.has(record.performanceId);
  checkReferences("performance entry", perfEntries, hasParent);
  checkReferences("event", events, hasParent);
  checkReferences(
    "correction",
    corrections,
    ({ perfEntryId, performanceId }) => {
      const entry = entriesById.get(perfEntryId);
      return entry?.performanceId === performanceId && entry.actualSec !== null;
    },
  );

  const entriesOf = groupBy(perfEntries, (entry) => entry.performanceId);
  const eventsOf = groupBy(events, (event) => event.performanceId);
  for (const performance of performances) {
    const { id, setName } = performance;
    try {
      checkTrail({
        performance,
        entries:
          entriesOf.get(id)?.sort((a, b) => a.position - b.position) ?? [],
        events: eventsOf.get(id)?.sort((a, b) => a.seq - b.seq) ?? [],
      });
    } catch (error) {
      throw new Error(
        `The performance “${setName}” (${id}): ${messageOf(error)}`,
      );
    }
  }
}

export function checkConsistency(payload: Payload) {
  checkIdsAreUnique(payload);
  checkSets(payload);
  checkHistory(payload);
}
