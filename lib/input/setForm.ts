import dayjs from "dayjs";
import * as z from "zod";

import { formatDate, formatDuration, hasTimeOfDay } from "@/lib/format";
import { slotSeconds } from "@/lib/records/fields";
import {
  setEntrySchema,
  setlistSchema,
  type Setlist,
} from "@/lib/records/setlist";
import { parseDuration } from "./duration";
import { parseDate, parseTime, toEventAt } from "./eventDate";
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

type SetFormValues = z.input<typeof setForm>;

export function setFormValues(saved: Setlist | null): SetFormValues {
  const eventAt = saved?.eventAt;
  return {
    name: saved?.name ?? "",
    targetSec: saved?.targetSec ? formatDuration(saved.targetSec) : "",
    eventName: saved?.eventName ?? "",
    eventDate: eventAt ? dayjs(eventAt).format("YYYY-MM-DD") : "",
    eventTime:
      eventAt && hasTimeOfDay(eventAt) ? dayjs(eventAt).format("HH:mm") : "",
    venueName: saved?.venueName ?? "",
    venueNotes: saved?.venueNotes ?? "",
  };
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
