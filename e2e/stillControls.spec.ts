import { expect, test } from "./support/fixtures";
import { records, SCREENS } from "./support/screens";

/** Runs in the page: slows SQLite, so that frames are drawn between its answers. */
function slowStorage() {
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    setTimeout(() => post.call(this, message), 20);
  };
}

/** Runs in the page: names the shown controls that move with no input between. */
function watchMoves() {
  window.moved = new Set();
  let tops = new Map();
  for (const type of ["click", "input", "scroll"]) {
    addEventListener(type, () => tops.clear(), { capture: true });
  }
  (function look() {
    const last = tops;
    tops = new Map();
    for (const control of document.querySelectorAll(
      "button, input, textarea, [role=radio], [role=switch]",
    )) {
      if (!control.checkVisibility({ opacityProperty: true })) continue;
      const { top } = control.getBoundingClientRect();
      if (top > innerHeight) continue;
      tops.set(control, top);
      if (Math.abs(top - (last.get(control) ?? top)) > 4) {
        window.moved.add(control.ariaLabel ?? control.textContent);
      }
    }
    requestAnimationFrame(look);
  })();
}

// Ahead of `watchWrites`, which then counts a delayed call as pending.
test.beforeEach(async ({ page }) => {
  await page.addInitScript(slowStorage);
  await page.addInitScript(watchMoves);
});

const LAST_TO_BE_READ = {
  songs: (app) => app.id("song-row"),
  "song editor": (app) => app.id("song-usual"),
  "set editor": (app) => app.id("set-usual"),
  "sets with a draft": (app) => app.button("Continue editing"),
  performance: (app) => app.id("performance-entry"),
  stats: (app) => app.id("stats-count"),
  settings: (app) => app.page.getByRole("switch"),
};

for (const [name, landmark] of Object.entries(LAST_TO_BE_READ)) {
  test(`no control moves while a screen is read: ${name}`, async ({
    app,
    page,
  }) => {
    await app.seedRecords(records());
    await SCREENS[name](app);
    await landmark(app).first().waitFor();
    await app.written();
    await expect(landmark(app).first()).toBeVisible();
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect(await page.evaluate("[...moved]")).toEqual([]);
  });
}
