// What no one record's schema can see. Each check throws a `Flaw`.
import { LIMITS } from "@/constants/limits";
import { groupBy, indexById, sumBy } from "@/lib/collections";
import { RECORD_KINDS, type Payload } from "@/lib/records/payload";
import type { Trail } from "@/lib/records/performance";
import { playedOrderOf } from "@/lib/review";
import { shorten } from "@/lib/text";
import { replay, startingCount } from "@/lib/timer/fold";
import { resultsOf } from "@/lib/timer/state";
import { Flaw } from "./flaw";

function quoted(name = "") {
  const short = shorten(name, 30);
  return `“${short}${short === name ? "" : "…"}”`;
}

function checkIdsAreUnique(payload: Payload) {
  for (const kind of RECORD_KINDS) {
    const ids = payload[kind].map(({ id }) => id);
    if (new Set(ids).size < ids.length)
      throw new Flaw("A record is listed twice");
  }
}

function checkSets({ songs, setlists, entries }: Payload) {
  const [songsById, setsById] = [indexById(songs), indexById(setlists)];
  const isWhole = entries.every(
    ({ setId, songId }) =>
      setsById.has(setId) && (songId === null || songsById.has(songId)),
  );
  if (!isWhole) throw new Flaw("A set or one of its songs is missing");
  for (const [setId, list] of groupBy(entries, (entry) => entry.setId)) {
    const name = `The set ${quoted(setsById.get(setId)?.name)}`;
    if (list.length > LIMITS.entriesPerSet) {
      throw new Flaw(`${name} has over ${LIMITS.entriesPerSet} entries`);
    }
    if (new Set(list.map((entry) => entry.position)).size < list.length) {
      throw new Flaw(`${name} has two entries in one position`);
    }
  }
}

function replaysToItsRows({ performance, entries, events }: Trail) {
  try {
    const state = replay(entries, events);
    const results = new Map(
      resultsOf(state).map((result) => [result.position, result]),
    );
    const planned = entries.slice(0, startingCount(entries, events));
    return (
      state.phase === performance.status &&
      sumBy(planned, (entry) => entry.plannedSec) ===
        performance.plannedTotalSec &&
      entries.every((entry, position) => {
        const result = results.get(position);
        return (
          entry.position === position &&
          (position < planned.length || entry.kind === "song") &&
          entry.outcome === (result?.outcome ?? "not_reached") &&
          entry.actualSec === (result?.actualSec ?? null) &&
          (result ? playedOrderOf(entry) : entry.playedOrder) ===
            (result?.playedOrder ?? null)
        );
      })
    );
  } catch {
    return false;
  }
}

function checkTrail(trail: Trail) {
  const { setName, status, endedAt } = trail.performance;
  const name = `A performance of ${quoted(setName)}`;
  if (status === "running" || endedAt === null)
    throw new Flaw(`${name} has not ended`);
  if (!replaysToItsRows(trail))
    throw new Flaw(`${name} does not match its event trail`);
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
  const isWhole =
    perfEntries.every(hasParent) &&
    events.every(hasParent) &&
    corrections.every(({ perfEntryId, performanceId }) => {
      const entry = entriesById.get(perfEntryId);
      return entry?.performanceId === performanceId && entry.actualSec !== null;
    });
  if (!isWhole) throw new Flaw("Part of a performance is missing");

  const entriesOf = groupBy(perfEntries, (entry) => entry.performanceId);
  const eventsOf = groupBy(events, (event) => event.performanceId);
  for (const performance of performances) {
    const { id } = performance;
    checkTrail({
      performance,
      entries: entriesOf.get(id)?.sort((a, b) => a.position - b.position) ?? [],
      events: eventsOf.get(id)?.sort((a, b) => a.seq - b.seq) ?? [],
    });
  }
}

export function checkConsistency(payload: Payload) {
  checkIdsAreUnique(payload);
  checkSets(payload);
  checkHistory(payload);
}
