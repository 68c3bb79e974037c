import { expect, test } from "./support/fixtures";

const SCREENS = [
  [320, 568],
  [360, 640],
  [390, 844],
  [820, 1180],
].flatMap(([short, long]) => [
  { width: short, height: long },
  { width: long, height: short },
]);

const TEXTS = {
  prose: "The Rime of the Ancient Mariner, as it was first told at sea; ",
  widest: "WWWWWWW MMMMMMMMM ",
  unbroken: "m",
};

/** Runs in the page: names every text or button that clips or overlaps. */
function findFaults() {
  const stage = [...document.querySelectorAll("main")].find(
    (main) => main.offsetParent,
  );
  const parts = [...stage.querySelectorAll("[dir=auto], button")].filter(
    (part) => part.textContent,
  );
  const faults = [];
  for (const part of parts) {
    const name = part.dataset.testid ?? part.textContent.slice(0, 20);
    const box = part.getBoundingClientRect();
    if (
      box.left < 0 ||
      box.top < 0 ||
      box.right > innerWidth ||
      box.bottom > innerHeight
    ) {
      faults.push(`${name} leaves the screen`);
    }
    const mayShorten =
      name === "stage-title" ||
      name === "button-detail" ||
      part.closest("[data-testid=stage-next-line]");
    // Glyphs overhang a tight line a little; a hidden line is much more.
    const fontSize = parseFloat(getComputedStyle(part).fontSize);
    const isCut =
      part.scrollWidth > part.clientWidth + 1 ||
      part.scrollHeight > part.clientHeight + fontSize / 4;
    if (isCut && !mayShorten) faults.push(`${name} is cut`);
    for (const other of parts) {
      if (other.contains(part) || part.contains(other)) continue;
      const { left, right, top, bottom } = other.getBoundingClientRect();
      const across = Math.min(right, box.right) - Math.max(left, box.left);
      const down = Math.min(bottom, box.bottom) - Math.max(top, box.top);
      if (across > 1 && down > 1) faults.push(`${name} overlaps`);
    }
  }
  return faults;
}

async function expectFitEverywhere(app) {
  for (const textSize of ["100%", "200%"]) {
    await app.page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    for (const screen of SCREENS) {
      await app.page.setViewportSize(screen);
      const message = `${screen.width} × ${screen.height} at ${textSize}`;
      await expect
        .poll(() => app.page.evaluate(findFaults), message)
        .toEqual([]);
    }
  }
}

for (const [kind, text] of Object.entries(TEXTS)) {
  test(`nothing clips or overlaps with the longest ${kind} text and +100:00`, async ({
    app,
    page,
  }) => {
    const song = {
      title: text.repeat(120).slice(0, 120),
      cue: text.repeat(80).slice(0, 80),
      key: "F♯ minor",
      bpm: 400,
      targetSec: 3600,
    };
    await app.performOnStillClock(Array(30).fill(song), { targetSec: 60 });
    await app.pass(1);
    await app.tap("Complete entry");
    await app.tap("Pause");
    await expect(app.button("Undo")).toBeVisible();
    await expectFitEverywhere(app);
    await app.pass(1);
    await app.tap("Resume");
    await app.pass(3600 + 6000);
    await expect(app.id("stage-countdown")).toHaveText("+100:00");
    await expectFitEverywhere(app);
    await app.tap("Pause");
    await expectFitEverywhere(app);

    await page.reload();
    await expect(app.id("restore-prompt")).toContainText("PAUSED");
    await expectFitEverywhere(app);
  });
}

test.describe("on a 12-hour phone", () => {
  test.use({ locale: "en-US" });
  test("nothing clips standing by, or after the last entry", async ({
    app,
    page,
  }) => {
    await page.clock.setFixedTime("2027-01-09T22:22:00Z");
    await app.seed([3600], { offStageBy: "22:00" });
    await app.open("/sets");
    await app.press("Stand by");
    await expect(app.id("stage-ends")).toHaveText("11:22 pm");
    await expectFitEverywhere(app);
    await app.press("Start performance", "Complete entry");
    await expect(app.button("Encore")).toBeVisible();
    await expectFitEverywhere(app);
  });
});

test("after the countdown, the time over is the largest number", async ({
  app,
  page,
}) => {
  await app.performOnStillClock([240], { targetSec: 5400 });
  await expect(app.id("stage-target")).toHaveText("-1:26:00");
  for (const screen of [...SCREENS, { width: 390, height: 844 }]) {
    await page.setViewportSize(screen);
    await expect
      .poll(
        () =>
          app
            .id("stage")
            .locator("[dir=auto]")
            .evaluateAll((texts) =>
              texts
                .filter((text) => /^[+-]?\d+:\d\d/.test(text.textContent))
                .map((text) => [
                  parseFloat(text.style.fontSize),
                  text.dataset.testid,
                ])
                .sort(([a], [b]) => b - a)
                .slice(0, 2)
                .map(([size, id]) =>
                  innerHeight === 844 && size < 32 ? size : id,
                ),
            ),
        `${screen.width} × ${screen.height}`,
      )
      .toEqual(["stage-countdown", "stage-target"]);
  }
});

test("the countdown is large, ignores the text size, and nothing moves", async ({
  app,
  page,
}) => {
  const fontSize = () =>
    app
      .id("stage-countdown")
      .evaluate((digits) => parseFloat(getComputedStyle(digits).fontSize));
  const boxes = () =>
    Promise.all(
      [
        app.id("stage-countdown"),
        app.button("Complete entry"),
        app.button("Skip"),
      ].map((part) => part.boundingBox()),
    );
  await app.performOnStillClock([
    738,
    { title: TEXTS.prose, cue: TEXTS.prose, targetSec: 738 },
  ]);
  const before = await boxes();
  const portraitSize = await fontSize();
  expect(portraitSize).toBeGreaterThanOrEqual(110);
  expect(before[1].height).toBeGreaterThanOrEqual(72);

  await app.pass(1);
  await app.tap("Pause");
  await app.press("Skip");
  await expect(app.id("stage-title")).toContainText("Rime");
  expect(await boxes()).toEqual(before);

  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(fontSize).toBeGreaterThan(portraitSize);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(fontSize).toBe(portraitSize);
});
