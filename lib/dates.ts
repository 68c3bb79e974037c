// Dates and times of day as people read them.
import dayjs from "dayjs";

import { twoDigits } from "./format";

let usesAmPm: boolean | undefined;

/** Intl is slow, so it is asked for the device's habit once, and no more. */
function withHabit(hours: number, rest: string): string {
  usesAmPm ??=
    new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
      .hour12 === true;
  return usesAmPm ? withAmPm(hours, rest) : twoDigits(hours) + rest;
}

const withAmPm = (hours: number, rest: string) =>
  `${hours % 12 || 12}${rest} ${hours < 12 ? "am" : "pm"}`;

/** Runs twice in every tick of the stage, so it skips dayjs' pattern parsing. */
export function formatTimeOfDay(wallMs: number): string {
  const date = new Date(wallMs);
  return withHabit(date.getHours(), `:${twoDigits(date.getMinutes())}`);
}

/** An HH:mm, in the device's habit. */
export const formatClockTime = (time: string) =>
  withHabit(Number(time.slice(0, 2)), time.slice(2));

export const formatWithAmPm = (time: string) =>
  withAmPm(Number(time.slice(0, 2)), time.slice(2));

export function formatTimestamp(iso: string): string {
  const local = dayjs(iso);
  return withHabit(local.hour(), local.format(":mm:ss"));
}

export const formatDay = (iso: string) => dayjs(iso).format("D MMM");

/**
 * The YYYY-MM-DD and HH:mm to show. A value with an offset reads as it was
 * typed, wherever the device is; one in UTC reads in local time.
 */
export function clockReadingOf(iso: string) {
  const local = iso.endsWith("Z") ? dayjs(iso).format("YYYY-MM-DDTHH:mm") : iso;
  return { date: local.slice(0, 10), time: local.slice(11, 16) || null };
}

/** "Sat 9 Jan 2027, 21:00"; a bare date gets no time. */
export function formatDate(iso: string): string {
  const { date, time } = clockReadingOf(iso);
  const day = dayjs(date).format("ddd D MMM YYYY");
  return time === null ? day : `${day}, ${formatClockTime(time)}`;
}

/** "2027-01-09 21:00", which a spreadsheet reads as a date. */
export function formatForSpreadsheet(iso: string): string {
  const { date, time } = clockReadingOf(iso);
  return time === null ? date : `${date} ${time}`;
}
