import { indexById } from "@/lib/collections";
import { RECORD_KINDS, type Payload } from "@/lib/records/payload";

type Identified = { id: string };

export type Counts = {
  new: number;
  matching: number;
  conflicting: number;
  /** Here but not in the backup: Replace would remove them. */
  localOnly: number;
};

export type RestorePreview = Record<
  "songs" | "sets" | "performances",
  Counts
> & {
  localOnlyCorrections: number;
};

/** Records of one kind share their keys, and hold only plain values and tags. */
function isSame<T extends object>(a: T, b: T): boolean {
  return (Object.keys(a) as (keyof T)[]).every(
    (key) =>
      a[key] === b[key] || JSON.stringify(a[key]) === JSON.stringify(b[key]),
  );
}

function unknownIn<T extends Identified>(known: T[], records: T[]): T[] {
  const knownIds = new Set(known.map(({ id }) => id));
  return records.filter(({ id }) => !knownIds.has(id));
}

/** The parents of records that one side lacks, or has in another form. */
function parentsOfChanged<T extends Identified>(
  local: T[],
  incoming: T[],
  parentOf: (record: T) => string,
): string[] {
  const localById = indexById(local);
  const changed = incoming.filter((record) => {
    const here = localById.get(record.id);
    localById.delete(record.id);
    return !here || !isSame(here, record);
  });
  return [...changed, ...localById.values()].map(parentOf);
}

function count<T extends Identified>(
  local: T[],
  incoming: T[],
  idsWithChangedParts: string[] = [],
): Counts {
  const localById = indexById(local);
  const changedIds = new Set(idsWithChangedParts);
  const counts = { new: 0, matching: 0, conflicting: 0 };
  for (const record of incoming) {
    const here = localById.get(record.id);
    if (!here) counts.new += 1;
    else if (isSame(here, record) && !changedIds.has(record.id))
      counts.matching += 1;
    else counts.conflicting += 1;
  }
  return {
    ...counts,
    localOnly: local.length - counts.matching - counts.conflicting,
  };
}

export function previewRestore(
  local: Payload,
  incoming: Payload,
): RestorePreview {
  const parent = (record: { performanceId: string }) => record.performanceId;
  return {
    songs: count(local.songs, incoming.songs),
    sets: count(
      local.setlists,
      incoming.setlists,
      parentsOfChanged(local.entries, incoming.entries, (entry) => entry.setId),
    ),
    performances: count(local.performances, incoming.performances, [
      ...parentsOfChanged(local.perfEntries, incoming.perfEntries, parent),
      ...parentsOfChanged(local.events, incoming.events, parent),
      ...unknownIn(local.corrections, incoming.corrections).map(parent),
    ]),
    localOnlyCorrections: unknownIn(incoming.corrections, local.corrections)
      .length,
  };
}

/** Those that are new, or newer than the local one. A tie keeps the local. */
function winners<T extends Identified & { updatedAt: string }>(
  local: T[],
  incoming: T[],
) {
  const localById = indexById(local);
  const records = incoming.filter(({ id, updatedAt }) => {
    const here = localById.get(id);
    return !here || Date.parse(updatedAt) > Date.parse(here.updatedAt);
  });
  return { records, overwrites: records.some(({ id }) => localById.has(id)) };
}

/** The records that a merge writes. It never removes or rewrites history. */
export function planMerge(local: Payload, incoming: Payload) {
  const songs = winners(local.songs, incoming.songs);
  const sets = winners(local.setlists, incoming.setlists);
  const setsById = indexById(sets.records);
  const performances = unknownIn(local.performances, incoming.performances);
  const performancesById = indexById(performances);
  const isNew = (record: { performanceId: string }) =>
    performancesById.has(record.performanceId);

  const changes: Payload = {
    songs: songs.records,
    setlists: sets.records,
    entries: incoming.entries.filter((entry) => setsById.has(entry.setId)),
    performances,
    perfEntries: incoming.perfEntries.filter(isNew),
    events: incoming.events.filter(isNew),
    corrections: unknownIn(local.corrections, incoming.corrections),
  };
  return { changes, overwrites: songs.overwrites || sets.overwrites };
}

export function isEmpty(payload: Payload): boolean {
  return RECORD_KINDS.every((kind) => payload[kind].length === 0);
}
