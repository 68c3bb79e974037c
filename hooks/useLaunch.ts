import { useEffect, useState } from "react";
import { hide as hideSplash } from "expo-splash-screen";
import { useStore } from "zustand";

import { database } from "@/db/open";
import { clock } from "@/platform/clock";
import { loadFonts } from "@/platform/fonts";
import { hapticTap } from "@/platform/haptics";
import { holdVersion } from "@/platform/offline";
import { createStageStore } from "@/stores/stageStore";
import type { Services } from "./useServices";

const LAUNCH_PATIENCE_MS = 5000;

export type LaunchResult =
  | { status: "opening" | "ready" | "unanswered" }
  | { status: "failed"; error: unknown };

type Launch = { services: Services; answer: Promise<LaunchResult> };

async function restore({ stage }: Services): Promise<LaunchResult> {
  const restoring = stage.restore().then(
    () => ({ status: "ready" }) as const,
    (error) => ({ status: "failed", error }) as const,
  );
  // A gig matters more than its typeface.
  await loadFonts().catch(() => {});
  return restoring;
}

function launch(): Launch {
  const services = {
    database,
    stage: createStageStore(database, clock, hapticTap),
  };
  return { services, answer: restore(services) };
}

let early: Launch | undefined;

/** Lets the database be read while React starts. */
export function launchEarly() {
  early = launch();
}

/** Opens the database and brings back any running performance. */
export function useLaunch() {
  const [{ services, answer }, setLaunch] = useState(() => early ?? launch());
  const [result, setResult] = useState<LaunchResult>({ status: "opening" });

  useEffect(() => {
    // A later mount launches anew.
    early = undefined;
    let isCurrent = true;
    const cancelWake = clock.wakeAfter(LAUNCH_PATIENCE_MS, () =>
      setResult((last) =>
        last.status === "opening" ? { status: "unanswered" } : last,
      ),
    );
    const launching = answer.then((outcome) => {
      cancelWake();
      if (isCurrent) setResult(outcome);
    });
    return () => {
      isCurrent = false;
      cancelWake();
      void launching.then(services.stage.close);
    };
  }, [services, answer]);

  useEffect(() => {
    if (result.status !== "opening") hideSplash();
  }, [result]);

  const isGigRunning = useStore(services.stage.state, ({ live }) => !!live);
  useEffect(() => {
    if (result.status === "ready") holdVersion({ isGigRunning });
  }, [result, isGigRunning]);

  function relaunch() {
    if (result.status === "unanswered") database.interrupt();
    setResult({ status: "opening" });
    setLaunch(launch());
  }

  return { result, services, relaunch };
}
