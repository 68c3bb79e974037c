import { cpSync, readdirSync } from "node:fs";
import { join } from "node:path";

import { putLaunchFirst } from "./launchFirst.mjs";
import { run } from "./run.mjs";

/**
 * Exports the web build, with a copy of its one page at every route, so that
 * a reload finds it even on a server with no fallback.
 * @param {string} folder
 * @param {Record<string, string>} [env]
 */
export function buildWeb(folder = "dist", env = {}) {
  run(`expo export -p web --output-dir ${folder}`, env);
  putLaunchFirst(folder);
  const routes = readdirSync("app", { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !/[_+]/.test(file))
    .map((file) => file.replace(/\(\w+\).|(index)?\.tsx$/g, ""))
    .filter(Boolean);
  for (const route of routes) {
    cpSync(join(folder, "index.html"), join(folder, route, "index.html"));
  }
  // Last, as it records a hash of every file.
  run(`tsx scripts/offline ${folder}`);
}
