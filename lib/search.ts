/** Letters that carry no separable accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
};
const UNSEPARABLE = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** Accents, Hebrew and Arabic vowel marks, and Arabic's stretching stroke. */
const MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed]/g;
const INVISIBLE = /[\p{Cf}\ufe00-\ufe0f]/gu;

const INSIDE_WORD = /([\p{L}\p{N}])\p{P}+(?=[\p{L}\p{N}])/gu;
/** A closing % or # is part of its word: "100%", "C#". */
const AROUND_WORD = /^\p{P}+|(?:(?![%#])\p{P})+$/gu;
/** A word of its own, though typed without spaces: "rock&roll", "rock'n'roll". */
const JOINED_AND = /([\p{L}\p{N}])(&|['’‘]n\b['’]?)(?=[\p{L}\p{N}\s]|$)/giu;

/** Text without its case, accents, apostrophes or invisible characters. */
function plainLetters(text: string): string {
  return text
    .replace(/['’‘`´ʼ′＇]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(MARKS, "")
    .replace(INVISIBLE, "")
    .replace(/[“”„]/g, '"')
    .replace(UNSEPARABLE, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const spelledOut = (text: string) => plainLetters(text).replaceAll("&", "and");

/** What search compares: "AC/DC" is "acdc", and "&" is "and". */
export function searchForm(text: string): string {
  return spelledOut(text).replace(INSIDE_WORD, "$1");
}

/** A word of nothing but punctuation counts only if it stands alone. */
function wordsOf(text: string): string[] {
  const typed = text.split(/\s+/).filter(Boolean);
  const words = typed
    .map((word) => word.replace(AROUND_WORD, ""))
    .filter(Boolean);
  return words.length > 0 ? words : typed;
}

export const searchWords = (text: string) => wordsOf(searchForm(text));

/**
 * Each typed word's spellings, of which a song must have one. Punctuation inside
 * a word may stand for a space: "hey,jude" is also "hey jude" and "hey, jude".
 */
export function searchSpellings(query: string): string[][] {
  return wordsOf(spelledOut(query.replace(JOINED_AND, "$1-$2-"))).map(
    (word) => [
      ...new Set([
        word.replace(INSIDE_WORD, "$1"),
        word.replace(INSIDE_WORD, "$1 "),
        word.replace(INSIDE_WORD, "$& "),
      ]),
    ],
  );
}

/** Orders as people read: "Set 2" before "Set 10", "(Da Le) Yaleo" under D. */
export function sortKey(text: string): string {
  return plainLetters(text)
    .replace(/^[^\p{L}\p{N}]+(?=[\p{L}\p{N}])/u, "")
    .replace(/\d+/g, (digits) => digits.padStart(10, "0"));
}

/** Tags that differ only by case are one tag. */
export const tagKey = (tag: string) => tag.normalize("NFC").toLowerCase();
