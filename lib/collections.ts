export function sumBy<T>(items: readonly T[], valueOf: (item: T) => number) {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** Hermes has no `Map.groupBy`. */
export function groupBy<T>(items: readonly T[], keyOf: (item: T) => string) {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<T extends { id: string }>(items: readonly T[]) {
  return new Map(items.map((item) => [item.id, item]));
}

export function* batches<T>(items: readonly T[], size = 2000) {
  for (let from = 0; from < items.length; from += size) {
    yield items.slice(from, from + size);
  }
}

/** Deep equality of plain data, whatever the order of its keys. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!a || !b || typeof a !== "object" || typeof b !== "object") return false;
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length &&
    keys.every((key) => isSameValue(Reflect.get(a, key), Reflect.get(b, key)))
  );
}
