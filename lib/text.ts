export function characterCount(text: string): number {
  return Array.from(text).length;
}

export function shorten(text: string, characters: number): string {
  return Array.from(text).slice(0, characters).join("").trimEnd();
}

/** Drops NUL and half-cut emoji, which SQLite's text cannot hold. */
export function storable(text: string): string {
  return text.replace(
    /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g,
    "$1",
  );
}

export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Joins the parts that are present with middle dots. */
export function dotted(...parts: (string | null | undefined | false)[]) {
  return parts.filter(Boolean).join(" · ");
}
