import { NOW } from "@/test/records";
import { App } from "./support/app";
import { test as base, expect } from "./support/fixtures";
import { createProfile } from "./support/killableBrowser";
import { openSite } from "./support/releases";
import { tour } from "./support/tour";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  async site({}, provide) {
    const site = await openSite();
    await provide(site);
    site.close();
  },
  app: ({ page, site }, provide) => provide(new App(page, site.origin)),

  /** SIGKILLs the browser that it last started, and reopens its profile. */
  async relaunch({ site }, provide) {
    const profile = createProfile({ allowsServiceWorkers: true });
    await provide(async () => {
      await profile.kill();
      return new App(await profile.launch(), site.origin);
    });
    await profile.remove();
  },
});

test.use({ serviceWorkers: "allow" });

const releaseOf = (app) =>
  app.page.evaluate(() => document.documentElement.dataset.release ?? "first");

const savedVersions = (app) =>
  app.page.evaluate(async () => (await caches.keys()).length);

async function stopClock({ page }) {
  await page.clock.install({ time: NOW - 60_000 });
  await page.clock.pauseAt(NOW);
}

async function visit(app) {
  await app.open("/settings");
  await expect(app.text(/^Ready offline$/)).toBeVisible();
}

/** Has the browser look for a release now, and says how its download ended. */
const download = (app) =>
  app.page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.active;
    while (!/activated|redundant/.test(worker.state)) {
      await new Promise((resolve) => (worker.onstatechange = resolve));
    }
    return worker.state;
  });

/** Needs code that loads on first use. */
async function exportSongs(app) {
  await app.tab("Settings");
  const downloading = app.page.waitForEvent("download");
  await app.press("Export");
  await downloading;
}

const isLazyScript = ({ url }) => /\/textFiles-.*\.js/.test(url);

const FAULTS = {
  "is cut off": (request, response) => {
    if (!isLazyScript(request)) return false;
    response.writeHead(200, { "Content-Length": 9999 });
    response.write("__d(", () => response.destroy());
    return true;
  },
  "gets another file under the right name": (request, response) =>
    isLazyScript(request) && response.end("<p>Log in to the venue's wifi"),
};

test("after one visit, every screen works with no server", async ({
  app,
  page,
  site,
}) => {
  test.slow();
  await visit(app);
  site.goDown();
  const failures = [];
  page.on("requestfailed", (request) => {
    // Leaving a page cancels the scripts that it was still loading.
    if (request.failure().errorText === "net::ERR_ABORTED") return;
    failures.push(request.url());
  });
  page.on("pageerror", (error) => failures.push(error.message));
  await exportSongs(app);
  await tour(app, () => {});
  const fonts = await page.evaluate(() =>
    [...document.fonts].map(({ status }) => status),
  );
  expect(fonts).toEqual(["loaded", "loaded", "loaded"]);

  for (const path of ["/sets/", "/history/performance?id=1.5", "/nowhere"]) {
    await app.open(path);
    await expect(app.id("restore-prompt")).toBeVisible();
  }
  await app.open("/metadata.json");
  expect(await page.locator("#root").count()).toBe(0);
  expect(failures).toEqual([]);
});

test("the download waits for the first screen, however slow the signal", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.serviceWorker.register = async () => {
      window.hasBegunDownload = true;
    };
  });
  await stopClock(app);
  const fetching = new Promise((hold) => page.route(/laterScreens-/, hold));
  await page.goto(app.origin, { waitUntil: "commit" });
  const heldScript = await fetching;
  await page.clock.runFor(5000);
  await heldScript.continue();
  await expect(app.text("No songs yet")).toBeVisible();
  await page.clock.runFor(900);
  expect(await page.evaluate("window.hasBegunDownload")).toBeUndefined();
  await page.clock.runFor(100);
  await expect.poll(() => page.evaluate("window.hasBegunDownload")).toBe(true);
});

test("it can be installed", async ({ relaunch }) => {
  const app = await relaunch();
  await visit(app);
  const session = await app.page.context().newCDPSession(app.page);
  expect((await session.send("Page.getAppManifest")).errors).toEqual([]);
  expect(await session.send("Page.getInstallabilityErrors")).toEqual({
    installabilityErrors: [],
  });
});

test("an update leaves the open page whole, and takes over at the next launch", async ({
  app,
  site,
}) => {
  await visit(app);
  site.publish("second");
  expect(await download(app)).toBe("activated");
  site.goDown();
  await exportSongs(app);
  expect(await releaseOf(app)).toBe("first");

  await app.open();
  expect(await releaseOf(app)).toBe("second");
  await expect.poll(() => savedVersions(app)).toBe(1);
  await exportSongs(app);
});

