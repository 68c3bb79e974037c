import { useEffect, useState } from "react";
import { hide as hideSplash } from "expo-splash-screen";
import { useStore } from "zustand";

import { database } from "@/db/open";
import { clock } from "@/platform/clock";
import { loadFonts } from "@/platform/fonts";
import { hapticTap } from "@/platform/haptics";
import { keepOffline } from "@/platform/offline";
import { createStageStore } from "@/stores/stageStore";
import type { Services } from "./useServices";

const LAUNCH_PATIENCE_MS = 5000;

export type LaunchResult =
  | { status: "opening" | "ready" | "unanswered" }
  | { status: "failed"; error: unknown };

const newServices = (): Services => ({
  database,
  stage: createStageStore(database, clock, hapticTap),
});

async function launch({ stage }: Services): Promise<LaunchResult> {
  // A gig matters more than its typeface.
  const fonts = loadFonts().catch(() => {});
  const result = await stage.restore().then(
    () => ({ status: "ready" }) as const,
    (error) => ({ status: "failed", error }) as const,
  );
  await fonts;
  return result;
}

/** Opens the database and brings back any running performance. */
export function useLaunch() {
  const [services, setServices] = useState(newServices);
  const [result, setResult] = useState<LaunchResult>({ status: "opening" });

  useEffect(() => {
    let isCurrent = true;
    const cancelWake = clock.wakeAfter(LAUNCH_PATIENCE_MS, () =>
      setResult((last) =>
        last.status === "opening" ? { status: "unanswered" } : last,
      ),
    );
    const launching = launch(services).then((answer) => {
      cancelWake();
      if (isCurrent) setResult(answer);
    });
    return () => {
      isCurrent = false;
      cancelWake();
      void launching.then(services.stage.close);
    };
  }, [services]);

  useEffect(() => {
    if (result.status !== "opening") hideSplash();
  }, [result]);

  const isGigRunning = useStore(services.stage.state, ({ live }) => !!live);
  useEffect(() => {
    if (result.status === "ready") keepOffline({ isGigRunning });
  }, [result, isGigRunning]);

  function relaunch() {
    if (result.status === "unanswered") database.interrupt();
    setResult({ status: "opening" });
    setServices(newServices());
  }

  return { result, services, relaunch };
}
