import type { SetEdits } from "@/lib/input/setEdits";
import { clock } from "@/platform/clock";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

// Loaded on first use, to keep it off the launch path.
export const loadImporter = () => import("@/jobs/imports");

export function useShareSet(edits: SetEdits) {
  const { database } = useServices();
  return useAction("The set could not be shared.", async () => {
    const { shareSet } = await loadImporter();
    await shareSet(database, edits, clock.read().wallMs);
  });
}
