import { existsSync } from "node:fs";
import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./support/fixtures";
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

for (const [colorScheme, viewport] of [
  ["light", { width: 390, height: 844 }],
  ["dark", { width: 320, height: 568 }],
]) {
  test.describe(`in ${colorScheme}, ${viewport.width} wide`, () => {
    test.use({ colorScheme, viewport });
    test("every screen passes axe and has 48-point targets", async ({
      app,
      page,
    }) => {
      test.slow();
      await tour(app, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const faults = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect
          .soft([...faults, ...(await page.evaluate(smallControls))], screen)
          .toEqual([]);
        if (process.env.SCREENSHOTS) {
          await page.screenshot({
            path: `build/screens/${colorScheme}-${screen}.png`,
          });
        }
      });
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

test("the launch loads at most 3 MB of script, and no backup, CSV or network code", async ({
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
  for (const trace of ["setlist-backup", "escapeFormulae", "AxiosError"]) {
    expect(loaded.includes(trace), trace).toBe(false);
  }
});
