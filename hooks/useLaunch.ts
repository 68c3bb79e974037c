import { useEffect, useState } from "react";
import { hide as hideSplash } from "expo-splash-screen";

import { openDatabase } from "@/db/open";
import { clock } from "@/platform/clock";
import { loadFonts } from "@/platform/fonts";
import { hapticTap } from "@/platform/haptics";
import { createStageStore } from "@/stores/stageStore";
import type { Services } from "./useServices";

type Launch = { services?: Services; error?: unknown };

async function launch(): Promise<Launch> {
  // A gig matters more than its typeface.
  const fonts = loadFonts().catch(() => {});
  try {
    const database = await openDatabase();
    const stage = createStageStore(database, clock, hapticTap);
    await stage.restore();
    await fonts;
    return { services: { database, stage } };
  } catch (error) {
    await fonts;
    return { error };
  }
}

/** Opens the database and brings back any running performance. */
export function useLaunch() {
  const [result, setResult] = useState<Launch | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const launching = launch();
    void launching.then(setResult);
    return () => void launching.then(({ services }) => services?.stage.close());
  }, [attempt]);

  useEffect(() => {
    if (result) hideSplash();
  }, [result]);

  function retry() {
    setResult(null);
    setAttempt(attempt + 1);
  }

  return { result, retry };
}
