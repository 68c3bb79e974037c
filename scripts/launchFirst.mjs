import { createHash } from "node:crypto";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { splitEntry } from "./splitEntry.mjs";

/**
 * Runs in the page, ahead of its scripts. SQLite is compiled and the database
 * read once while they load; patches/expo-sqlite then takes the worker over, and
 * db/open.ts the connection.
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
        for (const type of ["open", "exec"])
          worker.postMessage({ type, id: -1, data });
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
  Object.assign(window, { holdsStorageLock });
}

/**
 * Replaces Metro's runtime and entry script with the parts of `splitEntry`, and
 * returns the tags that run them.
 * @param {string} folder
 * @param {string} runtimePath
 * @param {string} entryPath
 */
function replaceEntry(folder, runtimePath, entryPath) {
  const { scripts, start } = splitEntry(
    readFileSync(join(folder, runtimePath), "utf8"),
    readFileSync(join(folder, entryPath), "utf8"),
  );
  for (const path of [runtimePath, entryPath]) rmSync(join(folder, path));
  const tags = Object.entries(scripts).map(([name, code]) => {
    const hash = createHash("md5").update(code).digest("hex");
    const path = entryPath.replace(/[^/]+$/, `${name}-${hash}.js`);
    writeFileSync(join(folder, path), code);
    return `<script src="${path}" defer></script>`;
  });
  // A module, so that it waits its turn after those.
  return [...tags, `<script type="module">${start}</script>`];
}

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
  const scripts = replaceEntry(
    folder,
    scriptPath("__expo-metro-runtime"),
    scriptPath("index"),
  );

  const page = join(folder, "index.html");
  const html = readFileSync(page, "utf8")
    .replace(/(<script src=[^>]*><\/script>)+/, scripts.join(""))
    .replace("<title>", `${head.join("")}<title>`);
  writeFileSync(page, html);
}
