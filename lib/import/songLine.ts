// One typed song: "Slack Water - Ferry (Em) 5:10 (long outro) ->".
import { LIMITS } from "@/constants/limits";
import { parseDuration } from "@/lib/input/duration";
import { bpmIn, isKey } from "./cells";
import { songReading, type Reading, type TypedSong } from "./lines";

const SEGUE = / ?(?:[-=–—]{0,2}>{1,3}|[→⇒➡]\ufe0f?)$/;
const BRACKET = "[([]([^()[\\]]*)[)\\]]";
const BRACKETS = new RegExp(` ?${BRACKET}`, "g");
const LAST_BRACKETS = new RegExp(`(?: ?${BRACKET})+$`);

/** Units are in lower case, since "4 Minutes" is a title. */
const LENGTH =
  "~?(\\d{1,3}[:.]\\d\\d(?::\\d\\d)?(?: ?mins?)?|\\d+(?:[.,]\\d+)? ?(?:min(?:ute)?s?|m(?=\\d)|['’′])(?: ?\\d\\d? ?(?:s|secs?|[\"”]|'')?)?)";
const ONLY_LENGTH = new RegExp(`^${LENGTH}$`);
const LENGTH_AND_CUE = new RegExp(
  `(?: [-–—|·]|[-–—,])? ${LENGTH}((?: ?${BRACKET})*)(?=$| [-–—] )`,
);

/** A dash with a space beside it, outside brackets. */
const DASH = /(?: [-–—]+ ?|[-–—]+ )(?![^([]*[)\]])/g;

function isBpm(text: string) {
  const bpm = bpmIn(text) ?? 0;
  return bpm >= LIMITS.minBpm && bpm <= LIMITS.maxBpm;
}

/** Moves keys and BPMs from brackets into `typed`, and unwraps a length. */
function takeBrackets(text: string, typed: TypedSong): string {
  return text.replace(BRACKETS, (whole, inside: string, at: number) => {
    const parts = inside.trim().split(/, |; ?| ?[/·|] ?/);
    const [key, bpm] = [parts.find(isKey), parts.find(isBpm)];
    const length = parts.find((part) => ONLY_LENGTH.test(part));
    const isAllKnown =
      [key, bpm, length].filter(Boolean).length === parts.length;
    if (at === 0 || !isAllKnown || (key && typed.key) || (bpm && typed.bpm))
      return whole;
    typed.key ??= key;
    typed.bpm ??= bpm;
    return length ? ` ${length}` : "";
  });
}

function splitAtDash(text: string, isArtistFirst: boolean) {
  const dashes = [...text.matchAll(DASH)].filter(({ index }) => index > 0);
  const dash = dashes.at(isArtistFirst ? 0 : -1);
  if (!dash) return [text, ""] as const;
  return [
    text.slice(0, dash.index),
    text.slice(dash.index + dash[0].length),
  ] as const;
}

export function readSongLine(line: string, isArtistFirst: boolean): Reading {
  const typed: TypedSong = {};
  let text = takeBrackets(line.replace(SEGUE, ""), typed);

  const timed = LENGTH_AND_CUE.exec(text);
  if (timed) {
    text = text.replace(LENGTH_AND_CUE, "");
    typed.cue = [...(timed[2] ?? "").matchAll(BRACKETS)]
      .map(([, cue]) => cue)
      .join(", ");
  }
  text = text.replace(/ [-–—]+$/, "");

  const [beforeKey, key] = splitAtDash(text, false);
  if (!typed.key && /^[A-G]/.test(key) && isKey(key))
    [text, typed.key] = [beforeKey, key];

  const [first, second] = splitAtDash(text, isArtistFirst);
  const brackets = LAST_BRACKETS.exec(second)?.[0] ?? "";
  const [title, artist] =
    isArtistFirst && second
      ? [second, first]
      : [
          `${first} ${brackets.trim()}`,
          second.slice(0, second.length - brackets.length),
        ];
  return songReading(
    { ...typed, artist, title: title.trim().replace(/^"([^"]+)"$/, "$1") },
    timed?.[1] ? parseDuration(timed[1]) : null,
  );
}
