import { plain, type Parsed } from "./parsed";

// Number pads have no colon, so a point or a comma stands for it.
const CLOCK_FORM = /^(?:(\d+) ?[:.,] ?(?=\d))?(\d*) ?[:.,] ?(\d+)$/;
const UNIT_FORM = new RegExp(
  "^(?:(\\d+) ?(?:hours?|hrs?|h) ?)?" +
    "(?:(\\d+) ?(?:minutes?|mins?|m|['’′]) ?)?" +
    "(?:(\\d+) ?(seconds?|secs?|s|[\"”]|′′|'')?)?$",
);

const LONGEST_BARE_MINUTES = 60;

/** Each part after the first counts in sixtieths of the one before it. */
function addUp(parts: (string | undefined)[]): Parsed<number> {
  const first = parts.findIndex((part) => part !== undefined);
  let sec = 0;
  for (const [index, part] of parts.entries()) {
    const count = Number(part ?? 0);
    if (index > first && count > 59) {
      return { error: `${index === 1 ? "Minutes" : "Seconds"} go up to 59` };
    }
    sec = sec * 60 + count;
  }
  // A number too large to hold is still refused as too long.
  return { value: Math.min(sec, Number.MAX_SAFE_INTEGER) };
}

const ambiguous = (unit: string, example: string) => ({
  error: `Ambiguous: use two digits for the ${unit}, like ${example}`,
});
const AMBIGUOUS_SECONDS = ambiguous("seconds", "3:05 or 3:50");
const AMBIGUOUS_MINUTES = ambiguous("minutes", "1:05:00");

/** Reads a typed duration as seconds. The field's own schema sets its range. */
export function parseDuration(
  typed: string,
  { allowsLongBareMinutes = false } = {},
): Parsed<number> {
  // "3.45 min" keeps its unit, and is refused: it may be a fraction.
  const text = plain(typed)
    .replace(/^(\d+ ?: ?\d+) ?(?:minutes?|mins?|m)\.?$/, "$1")
    .replace(/^(\d+) ?: ?(\d+) ?(?:hours?|hrs?|h)\.?$/, "$1h$2");
  if (text === "") return { error: "Enter a duration, like 3:45" };
  if (/^[-−–]/.test(text)) return { error: "A duration cannot be negative" };

  if (/^\d+$/.test(text)) {
    return Number(text) > LONGEST_BARE_MINUTES && !allowsLongBareMinutes
      ? { error: "A bare number means minutes. Use m:ss, like 3:45" }
      : addUp([undefined, text, undefined]);
  }

  const clock = CLOCK_FORM.exec(text);
  if (clock) {
    const [, hours, minutes = "", seconds = ""] = clock;
    if (seconds.length !== 2) return AMBIGUOUS_SECONDS;
    if (hours && minutes.length !== 2) return AMBIGUOUS_MINUTES;
    return addUp([hours, minutes, seconds]);
  }

  const units = UNIT_FORM.exec(text);
  if (!units) {
    return /\d[.,]\d/.test(text)
      ? { error: "Ambiguous: use m:ss or h:mm:ss, without a fraction" }
      : { error: "Not a duration: use m:ss, like 3:45" };
  }
  const [, hours, minutes, last, secondsUnit] = units;
  if (last === undefined || secondsUnit) return addUp([hours, minutes, last]);
  // "1h30" and "3m45" leave out their last unit.
  if (last.length !== 2) return minutes ? AMBIGUOUS_SECONDS : AMBIGUOUS_MINUTES;
  return addUp(minutes ? [hours, minutes, last] : [hours, last, undefined]);
}
