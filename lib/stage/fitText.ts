// The web has no adjustsFontSizeToFit, and measuring would cost a second
// layout on every tap. So sizes are worked out from generous glyph widths.

import { sumBy } from "@/lib/collections";

export const LINE_HEIGHT = 1.2;

/** Every glyph of IBM Plex Mono is this many ems wide. */
const MONO_EMS = 0.6;
/** Its ascent and descent together, in ems. */
export const MONO_LINE_HEIGHT = 1.3;
/** Android rounds a font size up to a whole pixel, and then each glyph's width. */
const ROUNDING_SLACK = 2;

const GLYPH_EMS: [RegExp, number][] = [
  [/[ijlI.,:;'’!·|]/, 0.32],
  [/[frt()-]/, 0.46],
  [/[mwMW@%&ÆæŒœ]/, 1.06],
  [/[a-zß-ÿ]/, 0.66],
  [/[\0-\u024f]/, 0.82],
  [/[\u0250-\u052f\u3000-\ud7a3\uff00-\uffef]/, 1.15],
];
const WIDEST_EMS = 1.4;
const SPACE_EMS = 0.3;

const emsOf = (glyph: string) =>
  GLYPH_EMS.find(([pattern]) => pattern.test(glyph))?.[1] ?? WIDEST_EMS;

/** Wraps at spaces, and inside any word that is longer than a line. */
function countLines(wordEms: number[], lineEms: number): number {
  let lines = 1;
  let used = 0;
  for (const word of wordEms) {
    if (used > 0 && used + word > lineEms) {
      lines += 1;
      used = 0;
    }
    // A break inside a word may leave a glyph's width unused.
    for (used += word; used > lineEms; lines++)
      used -= Math.max(1, lineEms - WIDEST_EMS);
    used += SPACE_EMS;
  }
  return lines;
}

export type TextBox = {
  width: number;
  height: number;
  maxSize: number;
  /** Text that does not fit at this size ends in an ellipsis. */
  minSize: number;
};

/** The largest size at which the text fits, and how many lines the box holds. */
export function fitText(text: string, box: TextBox) {
  const wordEms = text
    .split(/\s+/)
    .map((word) => sumBy(Array.from(word), emsOf));
  for (let fontSize = Math.floor(box.maxSize); ; fontSize--) {
    const lines = Math.floor(box.height / (fontSize * LINE_HEIGHT));
    const fits = countLines(wordEms, box.width / fontSize) <= lines;
    if (fits || fontSize <= box.minSize) return { fontSize, lines };
  }
}

/** Depends on the number of characters alone, so digits never jitter. */
export function fitDigits(characters: number, width: number, maxSize: number) {
  // Browsers may round each glyph's width up to a whole pixel.
  const glyphWidth = Math.floor(width / characters);
  const largest = Math.max(1, glyphWidth / MONO_EMS - ROUNDING_SLACK);
  return Math.floor(Math.min(maxSize, largest));
}
