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

/** Text without its case, accents or apostrophes. */
export function fold(text: string): string {
  return text
    .replace(/['’‘`´ʼ′＇]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[“”„]/g, '"')
    .replace(UNSEPARABLE, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** Orders as people read: "Set 2" before "Set 10", "(Da Le) Yaleo" under D. */
export function sortKey(text: string): string {
  return fold(text)
    .replace(/^["([.…¿¡\s]+/, "")
    .replace(/\d+/g, (digits) => digits.padStart(10, "0"));
}

/** Tags that differ only by case are one tag. */
export const tagKey = (tag: string) => tag.normalize("NFC").toLowerCase();
