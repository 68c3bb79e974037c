import { useEffect, useEffectEvent, useState } from "react";

import { useAction } from "./useAction";

/** A module that is kept off the launch path, once it has loaded. */
export function useLoaded<Module>(
  failureMessage: string,
  load: () => Promise<Module>,
) {
  const [loaded, setLoaded] = useState<Module>();
  const { run, failure } = useAction(failureMessage, () =>
    load().then(setLoaded),
  );
  const start = useEffectEvent(run);
  useEffect(() => void start(), []);
  return { loaded, failure };
}
