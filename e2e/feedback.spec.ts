import { buffer } from "node:stream/consumers";

import { App } from "./support/app";
import { expect, test } from "./support/fixtures";
import { listen, webBuild } from "./support/server";

test("without an address, Send is disabled and says why", async ({ app }) => {
  await app.open("/settings");
  await app.fill({ Message: "Hello" });
  await expect(app.button("Send")).toBeDisabled();
  await expect(app.text("no feedback address")).toBeVisible();
});

test.describe("in a build whose address is /feedback", () => {
  const MESSAGE = 'Você said "hi"\n🎸';
  const accept = (response) => response.writeHead(204).end();
  let app, server, received, answer;

  test.beforeEach(async ({ page }) => {
    const serveApp = webBuild("build/with-feedback");
    received = [];
    server = await listen(async (request, response) => {
      if (request.url !== "/feedback") return serveApp(request, response);
      received.push((await buffer(request)).toString());
      answer(response);
    });
    app = new App(page, server.origin);
    await app.seed([{ title: "Secret title" }]);
    await app.open("/settings");
    await app.fill({ Message: MESSAGE });
  });
  test.afterEach(() => server.close());

  async function sendAndCompare() {
    answer = accept;
    const preview = await app.id("feedback-preview").textContent();
    await app.press("Send");
    await expect(app.text("Sent. Thank you.")).toBeVisible();
    expect(received.splice(0)).toEqual([preview]);
    return JSON.parse(preview);
  }

  test("the bytes sent are the preview, with diagnostics only if asked", async ({
    page,
  }) => {
    expect(await sendAndCompare()).toEqual({ message: MESSAGE });

    await app.fill({ Message: "Again" });
    await page.getByRole("switch", { name: "Include diagnostics" }).check();
    expect(await sendAndCompare()).toEqual({
      message: "Again",
      diagnostics: {
        appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
        platform: "web",
        osVersion: "browser",
        songs: 1,
        sets: 1,
        performances: 0,
      },
    });
  });

  test("thanks never stand under an unsent message", async () => {
    await sendAndCompare();
    await app.fill({ Message: "And another thing" });
    await expect(app.text("Sent. Thank you.")).toBeHidden();
  });

  test("a failure goes with the message that it was about", async () => {
    answer = (response) => response.writeHead(500).end();
    await app.press("Send");
    await expect(app.alerts()).toBeVisible();
    await app.fill({ Message: "Something else" });
    await expect(app.alerts()).toHaveCount(0);
  });

  const redirect = (response) =>
    response.writeHead(302, { Location: "/" }).end();

  for (const [failure, cause, fail] of [
    [
      "refuses",
      /was not sent.*403/,
      (response) => response.writeHead(403).end(),
    ],
    [
      "breaks",
      /was not sent.*500/,
      (response) => response.writeHead(500).end(),
    ],
    ["redirects", /may not have arrived.*redirect/, redirect],
    ["never answers", /may not have arrived.*within 10 seconds/, () => {}],
  ]) {
    test(`a server that ${failure} leaves the text, and nothing is queued`, async () => {
      answer = fail;
      await app.press("Send");
      await expect(app.alerts()).toContainText(cause);
      await expect(app.button("Retry")).toBeVisible();
      await expect(app.field("Message")).toHaveValue(MESSAGE);
      expect(received.splice(0)).toHaveLength(1);
      await sendAndCompare();
    });
  }

  test("a server that is gone leaves the text", async () => {
    await sendAndCompare();
    server.close();
    await app.fill({ Message: MESSAGE });
    await app.press("Send");
    await expect(app.alerts()).toContainText("Network Error");
    await expect(app.field("Message")).toHaveValue(MESSAGE);
  });
});
