import { setTimeout as sleep } from "node:timers/promises";

import { centreOf, createFinger } from "./support/finger";
import { expect, test } from "./support/fixtures";
import { records, SCREENS } from "./support/screens";

test.use({ hasTouch: true });

const GAPS_MS = [120, 200, 300];
const CONTROLS = "button, [role=radio], [role=switch], [role=tab]";

/** Runs in the page: the controls of the topmost layer, by kind. */
function installControlFinder(selector) {
  window.findControls = () => {
    const layers = [...document.querySelectorAll("[role$=dialog]")];
    const kinds = new Map();
    for (const control of (layers.at(-1) ?? document).querySelectorAll(
      selector,
    )) {
      if (!control.offsetParent || control.closest("[aria-hidden=true]"))
        continue;
      const name =
        control.dataset.testid ??
        (control.hasAttribute("aria-pressed") ? "tag" : control.ariaLabel) ??
        control.closest("[data-testid]")?.dataset.testid;
      const kind = `${control.role} ${name?.replace(/^Move .*/, "Move")}`;
      kinds.set(kind, [...(kinds.get(kind) ?? []), control]);
    }
    return kinds;
  };
}

/** Runs in the page: all that a tap could change, less the running clocks. */
function stateOfApp() {
  const { activeElement, body } = document;
  const isTimed = !!document.querySelector(
    "[data-testid^=stage-], [aria-label='Back to stage']",
  );
  return JSON.stringify({
    url: location.href,
    commits: window.writes.commits,
    isBusy:
      !document.querySelector("main") ||
      window.writes.pending > 0 ||
      !!document.querySelector("[role=progressbar]"),
    text: isTimed
      ? body.innerText.replace(/[+-]?[\d:]{4,}/g, "")
      : body.innerText,
    checked: document.querySelectorAll(
      "[aria-checked=true], [aria-pressed=true]",
    ).length,
    field:
      activeElement.matches("input, textarea, select") &&
      activeElement.ariaLabel,
    isLocked: !!document.querySelector(
      "main:has([data-testid$=-countdown]) [aria-disabled=true]:not([disabled])",
    ),
  });
}

/** Runs in the page, whose frames a busy machine holds up: a list grows only after one. */
async function nextMoment() {
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => setTimeout(resolve, 60));
}

async function settled(page) {
  for (let last, steady = 0; ; await page.evaluate(nextMoment)) {
    const state = await page.evaluate(stateOfApp);
    steady = state === last ? steady + 1 : 0;
    last = state;
    if (steady >= 2 && !/"is(Busy|Locked)":true/.test(state)) return state;
  }
}

for (const [width, height] of [
  [360, 640],
  [390, 844],
  [412, 915],
]) {
  test.describe(`at ${width} × ${height}`, () => {
    test.use({ viewport: { width, height } });

    for (const [name, reach] of Object.entries(SCREENS)) {
      test(`a double tap on each control counts once: ${name}`, async ({
        app,
        page,
      }) => {
        test.slow();
        await page.addInitScript(installControlFinder, CONTROLS);
        await app.seedRecords(records());
        const finger = await createFinger(page);
        await reach(app);
        let reached = await settled(page);
        const kinds = await page.evaluate("[...findControls().keys()]");
        // The tab bar is the same everywhere.
        const own = kinds.filter(
          (kind) => name === "songs" || !kind.startsWith("tab "),
        );
        expect(own.length).toBeGreaterThan(0);

        let state = reached;
        for (const [index, kind] of own.entries()) {
          if (state !== reached) {
            await reach(app);
            reached = await settled(page);
          }
          // Of rows, one in mid-screen, where questions come up.
          const control = await page.evaluateHandle((kind) => {
            const all = window.findControls().get(kind);
            return all[Math.min(3, all.length - 1)];
          }, kind);
          const spot = await centreOf(control);
          await sleep(400);
          const liftMs = await finger.tap(spot);
          state = await settled(page);
          await finger.tap(spot, liftMs + GAPS_MS[index % GAPS_MS.length]);
          expect.soft(await settled(page), kind).toBe(state);
        }
      });
    }
  });
}

