import type { SetEdits } from "@/lib/input/setEdits";
import { clock } from "@/platform/clock";
import { loadTextFiles } from "./loadTextFiles";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

export function useShareSet(edits: SetEdits) {
  const { database } = useServices();
  return useAction("The set could not be shared.", async () => {
    const { shareSet } = await loadTextFiles();
    await shareSet(database, edits, clock.read().wallMs);
  });
}
