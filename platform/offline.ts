import { createStore } from "zustand/vanilla";

export type OfflineState = {
  /** Whether the browser has its own copy of the app's files. */
  copy: "saving" | "saved" | "failed" | "unsupported";
  /** Whether the browser has promised not to clear the app's data. */
  isDataKept: boolean;
};

/** Null on a phone, where an installed app has nothing to report. */
export const offlineState = createStore<OfflineState | null>(() => null);

export function holdVersion(_: { isGigRunning: boolean }): void {}

export function keepOffline(): void {}

export async function checkOffline(): Promise<void> {}
