/** Lengths count characters; the other limits name their unit. */
export const LIMITS = {
  title: 120,
  cue: 80,
  name: 200,
  reason: 200,
  notes: 10_000,
  minBpm: 20,
  maxBpm: 400,
  tagsPerSong: 50,
  entriesPerSet: 500,
  songSec: 3600,
  longestSec: 24 * 3600,
  backupBytes: 128 * 1024 * 1024,
  importBytes: 10 * 1024 * 1024,
  importLines: 20_000,
} as const;

/** What a song gets when it arrives without a length. */
export const UNTIMED_SONG = { length: "4:00", tag: "check length" } as const;
