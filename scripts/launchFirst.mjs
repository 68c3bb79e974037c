import { createHash } from "node:crypto";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { splitEntry } from "./splitEntry.mjs";

/**
 * Runs in the page, ahead of its scripts. SQLite is compiled and the database
 * read once while they load; patches/expo-sqlite then takes the worker over.
 * @param {string} workerPath
 */
function warmDatabase(workerPath) {
  const worker = new Worker(workerPath);
  Object.assign(window, { expoSqliteWorker: worker });
  // Only the page that holds the lock of platform/storage.web.ts may touch the files.
  const holdsStorageLock = new Promise((resolve) => {
    if (!navigator.locks) return resolve(false);
    navigator.locks
      .request("setlist-database", { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        if (!lock) return;
        const data = {
          nativeDatabaseId: -1,
          databasePath: "./setlist.db",
          options: {},
          source: "SELECT * FROM performances WHERE status = 'running'",
        };
        for (const type of ["open", "exec", "close"])
          worker.postMessage({ type, id: -1, data });
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
  Object.assign(window, { holdsStorageLock });
}

/**
 * Replaces the entry script with its parts, and returns the tags that run them.
 * @param {string} folder
 * @param {string} entryPath
 */
function replaceEntry(folder, entryPath) {
  const entry = join(folder, entryPath);
  const { scripts, start } = splitEntry(readFileSync(entry, "utf8"));
  rmSync(entry);
  const tags = Object.entries(scripts).map(([name, code]) => {
    const hash = createHash("md5").update(code).digest("hex");
    const path = entryPath.replace(/[^/]+$/, `${name}-${hash}.js`);
    writeFileSync(join(folder, path), code);
    return scriptTag(path);
  });
  // A module, so that it waits its turn after those.
  return [...tags, `<script type="module">${start}</script>`];
}

/** @param {string} path */
const scriptTag = (path) => `<script src="${path}" defer></script>`;

/**
 * Rewrites the exported page so that nothing stands before the restore prompt.
 * Expo's own runs every shared module first, and leaves SQLite's worker and the
 * fonts until the app asks for them.
 * @param {string} folder
 */
export function putLaunchFirst(folder) {
  const paths = readdirSync(folder, { recursive: true, encoding: "utf8" }).map(
    (file) => `/${file.replaceAll("\\", "/")}`,
  );
  /** @param {string} name */
  function scriptPath(name) {
    const path = paths.find((each) => each.includes(`/web/${name}-`));
    if (!path) throw new Error(`The export has no script named ${name}.`);
    return path;
  }

  const head = [
    `<script>(${warmDatabase})("${scriptPath("worker")}")</script>`,
    `<meta name="later-scripts" content="${["__common", "laterScreens"].map(scriptPath).join(" ")}">`,
    ...paths
      .filter((path) => path.endsWith(".ttf"))
      .map(
        (path) => `<link rel="preload" href="${path}" as="font" crossorigin>`,
      ),
  ];
  const scripts = [
    scriptTag(scriptPath("__expo-metro-runtime")),
    ...replaceEntry(folder, scriptPath("index")),
  ];

  const page = join(folder, "index.html");
  const html = readFileSync(page, "utf8")
    .replace(/(<script src=[^>]*><\/script>)+/, scripts.join(""))
    .replace("<title>", `${head.join("")}<title>`);
  writeFileSync(page, html);
}
