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
} as const;
