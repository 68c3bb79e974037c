// A typed list: a song to a line.
import { oneLine } from "./cells";
import { LINE_END } from "./grid";
import { nameOf } from "./headerNames";
import { HEADING, problem, type Line, type Reading } from "./lines";
import { readNonSong, SECTION_PREFIX } from "./nonSongs";
import { readSharedLine } from "./sharedSet";
import { readSongLine } from "./songLine";

/** Far more than the fields can hold. It bounds the work on one line. */
const LONGEST_LINE = 600;

const BULLET =
  /^(?:[•·◦▪‣●○►▶→✓✔☐]\ufe0f? ?|[-–—*+>] |-(?=\p{L}))(?:\[[ x]\] )?/u;
/** Not "5.15", "1-2-3" or "7-Eleven". */
const NUMBER =
  /^(?:\(?#?\d{1,3}(?:\.?\)|\.-|[.:-](?= )|\.(?=\p{L})) ?|\d\ufe0f?\u20e3 ?)/u;
/** These are numbers only in a list that counts: "4 Winds" and "22 - Ferry" are songs. */
const LOOSE_NUMBER = /^#?\d{1,3}(?: [-–—.] | |-(?!\d)|\.(?=\d+ ?\p{L}|\d{3}))/u;

/** For each line, whether it begins with its place in a count. */
function findCounted(lines: string[]): boolean[] {
  const numbers = lines.map((line) =>
    Number(/^#?(\d{1,3})(?!\d)/.exec(line)?.[1]),
  );
  const present = numbers.filter((number) => !Number.isNaN(number));
  let at = -1;
  const counted = numbers.map((number) => {
    if (Number.isNaN(number)) return false;
    at += 1;
    return present[at - 1] === number - 1 || present[at + 1] === number + 1;
  });
  const isNumbered = counted.filter(Boolean).length * 2 > lines.length;
  return isNumbered ? counted : [];
}

function readLine(
  text: string,
  isCounted: boolean,
  isArtistFirst: boolean,
): Reading {
  if (text.length > LONGEST_LINE) {
    return problem("Too long for one song. Put each song on a line of its own");
  }
  const whole = readNonSong(text);
  if (whole) return whole;
  const bulleted = text.replace(BULLET, "");
  const marker =
    NUMBER.exec(bulleted) ?? (isCounted ? LOOSE_NUMBER.exec(bulleted) : null);
  const rest = bulleted.slice(marker?.[0].length);
  const isRuleOrLead =
    /^[-–—=_*~#. ]*$|^```\w*$|^#+ /.test(rest) ||
    (rest === text && rest.endsWith(":"));
  if (isRuleOrLead) return HEADING;
  return (
    readNonSong(rest) ??
    readSongLine(rest.replace(SECTION_PREFIX, ""), isArtistFirst)
  );
}

function readLines(text: string, isArtistFirst: boolean): Line[] {
  const lines = text
    .split(LINE_END)
    .map((source, index) => ({
      number: index + 1,
      source,
      text: oneLine(source),
    }))
    .filter((line) => line.text !== "");
  const counted = findCounted(lines.map((line) => line.text));
  return lines.map(({ number, source, text }, index) => {
    // One column of a spreadsheet may come with its header.
    const name = index === 0 && lines.length > 1 ? nameOf(text) : undefined;
    const reading =
      name?.isExact && name.meaning === "title"
        ? HEADING
        : (readSharedLine(source) ??
          readLine(text, counted[index] ?? false, isArtistFirst));
    return { number, source, ...reading };
  });
}

/** Artists come back line after line, and titles do not. */
function seemsSwapped(lines: Line[]): boolean {
  const songs = lines.flatMap((line) =>
    line.kind === "song" && line.song.artist ? line.song : [],
  );
  const distinct = (field: "title" | "artist") =>
    new Set(songs.map((song) => song[field])).size;
  return distinct("artist") > 3 && distinct("title") * 2 <= distinct("artist");
}

export function readList(text: string, chosenArtistFirst?: boolean) {
  const lines = readLines(text, chosenArtistFirst ?? false);
  return chosenArtistFirst === undefined && seemsSwapped(lines)
    ? { lines: readLines(text, true), isArtistFirst: true }
    : { lines, isArtistFirst: chosenArtistFirst ?? false };
}
