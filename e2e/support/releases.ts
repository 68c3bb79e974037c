import { execSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { listen, webBuild } from "./server";

/** The build as another release would be: no script keeps its name. */
function makeRelease(folder, name) {
  cpSync("dist", folder, { recursive: true });
  const rename = (text) =>
    text.replace(/-[\da-f]{32}\.js/g, (end) => `-${name}${end}`);
  for (const file of readdirSync(folder, { recursive: true })) {
    if (!/\.(js|html)$/.test(file)) continue;
    const text = rename(readFileSync(join(folder, file), "utf8"))
      .replace(/<meta name="setlist-version".*?>/, "")
      .replace("<html", `<html data-release="${name}"`);
    rmSync(join(folder, file));
    writeFileSync(join(folder, rename(file)), text);
  }
  execSync(`npx tsx scripts/offline "${folder}"`);
}

/** A server that has only the latest release, and can fail or go away. */
export async function openSite() {
  const root = mkdtempSync(join(tmpdir(), "setlist-releases-"));
  let serve = webBuild();
  const site = {
    /** Answers in the server's place, if it returns true. */
    fault: null,
    publish(name) {
      makeRelease(join(root, name), name);
      serve = webBuild(join(root, name));
    },
    goDown: () => (site.fault = (request) => !!request.socket.destroy()),
    comeBack: () => (site.fault = null),
  };
  const { origin, close } = await listen((request, response) => {
    if (!site.fault?.(request, response)) serve(request, response);
  });
  return Object.assign(site, {
    origin,
    close() {
      close();
      rmSync(root, { recursive: true });
    },
  });
}
