import { existsSync } from "node:fs";
import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./support/fixtures";
import { damage } from "./support/screens";
import { tour } from "./support/tour";

/** Runs in the page: names the visible controls that are too small for a thumb. */
function smallControls() {
  const controls =
    "button, a, input, select, textarea, [role=radio], [role=switch]";
  return [...document.querySelectorAll(controls)]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 48;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const [colorScheme, viewport] of ["light", "dark"].flatMap((scheme) =>
  SIZES.map((size) => [scheme, size]),
)) {
  test.describe(`in ${colorScheme}, ${viewport.width} wide`, () => {
    test.use({ colorScheme, viewport });
    test("every screen passes axe and has 48-point targets", async ({
      app,
      page,
    }) => {
      test.slow();
      async function check(screen) {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const faults = violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`,
        );
        expect
          .soft([...faults, ...(await page.evaluate(smallControls))], screen)
          .toEqual([]);
        if (process.env.SCREENSHOTS) {
          await page.screenshot({
            path: `build/screens/${colorScheme}-${viewport.width}-${screen}.png`,
          });
        }
      }
      await tour(app, check);
      await damage(app);
      await check("damaged-data");
    });
  });
}

test.describe(() => {
  test.use({ serviceWorkers: "allow" });
  test("no screen asks for anything but the app's own files", async ({
    app,
    page,
    context,
  }) => {
    const requests = [];
    context.on("request", (request) =>
      requests.push(`${request.method()} ${request.url()}`),
    );
    page.on("websocket", (socket) => requests.push(socket.url()));
    await page.addInitScript(
      "navigator.storage.persist = async () => (window.hasAskedToPersist = true)",
    );
    await tour(app, () => {});

    const isOwnFile = (request) =>
      request.startsWith(`GET ${app.origin}/`) &&
      existsSync(
        `dist${decodeURIComponent(new URL(request.slice(4)).pathname)}`,
      );
    expect(requests.length).toBeGreaterThan(5);
    expect(requests.filter((request) => !isOwnFile(request))).toEqual([]);
    expect(await page.evaluate("window.hasAskedToPersist")).toBe(true);
  });
});

test("the launch loads at most 3 MB of script, and no backup, export, import or network code", async ({
  app,
  page,
}) => {
  const scripts = [];
  page.on("response", (response) => {
    if (response.url().endsWith(".js")) scripts.push(response.body());
  });
  await app.open();
  await expect(app.text("No songs yet")).toBeVisible();
  const loaded = Buffer.concat(await Promise.all(scripts));
  expect(loaded.length).toBeGreaterThan(1e6);
  expect(loaded.length).toBeLessThanOrEqual(3e6);
  for (const trace of [
    "setlist-backup",
    "escapeFormulae",
    "windows-1251",
    "AxiosError",
  ]) {
    expect(loaded.includes(trace), trace).toBe(false);
  }
});

test("the prompt comes up without the router, Reanimated, gestures or zod", async ({
  app,
  page,
}) => {
  await app.perform([240]);
  await page.route(/laterScreens|__common/, (route) => route.abort());
  const scripts = [];
  page.on("response", (response) => {
    if (response.url().endsWith(".js")) scripts.push(response.body());
  });
  await app.open();
  await app.press("Resume", "Complete entry");
  await expect(app.button("Finish")).toBeVisible();
  const loaded = Buffer.concat(await Promise.all(scripts));
  expect(loaded.length).toBeGreaterThan(5e5);
  expect(loaded.length).toBeLessThanOrEqual(1.25e6);
  const compiledAhead = Buffer.concat(
    (await Promise.all(scripts)).filter((script) =>
      script.includes("//# allFunctionsCalledOnLoad"),
    ),
  );
  expect(compiledAhead.includes("restore-prompt")).toBe(true);
  expect(compiledAhead.length).toBeLessThanOrEqual(5.5e5);
});

test("the app's own typefaces load, and other scripts fall back to a sans-serif", async ({
  app,
  page,
}) => {
  await app.seed([{ title: "夜の港" }]);
  await app.open();
  await expect(app.text("夜の港")).toHaveCSS(
    "font-family",
    /^DMSans-SemiBold.*sans-serif$/,
  );
  expect(
    await page.evaluate("[...document.fonts].map((font) => font.status)"),
  ).toEqual(Array(3).fill("loaded"));
});
