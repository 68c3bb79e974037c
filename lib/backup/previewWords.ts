import { countOf } from "@/lib/text";
import type { Conflict, RestorePreview } from "./preview";

const NAMED_SONGS = 3;

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function listed(parts: string[]) {
  return [parts.slice(0, -1).join(", "), ...parts.slice(-1)]
    .filter(Boolean)
    .join(" and ");
}

/** "2 songs and 1 set", with no mention of what there is none of. */
function tally(countsByNoun: Record<string, number>) {
  return listed(
    Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => countOf(count, noun)),
  );
}

export function lossesOfReplace(preview: RestorePreview) {
  const removed = tally({
    song: preview.songs.localOnly,
    set: preview.sets.localOnly,
    performance: preview.performances.localOnly,
    correction: preview.localOnlyCorrections,
  });
  const { songs, sets } = preview.newerHere;
  const edited = tally({ song: songs, set: sets });
  const losses = [
    removed && `removes ${removed}`,
    edited && `discards your newer edits to ${edited}`,
  ].filter(Boolean);
  return losses.length > 0
    ? `This ${losses.join(", and ")}.`
    : "Nothing here is newer than the backup, or missing from it.";
}

export function unplacedSongsInWords({ unplacedSongs }: RestorePreview) {
  if (unplacedSongs.length === 0) return null;
  const named = unplacedSongs
    .slice(0, NAMED_SONGS)
    .map(({ title, setName }) => `“${title}” in “${setName}”`);
  const more = unplacedSongs.length - named.length;
  if (more > 0) named.push(`${more} more`);
  return `A song comes back to your library, but not to its place in a set that you have changed since: ${listed(named)}.`;
}

export function conflictInWords({ kind, mergeKeeps }: Conflict) {
  if (kind === "performance") {
    return "Performance · Merge keeps yours, and adds the backup’s corrections";
  }
  const verdict =
    mergeKeeps === "device"
      ? "newer here, so Merge keeps yours"
      : "newer in the backup, so Merge takes that";
  return `${kind === "song" ? "Song" : "Set"} · ${verdict}`;
}
