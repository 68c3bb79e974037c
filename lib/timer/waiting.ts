/**
 * The entries still to come, in order. A linked list, so that moving on to the
 * next costs the same in a set of any length, and no state is ever changed.
 */
export type Waiting = (WaitingEntry & { rest: Waiting }) | null;

export type WaitingEntry = { position: number; isDropped: boolean };

export function prepend(entries: readonly WaitingEntry[], rest: Waiting) {
  return entries.reduceRight<Waiting>(
    (list, { position, isDropped }) => ({ position, isDropped, rest: list }),
    rest,
  );
}

export const withFirst = (position: number, rest: Waiting): Waiting => ({
  position,
  isDropped: false,
  rest,
});

/** The list around the first entry that matches; null if none does. */
export function splitAt(
  list: Waiting,
  matches: (entry: WaitingEntry) => boolean,
) {
  const ahead: WaitingEntry[] = [];
  for (let entry = list; entry; entry = entry.rest) {
    if (matches(entry)) return { ahead, entry };
    ahead.push(entry);
  }
  return null;
}

export const splitAtNext = (list: Waiting) =>
  splitAt(list, (entry) => !entry.isDropped);

export function listWaiting(list: Waiting): WaitingEntry[] {
  const entries: WaitingEntry[] = [];
  for (let entry = list; entry; entry = entry.rest) entries.push(entry);
  return entries;
}
