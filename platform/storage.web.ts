import { messageOf, Refusal } from "@/lib/errors";

export const DATABASE_NAME = "setlist.db";

/** expo-sqlite's web build cannot reopen a database in WAL mode. */
export const JOURNAL_MODE = "DELETE";

/** Takes over the connection that the page opened. Any later one has a new worker. */
export const OPEN_OPTIONS = { useNewConnection: false };

/** Long enough for a page that is being reloaded to let go. */
const WAIT_FOR_LOCK_MS = 1500;

let isClaimed = false;

declare global {
  /** The build's page asks for the lock before its scripts have loaded. */
  var holdsStorageLock: Promise<boolean> | undefined;
}

async function checkBrowser() {
  if (!window.isSecureContext) {
    throw new Refusal(
      "This browser stores data only for pages on https or localhost. Open the app from such an address.",
    );
  }
  const needs = [
    navigator.storage?.getDirectory,
    navigator.locks,
    AbortSignal.timeout,
    globalThis.WebAssembly,
  ];
  if (!needs.every(Boolean)) {
    throw new Refusal(
      "This browser lacks features that the app needs to store data. Open the app in a current Chrome or Firefox.",
    );
  }
  await navigator.storage.getDirectory().catch((error) => {
    throw new Refusal(
      "This browser will not let the app store data. Leave private browsing, or allow this site to store data.",
      messageOf(error),
    );
  });
}

function waitForLock() {
  const signal = AbortSignal.timeout(WAIT_FOR_LOCK_MS);
  return new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request("setlist-database", { signal }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch((error) => (signal.aborted ? resolve(false) : reject(error)));
  });
}

/**
 * Holds a lock for the page's life. Only one page can open the database, and
 * the lock also keeps this one out of the back-forward cache, where it would
 * block the next.
 */
export async function claimStorage(): Promise<void> {
  if (isClaimed) return;
  await checkBrowser();
  isClaimed = (await window.holdsStorageLock) || (await waitForLock());
  if (!isClaimed) {
    throw new Refusal(
      "The app is already open in another tab. Use that tab, or close it and try again.",
    );
  }
  // Asks the browser not to evict the data. A refusal leaves nothing to do.
  navigator.storage.persist().catch(() => {});
}
