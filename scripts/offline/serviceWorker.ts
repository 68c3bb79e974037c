import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { getManifest } from "workbox-build";

import {
  PAGE_PATH,
  VERSION_LABEL,
  WORKER_PATH,
} from "@/platform/offlineVersions";
import { addToPages } from "./pages";

const sha256 = (data: string | Buffer) => createHash("sha256").update(data);

/** Every file but the routes' copies of the page, with the page last. */
async function listFiles(folder: string) {
  const { manifestEntries = [], warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ["**"],
    // In place of Workbox's list, which would skip assets/node_modules.
    globIgnores: ["*/**/index.html", `.${WORKER_PATH}`],
    maximumFileSizeToCacheInBytes: 50e6,
    modifyURLPrefix: { "": "/" },
    // These may come from the HTTP cache, which the first visit has just filled.
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\b/,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  return manifestEntries
    .map((file) => ({
      ...file,
      // A file cut short, or replaced by another release, fails the download.
      integrity: `sha256-${sha256(readFileSync(join(folder, file.url))).digest("base64")}`,
    }))
    .sort((a, b) => Number(a.url === PAGE_PATH) - Number(b.url === PAGE_PATH));
}

/** Names the version after its files, and writes the worker that saves them. */
export async function writeServiceWorker(folder: string) {
  const contents = sha256(JSON.stringify(await listFiles(folder)));
  const version = `${VERSION_LABEL}-${contents.digest("hex").slice(0, 16)}`;
  addToPages(folder, [`<meta name="${VERSION_LABEL}" content="${version}">`]);
  await build({
    entryPoints: ["platform/offlineWorker.ts"],
    outfile: join(folder, WORKER_PATH),
    bundle: true,
    minify: true,
    target: "es2020",
    define: {
      BUILD: JSON.stringify({ version, files: await listFiles(folder) }),
    },
  });
}
