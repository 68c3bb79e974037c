export type Parsed<T> =
  { value: T; error?: undefined } | { value?: undefined; error: string };

/** Typed text without its case, outer spaces or full-width forms. */
export const plain = (typed: string) =>
  typed.normalize("NFKC").trim().toLowerCase().replace(/\s+/g, " ");
