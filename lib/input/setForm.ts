import * as z from "zod";

import { isSameValue } from "@/lib/collections";
import {
  clockReadingOf,
  formatClockTime,
  formatDate,
  formatWithAmPm,
} from "@/lib/dates";
import { formatDuration } from "@/lib/format";
import { slotSeconds } from "@/lib/records/fields";
import {
  setEntrySchema,
  setlistSchema,
  type Setlist,
} from "@/lib/records/setlist";
import { parseDuration } from "./duration";
import { parseDate, parseTime, toEventAt } from "./eventDate";
import { plain } from "./parsed";
import {
  blankOr,
  typedDuration,
  typedOptionalText,
  typedText,
  typedWith,
} from "./typed";

const set = setlistSchema.shape;

export const typedTarget = typedWith(
  blankOr((typed) => parseDuration(typed, { allowsLongBareMinutes: true })),
).pipe(set.targetSec.unwrap());

export const setForm = z
  .object({
    name: typedText.pipe(set.name),
    targetSec: typedTarget,
    offStageBy: typedWith(blankOr(parseTime)),
    eventName: typedOptionalText.pipe(set.eventName.unwrap()),
    eventDate: typedWith(blankOr(parseDate)),
    eventTime: typedWith(blankOr(parseTime)),
    venueName: typedOptionalText.pipe(set.venueName.unwrap()),
    venueNotes: typedOptionalText.pipe(set.venueNotes.unwrap()),
  })
  .transform(({ eventDate, eventTime, ...fields }, context) => {
    const { value, error } = toEventAt(eventDate, eventTime);
    if (error === undefined) return { ...fields, eventAt: value };
    context.addIssue({ code: "custom", message: error, path: ["eventTime"] });
    return z.NEVER;
  });

export type SetFormValues = z.input<typeof setForm>;

export function setFormValues(saved: Setlist | null): SetFormValues {
  const event = saved?.eventAt ? clockReadingOf(saved.eventAt) : null;
  return {
    name: saved?.name ?? "",
    targetSec: saved?.targetSec ? formatDuration(saved.targetSec) : "",
    offStageBy: saved?.offStageBy ? formatClockTime(saved.offStageBy) : "",
    eventName: saved?.eventName ?? "",
    eventDate: event?.date ?? "",
    eventTime: event?.time ? formatClockTime(event.time) : "",
    venueName: saved?.venueName ?? "",
    venueNotes: saved?.venueNotes ?? "",
  };
}

/** A date and time that still read the same keep the zone they were typed in. */
export function withSavedEventAt(
  fields: z.output<typeof setForm>,
  saved: Setlist | null,
) {
  const [typed, kept] = [fields.eventAt, saved?.eventAt];
  const readsTheSame =
    typed && kept && isSameValue(clockReadingOf(typed), clockReadingOf(kept));
  return readsTheSame ? { ...fields, eventAt: kept } : fields;
}

const SHORTEST_LIKELY_SLOT_SEC = 300;

/** The slot that "1:30" would be as hours and minutes, if that is likelier. */
export function targetAsHours(typed: string): number | null {
  const sec = typedTarget.safeParse(typed).data;
  const isClockForm = /^\d+ ?[:.,] ?\d+$/.test(plain(typed));
  return sec && isClockForm && sec < SHORTEST_LIKELY_SLOT_SEC ? sec * 60 : null;
}

/** Always with am or pm: a curfew twelve hours out would go unnoticed. */
export function curfewEcho(typed: string): string {
  const { value } = parseTime(typed);
  return value ? formatWithAmPm(value) : "";
}

/** The evening time that "10:30" was likely meant as. */
export function curfewAsPm(typed: string): string | undefined {
  const hour = Number(parseTime(typed).value?.slice(0, 2));
  const isBare = !/[ap]/.test(plain(typed));
  if (!(isBare && hour >= 1 && hour <= 11)) return undefined;
  return curfewEcho(typed).replace("am", "pm");
}

export function timeEcho(typed: string): string {
  const { value } = parseTime(typed);
  return value ? formatClockTime(value) : "";
}

export function dateEcho(typed: string): string {
  const { value } = parseDate(typed);
  return value ? formatDate(value) : "";
}

export const breakForm = z.object({
  breakLabel: typedOptionalText.pipe(setEntrySchema.shape.breakLabel.unwrap()),
  plannedSec: typedDuration.pipe(slotSeconds),
});

export type NewBreak = z.output<typeof breakForm>;
