// What no one record's schema can see. Each check throws a `Flaw`.
import { LIMITS } from "@/constants/limits";
import { indexById, sumBy } from "@/lib/collections";
import {
  between,
  counting,
  eachInTurns,
  groupInTurns,
  type Pace,
} from "@/lib/pace";
import { performanceIdOf } from "@/lib/records/history";
import { RECORD_KINDS, type Payload } from "@/lib/records/payload";
import type { Trail } from "@/lib/records/performance";
import { playedOrderOf } from "@/lib/review";
import { shorten } from "@/lib/text";
import { replay, startingCount } from "@/lib/timer/fold";
import { resultsOf } from "@/lib/timer/state";
import { recordCount } from "./counts";
import { Flaw } from "./flaw";

function quoted(name = "") {
  const short = shorten(name, 30);
  return `“${short}${short === name ? "" : "…"}”`;
}

async function checkIdsAreUnique(payload: Payload, pace: Pace) {
  const tick = counting(pace, recordCount(payload));
  for (const kind of RECORD_KINDS) {
    const records: { id: string }[] = payload[kind];
    const ids = new Set<string>();
    await eachInTurns(records, tick, ({ id }) => ids.add(id));
    if (ids.size < records.length) throw new Flaw("A record is listed twice");
  }
}

async function checkSets({ songs, setlists, entries }: Payload, pace: Pace) {
  const tick = counting(pace, 2 * entries.length);
  const [songsById, setsById] = [indexById(songs), indexById(setlists)];
  await eachInTurns(entries, tick, ({ setId, songId }) => {
    if (!setsById.has(setId) || (songId !== null && !songsById.has(songId))) {
      throw new Flaw("A set or one of its songs is missing");
    }
  });
  const entriesOf = await groupInTurns(entries, tick, (entry) => entry.setId);
  for (const [setId, list] of entriesOf) {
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

async function checkHistory(
  { performances, perfEntries, events, corrections }: Payload,
  pace: Pace,
) {
  // Each part counts once when it is grouped, and once when it is replayed.
  const tick = counting(
    pace,
    2 * (perfEntries.length + events.length) + corrections.length,
  );
  const entriesOf = await groupInTurns(perfEntries, tick, performanceIdOf);
  const eventsOf = await groupInTurns(events, tick, performanceIdOf);
  const performancesById = indexById(performances);
  const missing = () => new Flaw("Part of a performance is missing");
  for (const id of [...entriesOf.keys(), ...eventsOf.keys()]) {
    if (!performancesById.has(id)) throw missing();
  }
  await eachInTurns(corrections, tick, ({ perfEntryId, performanceId }) => {
    const entry = entriesOf
      .get(performanceId)
      ?.find(({ id }) => id === perfEntryId);
    if (!entry || entry.actualSec === null) throw missing();
  });

  for (const performance of performances) {
    const { id } = performance;
    const trail = {
      performance,
      entries: entriesOf.get(id)?.sort((a, b) => a.position - b.position) ?? [],
      events: eventsOf.get(id)?.sort((a, b) => a.seq - b.seq) ?? [],
    };
    checkTrail(trail);
    await tick(trail.entries.length + trail.events.length);
  }
}

export async function checkConsistency(payload: Payload, pace: Pace) {
  await checkIdsAreUnique(payload, between(0, 0.3, pace));
  await checkSets(payload, between(0.3, 0.35, pace));
  await checkHistory(payload, between(0.35, 1, pace));
}
