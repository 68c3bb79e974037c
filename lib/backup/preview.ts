import { indexById } from "@/lib/collections";
import { between, counting, eachInTurns, unpaced, type Tick } from "@/lib/pace";
import { performanceIdOf } from "@/lib/records/history";
import type { Payload } from "@/lib/records/payload";
import { recordCount } from "./counts";
import { isEmpty, planMerge, unknownIn, type Identified } from "./merge";

/** A record that both sides hold, in different forms. Replace takes the backup's. */
export type Conflict = {
  kind: "song" | "set" | "performance";
  id: string;
  /** As it is called on this device. */
  name: string;
  mergeKeeps: "device" | "backup";
};

export type RestorePreview = Awaited<ReturnType<typeof previewRestore>>;

/** Records of one kind share their keys, and hold only plain values and tags. */
function isSame<T extends object>(a: T, b: T): boolean {
  return (Object.keys(a) as (keyof T)[]).every(
    (key) =>
      a[key] === b[key] || JSON.stringify(a[key]) === JSON.stringify(b[key]),
  );
}

/** The parents of records that one side lacks, or has in another form. */
async function parentsOfChanged<T extends Identified>(
  local: T[],
  incoming: T[],
  parentOf: (record: T) => string,
  tick: Tick,
) {
  const unmatched = new Map<string, T>();
  const parents = new Set<string>();
  await eachInTurns(local, tick, (here) => unmatched.set(here.id, here));
  await eachInTurns(incoming, tick, (record) => {
    const here = unmatched.get(record.id);
    unmatched.delete(record.id);
    if (!here || !isSame(here, record)) parents.add(parentOf(record));
  });
  for (const here of unmatched.values()) parents.add(parentOf(here));
  return [...parents];
}

function compare<T extends Identified>(
  local: T[],
  incoming: T[],
  idsWithChangedParts: string[] = [],
) {
  const incomingById = indexById(incoming);
  const changedIds = new Set(idsWithChangedParts);
  const shared = local.filter(({ id }) => incomingById.has(id));
  const conflicting = shared.filter(
    (here) =>
      changedIds.has(here.id) || !isSame(here, incomingById.get(here.id) ?? {}),
  );
  const counts = {
    new: incoming.length - shared.length,
    matching: shared.length - conflicting.length,
    conflicting: conflicting.length,
    /** Here but not in the backup: Replace would remove them. */
    localOnly: local.length - shared.length,
  };
  return { counts, conflicting };
}

function toConflicts<T extends Identified>(
  kind: Conflict["kind"],
  records: T[],
  merged: T[],
  nameOf: (record: T) => string,
) {
  const mergedById = indexById(merged);
  return records.map((record): Conflict => ({
    kind,
    id: record.id,
    name: nameOf(record),
    mergeKeeps: mergedById.has(record.id) ? "backup" : "device",
  }));
}

/** Songs that Merge brings back, while it keeps a set here that has lost them. */
function findUnplacedSongs(local: Payload, incoming: Payload, merged: Payload) {
  const returning = indexById(unknownIn(local.songs, merged.songs));
  const keptSets = indexById(unknownIn(merged.setlists, local.setlists));
  const places = new Map<string, { title: string; setName: string }>();
  for (const { songId, setId } of incoming.entries) {
    const [song, set] = [returning.get(songId ?? ""), keptSets.get(setId)];
    if (song && set) {
      places.set(`${songId} ${setId}`, {
        title: song.title,
        setName: set.name,
      });
    }
  }
  return [...places.values()];
}

export async function previewRestore(
  local: Payload,
  incoming: Payload,
  pace = unpaced,
) {
  const merged = await planMerge(local, incoming, between(0, 0.1, pace));
  const tick = counting(
    between(0.1, 1, pace),
    recordCount(local) + recordCount(incoming),
  );
  const songs = compare(local.songs, incoming.songs);
  const sets = compare(
    local.setlists,
    incoming.setlists,
    await parentsOfChanged(
      local.entries,
      incoming.entries,
      (entry) => entry.setId,
      tick,
    ),
  );
  const performances = compare(local.performances, incoming.performances, [
    ...(await parentsOfChanged(
      local.perfEntries,
      incoming.perfEntries,
      performanceIdOf,
      tick,
    )),
    ...(await parentsOfChanged(
      local.events,
      incoming.events,
      performanceIdOf,
      tick,
    )),
    ...merged.corrections.map(performanceIdOf),
  ]);
  const edits = [
    ...toConflicts("song", songs.conflicting, merged.songs, (s) => s.title),
    ...toConflicts("set", sets.conflicting, merged.setlists, (s) => s.name),
  ];
  const newerHere = edits.filter(({ mergeKeeps }) => mergeKeeps === "device");
  const newerSongs = newerHere.filter(({ kind }) => kind === "song").length;
  return {
    songs: songs.counts,
    sets: sets.counts,
    performances: performances.counts,
    localOnlyCorrections: unknownIn(incoming.corrections, local.corrections)
      .length,
    /** Edits that Replace would discard. */
    newerHere: { songs: newerSongs, sets: newerHere.length - newerSongs },
    /** Those where the choice matters come first. */
    conflicts: [
      ...newerHere,
      ...edits.filter(({ mergeKeeps }) => mergeKeeps === "backup"),
      ...toConflicts(
        "performance",
        performances.conflicting,
        [],
        (p) => p.setName,
      ),
    ],
    unplacedSongs: findUnplacedSongs(local, incoming, merged),
    mergeChangesNothing: isEmpty(merged),
  };
}
