import type { SetEdits } from "@/lib/input/setEdits";
import { clock } from "@/platform/clock";
import { useAction } from "./useAction";
import { loadImporter } from "./useImporter";
import { useServices } from "./useServices";

export function useShareSet(edits: SetEdits) {
  const { database } = useServices();
  return useAction("The set could not be shared.", async () => {
    const { shareSet } = await loadImporter();
    await shareSet(database, edits, clock.read().wallMs);
  });
}
