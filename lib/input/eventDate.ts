import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat";

import { plain, type Parsed } from "./parsed";

dayjs.extend(customParseFormat);

const DATE_FORMS = [
  "YYYY M D",
  ...["MMM", "MMMM"].flatMap((month) => [
    `D ${month} YYYY`,
    `${month} D YYYY`,
    `YYYY ${month} D`,
  ]),
];

/** Reads a date typed year first or with its month's name, as YYYY-MM-DD. */
export function parseDate(typed: string): Parsed<string> {
  const words = plain(typed)
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, "")
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, "$1")
    .replace(/\bsept\b/, "sep")
    .split(/[\s,./-]+/)
    .filter(Boolean)
    .map((word) => word.replace(/^0(?=\d)/, ""))
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  const text = words.join(" ");

  const date = dayjs(text, DATE_FORMS, true);
  if (date.isValid()) return { value: date.format("YYYY-MM-DD") };
  if (/^\d{1,2} \d{1,2}( \d+)?$/.test(text)) {
    return {
      error: "Ambiguous: put the year first (2027-03-28) or name the month",
    };
  }
  return words.length === 3 && /\b\d{4}\b/.test(text)
    ? { error: "There is no such date" }
    : { error: "Use a full date, like 2027-03-28 or 28 March 2027" };
}

/** Reads a time of day as HH:mm. */
export function parseTime(typed: string): Parsed<string> {
  const [, hours, minutes, half] =
    /^(\d{1,2})(?:[:.,h](\d{2}))? ?(?:([ap])\.? ?m\.?)?$/.exec(plain(typed)) ??
    [];
  if (!hours || (!minutes && !half)) {
    return { error: "Use a time like 21:30 or 9:30 pm" };
  }
  const hour = Number(hours);
  if (Number(minutes) > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) {
    return { error: "There is no such time" };
  }
  const hourOfDay = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return { value: `${String(hourOfDay).padStart(2, "0")}:${minutes ?? "00"}` };
}

/** A local date and time with its offset, or the bare date without a time. */
export function toEventAt(
  date: string | null,
  time: string | null,
): Parsed<string | null> {
  if (time === null) return { value: date };
  if (date === null) return { error: "A time needs an event date" };
  const local = dayjs(`${date}T${time}`);
  return local.format("HH:mm") === time
    ? { value: local.format() }
    : { error: "The clocks skip this time on that date" };
}
