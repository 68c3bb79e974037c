import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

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
  /** @param {string} name */
  const scriptTag = (name) =>
    `<script src="${scriptPath(name)}" defer></script>`;

  const head = [
    `<script>(${warmDatabase})("${scriptPath("worker")}")</script>`,
    `<meta name="later-scripts" content="${["__common", "laterScreens"].map(scriptPath).join(" ")}">`,
    ...paths
      .filter((path) => path.endsWith(".ttf"))
      .map(
        (path) => `<link rel="preload" href="${path}" as="font" crossorigin>`,
      ),
  ];
  const scripts = ["__expo-metro-runtime", "index"];

  const page = join(folder, "index.html");
  const html = readFileSync(page, "utf8")
    .replace(/(<script src=[^>]*><\/script>)+/, scripts.map(scriptTag).join(""))
    .replace("<title>", `${head.join("")}<title>`);
  writeFileSync(page, html);
}
