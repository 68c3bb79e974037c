import * as z from "zod";

import { formatMinutes } from "@/lib/format";
import { BPM_RULE } from "@/lib/records/fields";
import { songSchema, type Song } from "@/lib/records/song";
import { plain, type Parsed } from "./parsed";
import { joinTagField, parseTags } from "./tags";
import {
  blankOr,
  typedDuration,
  typedOptionalText,
  typedText,
  typedWith,
} from "./typed";

function parseBpm(typed: string): Parsed<number> {
  const digits = /^(\d+)(?:[.,]0{1,2})? ?(?:bpm)?$/.exec(plain(typed))?.[1];
  return digits ? { value: Number(digits) } : { error: BPM_RULE };
}

const song = songSchema.shape;

export const songForm = z.object({
  title: typedText.pipe(song.title),
  artist: typedOptionalText.pipe(song.artist.unwrap()),
  key: typedOptionalText.pipe(song.key.unwrap()),
  bpm: typedWith(blankOr(parseBpm)).pipe(song.bpm.unwrap()),
  targetSec: typedDuration.pipe(song.targetSec),
  tags: z.string().transform(parseTags).pipe(song.tags),
  cue: typedOptionalText.pipe(song.cue.unwrap()),
  notes: typedOptionalText.pipe(song.notes.unwrap()),
});

export function songFormValues(saved: Song | null): z.input<typeof songForm> {
  return {
    title: saved?.title ?? "",
    artist: saved?.artist ?? "",
    key: saved?.key ?? "",
    bpm: String(saved?.bpm ?? ""),
    targetSec: saved ? formatMinutes(saved.targetSec) : "",
    tags: joinTagField(saved?.tags ?? []),
    cue: saved?.cue ?? "",
    notes: saved?.notes ?? "",
  };
}
