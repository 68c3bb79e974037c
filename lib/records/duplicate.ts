import { LIMITS } from "@/constants/limits";
import { shorten } from "@/lib/text";
import { toEntryDraft } from "./entry";
import type { SetlistDraft, SetPlan } from "./setlist";

const SUFFIX = " (copy)";

export function duplicateOf(
  { createdAt, updatedAt, ...set }: SetPlan,
  newId: () => string,
): SetlistDraft {
  return {
    ...set,
    id: newId(),
    name: shorten(set.name, LIMITS.name - SUFFIX.length) + SUFFIX,
    entries: set.entries.map((entry) => ({
      ...toEntryDraft(entry),
      id: newId(),
    })),
  };
}