test("a launch finds an update by itself", async ({ app, site }) => {
  await visit(app);
  site.publish("second");
  await app.open();
  expect(await releaseOf(app)).toBe("first");
  await expect.poll(() => savedVersions(app)).toBe(2);
});

test("a gig keeps its version through updates and kills, until it ends", async ({
  relaunch,
  site,
}) => {
  let app = await relaunch();
  await app.seed([240, 240]);
  await visit(app);
  // The second release is in before the gig starts, and the third during it.
  site.publish("second");
  await download(app);
  await app.tab("Sets");
  await app.startSet();
  await app.press("Complete entry");
  await expect(app.id("stage-title")).toHaveText("Song 2");
  site.publish("third");
  await download(app);
  site.goDown();

  for (let kills = 0; kills < 2; kills++) {
    app = await relaunch();
    await app.open();
    await expect(app.id("restore-prompt")).toContainText("Song 2");
    expect(await releaseOf(app)).toBe("first");
    await expect.poll(() => savedVersions(app)).toBe(2);
  }
  await app.press("Resume", "Skip", "Finish");
  await exportSongs(app);

  app = await relaunch();
  await app.open("/history");
  await expect(app.id("history-row")).toContainText("completed");
  expect(await releaseOf(app)).toBe("third");
});

test("a second tab neither ends a gig's hold nor loses its own files", async ({
  app,
  context,
  site,
}) => {
  await visit(app);
  await app.perform([240]);
  site.publish("second");
  await download(app);
  site.goDown();

  const other = new App(await context.newPage(), site.origin);
  for (let launches = 0; launches < 2; launches++) {
    await other.open();
    await expect(other.text("already open in another tab")).toBeVisible();
    expect(await releaseOf(other)).toBe("first");
  }

  await app.page.bringToFront();
  await app.press("Skip", "Finish");
  await exportSongs(app);
  await visit(app);
  expect(await releaseOf(app)).toBe("second");
  // Past the moment at which a lone page has the older versions deleted.
  await app.page.waitForTimeout(2000);
  await app.page.close();
  await other.press("Try again");
  await exportSongs(other);
});

for (const [name, fault] of Object.entries(FAULTS)) {
  test(`an update that ${name} changes nothing, and is tried again`, async ({
    app,
    site,
  }) => {
    await visit(app);
    site.fault = fault;
    site.publish("second");
    expect(await download(app)).toBe("redundant");
    site.goDown();
    await visit(app);
    expect(await releaseOf(app)).toBe("first");
    await exportSongs(app);

    site.comeBack();
    expect(await download(app)).toBe("activated");
    site.goDown();
    await visit(app);
    expect(await releaseOf(app)).toBe("second");
    await exportSongs(app);
  });
}

test("Settings says when the first download fails, and offers it again", async ({
  app,
  site,
}) => {
  // Or the launch's own attempt, a second later, would do the button's work.
  await stopClock(app);
  site.fault = FAULTS["is cut off"];
  await app.open("/settings");
  await expect(app.text("Not ready offline")).toBeVisible();
  site.comeBack();
  await app.press("Save for offline");
  await expect(app.text(/^Ready offline$/)).toBeVisible();
});

for (const [isKept, words] of [
  [true, "has promised to keep your data"],
  [false, "has not promised to keep your data"],
]) {
  test(`Settings says that the browser ${words}`, async ({ app, page }) => {
    await page.addInitScript(
      `navigator.storage.persisted = async () => ${isKept}`,
    );
    await visit(app);
    await expect(app.text(words)).toBeVisible();
  });
}

test("a browser with no service workers still runs the app, and says so", async ({
  app,
  page,
}) => {
  await page.addInitScript("delete Navigator.prototype.serviceWorker");
  await app.open("/settings");
  await expect(app.text("Not available offline")).toBeVisible();
});

for (const [lack, words] of [
  ["delete Navigator.prototype.storage", "lacks features that the app needs"],
  [
    "navigator.storage.getDirectory = () => Promise.reject(new Error())",
    "will not let the app store data",
  ],
]) {
  test(`the launch says when a browser ${words}`, async ({ app, page }) => {
    await page.addInitScript(lack);
    await app.open();
    await expect(app.text(words)).toBeVisible();
  });
}

test("a first launch that was cut short does not spoil the next", async ({
  app,
  page,
}) => {
  await app.open("/metadata.json");
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
    await pool.getFileHandle("first-of-six", { create: true });
  });
  await app.open();
  await expect(app.text("No songs yet")).toBeVisible();
});
