// What the readers make of a line, checked by the editors' own schemas.
import type { ZodType } from "zod";

import { LIMITS } from "@/constants/limits";
import type { Parsed } from "@/lib/input/parsed";
import { breakForm } from "@/lib/input/setForm";
import { songForm } from "@/lib/input/songForm";
import { parseTags } from "@/lib/input/tags";
import { slotSeconds, songSeconds } from "@/lib/records/fields";
import type { SongDraft } from "@/lib/records/song";
import { bpmIn } from "./cells";

export const FIELD_LABELS = {
  title: "Title",
  artist: "Artist",
  length: "Length",
  key: "Key",
  bpm: "BPM",
  tags: "Tags",
  cue: "Cue",
  notes: "Notes",
};

export type Field = keyof typeof FIELD_LABELS;
export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

export type TypedSong = Partial<Record<Exclude<Field, "length">, string>>;
export type SongFields = Omit<SongDraft, "id" | "targetSec">;

export type Reading =
  /** `sec` is null if the line gives no length. */
  | { kind: "song"; song: SongFields; sec: number | null; leftOut: string[] }
  | { kind: "break"; label: string | null; sec: number }
  | { kind: "problem"; cause: string }
  /** A title, a header, a total: something that is no entry. */
  | { kind: "heading" };

export type Line = Reading & { number: number; source: string };

export const HEADING: Reading = { kind: "heading" };
export const problem = (cause: string): Reading => ({ kind: "problem", cause });

function check<T>(field: Field, schema: ZodType<T>, input: unknown): Parsed<T> {
  const result = schema.safeParse(input);
  return result.success
    ? { value: result.data }
    : { error: `${FIELD_LABELS[field]}: ${result.error.issues[0]?.message}` };
}

const checkLength = (schema: ZodType<number>, length: Parsed<number>) =>
  length.error === undefined
    ? check("length", schema, length.value)
    : { error: `${FIELD_LABELS.length}: ${length.error}` };

function roundedBpm(typed = "") {
  const bpm = bpmIn(typed);
  return bpm === null ? typed : String(Math.round(bpm));
}

/** A bad title or length is a problem. Any other bad field is left out. */
export function songReading(
  typed: TypedSong,
  length: Parsed<number> | null,
): Reading {
  const form = songForm.shape;
  const title = check("title", form.title, typed.title ?? "");
  if (title.error !== undefined) return problem(title.error);
  const sec = length && checkLength(songSeconds, length);
  if (sec?.error !== undefined) return problem(sec.error);

  const leftOut: string[] = [];
  function optional<T>(field: Field, schema: ZodType<T>, text = "") {
    if (text === "") return null;
    const { value = null, error } = check(field, schema, text);
    if (error !== undefined) leftOut.push(error);
    return value;
  }
  const tags = parseTags(typed.tags ?? "").flatMap(
    (tag) => optional("tags", form.tags, tag) ?? [],
  );
  if (tags.length > LIMITS.tagsPerSong) {
    leftOut.push(`Tags after the first ${LIMITS.tagsPerSong}`);
  }
  const song = {
    title: title.value,
    artist: optional("artist", form.artist, typed.artist),
    key: optional("key", form.key, typed.key),
    bpm: optional("bpm", form.bpm, roundedBpm(typed.bpm)),
    tags: tags.slice(0, LIMITS.tagsPerSong),
    cue: optional("cue", form.cue, typed.cue),
    notes: optional("notes", form.notes, typed.notes),
  };
  return { kind: "song", song, sec: sec?.value ?? null, leftOut };
}

export function breakReading(typed: string, length: Parsed<number>): Reading {
  const label = check("title", breakForm.shape.breakLabel, typed);
  if (label.error !== undefined) return problem(label.error);
  const sec = checkLength(slotSeconds, length);
  if (sec.error !== undefined) return problem(sec.error);
  return { kind: "break", label: label.value, sec: sec.value };
}
