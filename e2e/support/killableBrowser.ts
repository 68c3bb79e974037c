import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { chromium } from "@playwright/test";

import { findBrowser } from "@/scripts/findBrowser.mjs";

const FLAGS = [
  "--headless",
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--remote-debugging-port=0",
  ...(process.getuid?.() === 0 ? ["--no-sandbox"] : []),
];

/** A browser profile on disk, whose browser can be killed and started again. */
export function createProfile({ allowsServiceWorkers = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), "setlist-profile-"));
  let kill = async () => {};

  async function launch() {
    const child = spawn(
      findBrowser() ?? chromium.executablePath(),
      [...FLAGS, `--user-data-dir=${folder}`, "about:blank"],
      // Its own process group, so that one signal reaches every process.
      { detached: true, stdio: ["ignore", "ignore", "pipe"] },
    );
    const exited = once(child, "close");
    const signal = () => child.pid && process.kill(-child.pid, "SIGKILL");
    process.once("exit", signal);
    kill = async () => {
      kill = async () => {};
      process.off("exit", signal);
      signal();
      child.stderr.destroy();
      await exited;
    };
    for await (const line of createInterface(child.stderr)) {
      const address = /DevTools listening on (\S+)/.exec(line)?.[1];
      if (!address) continue;
      child.stderr.resume();
      const [context] = (
        await chromium.connectOverCDP(address, { isLocal: true })
      ).contexts();
      if (!context) break;
      if (!allowsServiceWorkers) {
        await context.addInitScript("delete Navigator.prototype.serviceWorker");
      }
      const page = await context.newPage();
      await page.setViewportSize({ width: 390, height: 844 });
      return page;
    }
    throw new Error("The browser did not start.");
  }

  return {
    launch,
    kill: () => kill(),
    async remove() {
      await kill();
      rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
