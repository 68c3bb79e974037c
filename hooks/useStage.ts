import { useStore } from "zustand";

import type { LiveGig, StageState } from "@/stores/stageStore";
import { useServices } from "./useServices";

export function useStageState<T>(select: (state: StageState) => T): T {
  return useStore(useServices().stage.state, select);
}

export function useIsPerforming(): boolean {
  return useStageState(({ live }) => live !== null);
}

/** Select as little as possible: a tick then redraws only what changed. */
export function useLive<T>(select: (live: LiveGig) => T): T {
  return useStageState(({ live }) => {
    if (!live) throw new Error("No performance is running.");
    return select(live);
  });
}

/** Undefined past the last entry. */
export const useCurrentEntry = () =>
  useLive(({ entries, timer }) => entries[timer.current ?? -1]);
