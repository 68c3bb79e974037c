import { createStore } from "zustand/vanilla";

import type { OfflineState } from "./offline";
import { heldVersion, VERSION_LABEL, WORKER_PATH } from "./offlineVersions";

/** Lets the first screen be drawn before the download begins. */
const DOWNLOAD_DELAY_MS = 1000;

/** Only `npm run build` gives the page a version. */
const version = document.querySelector<HTMLMetaElement>(
  `meta[name=${VERSION_LABEL}]`,
)?.content;

const savableVersion = "serviceWorker" in navigator ? version : undefined;

export const offlineState = createStore<OfflineState>(() => ({
  copy: savableVersion ? "saving" : "unsupported",
  isDataKept: false,
}));

/** Call at launch, and whenever a gig starts or ends. */
export function holdVersion({ isGigRunning }: { isGigRunning: boolean }) {
  if (!savableVersion) return;
  // Failing that, a relaunch gets the newest version, which is still whole.
  heldVersion.set(isGigRunning ? savableVersion : undefined).catch(() => {});
}

let isKeeping = false;

/** Call once the screens' scripts no longer need the network. */
export function keepOffline() {
  if (!savableVersion || isKeeping) return;
  isKeeping = true;
  addEventListener("online", checkOffline);
  setTimeout(async () => {
    await checkOffline();
    navigator.serviceWorker.controller?.postMessage({ tidyAround: version });
  }, DOWNLOAD_DELAY_MS);
}

/** Brings `offlineState` up to date, and saves the app's files if need be. */
export async function checkOffline(): Promise<void> {
  const isDataKept = await navigator.storage.persisted().catch(() => false);
  offlineState.setState({ isDataKept });
  if (!savableVersion || offlineState.getState().copy === "saved") return;
  offlineState.setState({ copy: "saving" });
  const isSaved = await saveCopy().catch(() => false);
  offlineState.setState({ copy: isSaved ? "saved" : "failed" });
}

/** Once there is a copy, the browser looks for a newer one at each launch. */
async function saveCopy(): Promise<boolean> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return true;
  const { active, waiting, installing } =
    await serviceWorker.register(WORKER_PATH);
  const worker = active ?? waiting ?? installing;
  while (worker && !["activated", "redundant"].includes(worker.state)) {
    await new Promise((onChange) =>
      worker.addEventListener("statechange", onChange, { once: true }),
    );
  }
  return worker?.state === "activated";
}
