// What the build, the page and the service worker agree on.
import { createStore, get, set } from "idb-keyval";

export const WORKER_PATH = "/service-worker.js";
export const PAGE_PATH = "/index.html";

/** Names the page's `<meta>` for its version, and begins every version's name. */
export const VERSION_LABEL = "setlist-version";

const store = createStore("setlist-offline", "versions");

/** The version on which the running gig was last shown, if there is a gig. */
export const heldVersion = {
  get: () => get<string | undefined>("held", store),
  set: (version: string | undefined) => set("held", version, store),
};

/** A version's cache has its name. The page is stored last, so this means whole. */
export const savedPage = (version: string) =>
  caches.match(PAGE_PATH, { cacheName: version, ignoreSearch: true });
