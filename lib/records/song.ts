import * as z from "zod";

import { LIMITS } from "@/constants/limits";
import * as field from "./fields";

export const songSchema = z.strictObject({
  id: field.id,
  title: field.requiredText(LIMITS.title, "Enter a title"),
  artist: field.optional(field.text(LIMITS.name)),
  key: field.optional(field.text(LIMITS.name)),
  bpm: field.optional(field.bpm),
  targetSec: field.songSeconds,
  tags: z
    .array(field.requiredText(LIMITS.name, "A tag cannot be empty"))
    .max(LIMITS.tagsPerSong, `Use at most ${LIMITS.tagsPerSong} tags`),
  notes: field.optional(field.text(LIMITS.notes)),
  cue: field.optional(field.text(LIMITS.cue)),
  createdAt: field.instant,
  updatedAt: field.instant,
});

export type Song = z.output<typeof songSchema>;
export type SongDraft = Omit<Song, "createdAt" | "updatedAt">;
export type SongSummary = Pick<
  Song,
  "id" | "title" | "artist" | "key" | "bpm" | "cue" | "targetSec"
>;
