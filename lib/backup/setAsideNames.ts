// A damaged database is kept for good, in case its owner can have it repaired.
const NAME = /^damaged-(\d+)\.db/;

/** Those among a folder's files, with their journals, newest first. */
export function setAsideFilesIn<File extends { name: string }>(files: File[]) {
  return files
    .map((file) => ({ ...file, number: Number(NAME.exec(file.name)?.[1]) }))
    .filter(({ number }) => number > 0)
    .sort((a, b) => b.number - a.number || a.name.length - b.name.length);
}

export function nextSetAsideName(files: { name: string }[]): string {
  return `damaged-${(setAsideFilesIn(files)[0]?.number ?? 0) + 1}.db`;
}
