import { useEffect, useState, type ReactNode } from "react";

import { messageOf } from "@/lib/errors";
import { keepOffline } from "@/platform/offline";
import { loadLaterScripts } from "@/platform/scripts";
import { ProblemScreen } from "./problemScreen";

type Screens = typeof import("./laterScreens");

let loaded: Screens | undefined;

export async function loadLaterScreens() {
  await loadLaterScripts().finally(keepOffline);
  return (loaded = await import("./laterScreens"));
}

/** Not Suspense, which holds a screen back for 300 ms once it has had to wait. */
export function Later({ children }: { children(screens: Screens): ReactNode }) {
  const [{ screens, error }, setResult] = useState<{
    screens?: Screens;
    error?: unknown;
  }>({ screens: loaded });

  useEffect(() => {
    if (screens || error) return;
    loadLaterScreens().then(
      (result) => setResult({ screens: result }),
      (cause) => setResult({ error: cause }),
    );
  }, [screens, error]);

  if (screens) return children(screens);
  if (!error) return null;
  return (
    <ProblemScreen
      title="This screen could not be loaded"
      hint={`What you saved is safe. Open the app again once you have a signal. (${messageOf(error)})`}
      action="Try again"
      onPress={() => setResult({})}
    />
  );
}
