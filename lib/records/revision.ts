import { toIso } from "@/lib/format";

/** Now, or 1 ms after `previousAt`: "newer" must survive a clock set back. */
export function instantAfter(previousAt: string | null, nowMs: number): string {
  return toIso(
    previousAt === null ? nowMs : Math.max(nowMs, Date.parse(previousAt) + 1),
  );
}

type Stamps = { createdAt: string; updatedAt: string };

export function stampsForSave(saved: Stamps | null, nowMs: number): Stamps {
  const updatedAt = instantAfter(saved?.updatedAt ?? null, nowMs);
  return { createdAt: saved?.createdAt ?? updatedAt, updatedAt };
}
