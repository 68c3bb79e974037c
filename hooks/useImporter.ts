import { useEffect, useEffectEvent, useState } from "react";

import { useAction } from "./useAction";

// Loaded on first use, to keep it off the launch path.
export const loadImporter = () => import("@/jobs/imports");

export type Importer = Awaited<ReturnType<typeof loadImporter>>;

/** The reader, once it has loaded. */
export function useImporter() {
  const [importer, setImporter] = useState<Importer>();
  const { run, failure } = useAction("The import could not be opened.", () =>
    loadImporter().then(setImporter),
  );
  const load = useEffectEvent(run);
  useEffect(() => void load(), []);
  return { importer, failure };
}
