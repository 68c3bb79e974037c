import { indexById } from "@/lib/collections";
import { counting, filterInTurns, unpaced } from "@/lib/pace";
import type { Payload } from "@/lib/records/payload";
import { recordCount } from "./counts";

export type Identified = { id: string };

export function unknownIn<T extends Identified>(known: T[], records: T[]): T[] {
  const knownIds = new Set(known.map(({ id }) => id));
  return records.filter(({ id }) => !knownIds.has(id));
}

/** Those that are new, or newer than the local one. A tie keeps the local. */
function winners<T extends Identified & { updatedAt: string }>(
  local: T[],
  incoming: T[],
) {
  const localById = indexById(local);
  return incoming.filter(({ id, updatedAt }) => {
    const here = localById.get(id);
    return !here || Date.parse(updatedAt) > Date.parse(here.updatedAt);
  });
}

/** The records that a merge writes. It never removes or rewrites history. */
export async function planMerge(
  local: Payload,
  incoming: Payload,
  pace = unpaced,
): Promise<Payload> {
  const { entries, perfEntries, events } = incoming;
  const tick = counting(
    pace,
    entries.length + perfEntries.length + events.length,
  );
  const setlists = winners(local.setlists, incoming.setlists);
  const setsById = indexById(setlists);
  const performances = unknownIn(local.performances, incoming.performances);
  const performancesById = indexById(performances);
  const isNew = (record: { performanceId: string }) =>
    performancesById.has(record.performanceId);

  return {
    songs: winners(local.songs, incoming.songs),
    setlists,
    entries: await filterInTurns(entries, tick, (entry) =>
      setsById.has(entry.setId),
    ),
    performances,
    perfEntries: await filterInTurns(perfEntries, tick, isNew),
    events: await filterInTurns(events, tick, isNew),
    corrections: unknownIn(local.corrections, incoming.corrections),
  };
}

export const isEmpty = (payload: Payload) => recordCount(payload) === 0;
