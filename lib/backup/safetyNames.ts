// Safety backups are numbered, not dated: the wall clock can go backwards.
const KEPT = 5;

const safetyName = (number: number) => `safety-backup-${number}.json`;

/** The safety backups among a folder's files, newest first. */
export function safetyBackupsIn<File extends { name: string }>(files: File[]) {
  return files
    .map((file) => ({
      ...file,
      number: Number(/^safety-backup-(\d+)\.json$/.exec(file.name)?.[1]),
    }))
    .filter(({ number }) => number > 0)
    .sort((a, b) => b.number - a.number);
}

export function nextSafetyName(files: { name: string }[]): string {
  return safetyName((safetyBackupsIn(files)[0]?.number ?? 0) + 1);
}

export function namesToPrune(files: { name: string }[], spared: string | null) {
  return safetyBackupsIn(files)
    .slice(KEPT)
    .map(({ name }) => name)
    .filter((name) => name !== spared);
}