async function editEleven(app) {
  await app.seed(Array(11).fill({ title: "Same", key: "G" }));
  await app.open("/sets");
  await app.openSet();
  return [
    await createFinger(app.page),
    await centreOf(app.button("Remove").first()),
  ];
}

test("a tap 400 ms later, elsewhere, or after typing is not held up", async ({
  app,
}) => {
  const [finger, spot] = await editEleven(app);
  const expectEntries = (count) =>
    expect(app.id("set-total")).toHaveText(`${count * 4}:00`);
  let atMs = await finger.tap(spot, Date.now() + 400);
  await expectEntries(10);
  atMs = await finger.tap(spot, atMs + 400);
  await expectEntries(9);
  const below = await centreOf(app.button("Remove").nth(1));
  atMs = await finger.tap(below, atMs + 100);
  await expectEntries(8);
  await app.fill({ Name: "Typed" });
  await finger.tap(below, atMs + 100);
  await expectEntries(7);
});

test("a keyboard, and selecting a word in a field, are not held up", async ({
  app,
  page,
}) => {
  await editEleven(app);
  for (let times = 0; times < 3; times++) {
    await app.button("Remove").first().press("Enter");
  }
  await expect(app.id("set-total")).toHaveText("32:00");
  await app.fill({ Name: "Friday night" });
  await app.field("Name").dblclick({ position: { x: 30, y: 24 } });
  await page.keyboard.type("Sunday");
  await expect(app.field("Name")).toHaveValue("Sunday night");
});

test("a touch that begins on a locked Skip does nothing, however late it lifts", async ({
  app,
  page,
}) => {
  await app.performOnStillClock([240, 240, 240]);
  await app.pass(10);
  const finger = await createFinger(page);
  const spot = await centreOf(app.button("Skip"));
  const liftMs = await finger.tap(spot, Date.now() + 400);
  await expect(app.id("stage-title")).toHaveText("Song 2");
  await app.pass(0.5);
  await finger.down(spot, liftMs + 500);
  await app.pass(0.2);
  await expect(app.button("Skip")).toBeEnabled();
  await finger.up(liftMs + 700);
  await app.tap("Pause");
  await expect(app.id("stage-title")).toHaveText("Song 2");
});

for (const [place, goAndReturn] of Object.entries({
  "the tabs": (app) => app.press("Leave stage", "Back to stage"),
  "the running order": (app) => app.press("Running order", "Close"),
  "another app": ({ page }) =>
    page.evaluate(() => {
      for (const value of ["hidden", "visible"]) {
        Object.defineProperty(document, "visibilityState", {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event("visibilitychange"));
      }
    }),
})) {
  test(`the entry is locked after a return from ${place}`, async ({ app }) => {
    await app.performOnStillClock([240]);
    await app.pass(10);
    await goAndReturn(app);
    await expect(app.button("Skip")).toBeDisabled();
    await app.pass(0.6);
    await expect(app.button("Skip")).toBeEnabled();
  });
}

test("the Abort question keeps its verb off the controls, and a held one closes", async ({
  app,
  page,
}) => {
  await app.performOnStillClock([{ title: "Long title ".repeat(10) }]);
  await app.button("Abort").hover();
  await page.mouse.down();
  await app.pass(1);
  await page.mouse.up();
  const verb = app.button("Abort", app.dialog());
  const complete = page.locator("[aria-label='Complete entry']");
  for (const [short, long] of [
    [320, 568],
    [360, 640],
    [390, 844],
    [412, 915],
  ]) {
    for (const [width, height] of [
      [short, long],
      [long, short],
    ]) {
      await page.setViewportSize({ width, height });
      await expect
        .poll(async () => {
          const [a, b] = [
            await verb.boundingBox(),
            await complete.boundingBox(),
          ];
          return a.x + a.width <= b.x || a.y + a.height <= b.y;
        }, `${width} × ${height}`)
        .toBe(true);
      await expect(verb).toBeVisible();
    }
  }
  await app.pass(10);
  await expect(app.dialog()).toBeHidden();
  await app.button("Abort").press("Enter");
  await app.pass(60);
  await expect(app.dialog()).toBeVisible();
});
