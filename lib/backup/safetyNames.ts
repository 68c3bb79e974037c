// Safety backups are numbered, not dated: the wall clock can go backwards.
// Their names also hold their counts, so that listing them reads no file.
import type { RecordCounts } from "./counts";

export const SAFETY_BACKUPS_KEPT = 5;

/** Version 1.0.0 wrote no counts. */
const NAME =
  /^safety-backup-(\d+)(?:-(\d+)songs-(\d+)sets-(\d+)performances)?\.json$/;

function readName(name: string) {
  const [, number, songs, sets, performances] = NAME.exec(name) ?? [];
  const counts: RecordCounts | null = songs
    ? {
        songs: Number(songs),
        sets: Number(sets),
        performances: Number(performances),
      }
    : null;
  return { number: Number(number), counts };
}

/** The safety backups among a folder's files, newest first. */
export function safetyBackupsIn<File extends { name: string }>(files: File[]) {
  return files
    .map((file) => ({ ...file, ...readName(file.name) }))
    .filter(({ number }) => number > 0)
    .sort((a, b) => b.number - a.number);
}

export function nextSafetyName(
  files: { name: string }[],
  { songs, sets, performances }: RecordCounts,
): string {
  const number = (safetyBackupsIn(files)[0]?.number ?? 0) + 1;
  return `safety-backup-${number}-${songs}songs-${sets}sets-${performances}performances.json`;
}

export function namesToPrune(files: { name: string }[], spared: string | null) {
  return safetyBackupsIn(files)
    .slice(SAFETY_BACKUPS_KEPT)
    .map(({ name }) => name)
    .filter((name) => name !== spared);
}
