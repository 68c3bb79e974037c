/// <reference lib="webworker" />
// The service worker. A browser activates a waiting worker by itself once no
// page is open, as after a kill mid-gig, so waiting would hold nothing back.
// Instead each version has its own cache, and each launch is given one of them.
import { PrecacheController, type PrecacheEntry } from "workbox-precaching";

import { heldVersion, savedPage, VERSION_LABEL } from "./offlineVersions";

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const BUILD: { version: string; files: PrecacheEntry[] };

const { version, files } = BUILD;
const precache = new PrecacheController({ cacheName: version });
precache.addToCacheList(files);

async function pageToLaunch() {
  const held = await heldVersion.get().catch(() => undefined);
  return (held && (await savedPage(held))) || savedPage(version);
}

/** Code and fonts have a hash in their names, so a page finds only its own. */
async function savedFile(path: string) {
  const anyRevision = { ignoreSearch: true };
  return (
    (await caches.match(path, { ...anyRevision, cacheName: version })) ??
    caches.match(path, anyRevision)
  );
}

async function answer(request: Request) {
  const { pathname } = new URL(request.url);
  const isRoute =
    request.mode === "navigate" && !/\.(?!html$)\w+$/.test(pathname);
  const finding = isRoute ? pageToLaunch() : savedFile(pathname);
  return (await finding.catch(() => undefined)) ?? fetch(request);
}

/** Deletes the older versions, except the one that the only open page runs. */
async function tidyAround(pageVersion: string) {
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const oldestFirst = await caches.keys();
  if (pages.length > 1 || self.registration.installing) return;
  for (const name of oldestFirst) {
    if (name === version) return;
    if (name.startsWith(VERSION_LABEL) && name !== pageVersion) {
      await caches.delete(name);
    }
  }
}

self.addEventListener("install", (event) => {
  void self.skipWaiting();
  event.waitUntil(precache.install(event));
});

self.addEventListener("activate", (event) => {
  event.waitUntil(self.clients.claim());
});

self.addEventListener("fetch", (event) => {
  const { method, url } = event.request;
  if (method === "GET" && new URL(url).origin === self.location.origin) {
    event.respondWith(answer(event.request));
  }
});

self.addEventListener("message", (event) => {
  event.waitUntil(tidyAround(event.data.tidyAround));
});
