// The lines of a setlist that are not songs: headings, totals and breaks.
import { parseDuration } from "@/lib/input/duration";
import type { Parsed } from "@/lib/input/parsed";
import { breakReading, HEADING, type Reading } from "./lines";

const DEFAULT_BREAK_SEC = 15 * 60;
const LONGEST = 200;

const SET = "(?:set|block|bloco|bloque|tanda)";
const COUNT = "(?:\\d{1,2}|[a-c]|i{1,3}|one|two|three|four)";
const ORDINAL = "(?:\\d(?:st|nd|rd|th|er|e|\\.|º)?|first|second|third|last)";
const ENCORE = "(?:encores?|zugaben?|rappels?|bis)";
const SECTION = `(?:${SET} ?#?${COUNT}|${ORDINAL} ${SET}|${ENCORE}(?: \\d)?)`;
const BREAK =
  "(?:set )?(?:break|interval|intermission|pause|entracte|pausa|descanso|intervall?o)";

const HEADINGS = [
  // A time may follow: "Set 1 (45 min)", "Set 2 - 9pm".
  new RegExp(
    `^${SECTION}(?:[ :–—-]*[([].*|[ :–—-]+\\d[\\d:.h–-]* ?(?:[ap]m|min\\w*)?)?$`,
    "i",
  ),
  /^set ?list\b/i,
];
const TOTAL =
  /^(?:(?:grand |sub|set )?total[es]?|sum|summe|gesamt(?:dauer|zeit)?|somme|suma|soma)(?: time| length| duration)?(?:[ :=]+\d.*)?:?$/i;
const BREAK_LINE = new RegExp(
  `^(?:(\\d.*?)[ -])?(${BREAK})[ :,(–—[-]*(\\d.*?)?[)\\]]?$`,
  "i",
);

/** "Encore: Low Tide" names a song after all. */
export const SECTION_PREFIX = new RegExp(`^${SECTION}: `, "i");

export const isTotal = (text: string) => TOTAL.test(text);

/** Null for a song. `length` is what a table's own column says. */
export function readNonSong(
  text: string,
  length: Parsed<number> | null = null,
): Reading | null {
  if (text.length > LONGEST) return null;
  const core = text
    .replace(/^[\s*_=#~–—[(-]+|[\s*_=#~:!–—-]+$/g, "")
    .replace(/^([^([]*)[)\]]$/, "$1");
  if (isTotal(core) || HEADINGS.some((form) => form.test(core))) return HEADING;

  const [, before, label, after] = BREAK_LINE.exec(core) ?? [];
  if (label === undefined) return null;
  const typed = before ?? after;
  if (typed === undefined) {
    return breakReading(label, length ?? { value: DEFAULT_BREAK_SEC });
  }
  const said = parseDuration(typed, { allowsLongBareMinutes: true });
  // "Break 4 Love" is a song, and "Break 15-20 min" a break to ask about.
  const isWords = said.error !== undefined && !/(\d|min\w*)$/i.test(typed);
  return isWords ? null : breakReading(label, length ?? said);
}
