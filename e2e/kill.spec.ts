import { setTimeout as sleep } from "node:timers/promises";

import { findRunningId, getTrail } from "@/db/trail";
import { expect, test } from "./support/fixtures";

test("killed mid-performance", async ({ killable }) => {
  let app = await killable.launch();
  await app.perform([240, 240, 240]);
  await app.press("Complete entry");
  await expect(app.id("stage-title")).toHaveText("Song 2");
  await killable.kill();
  await sleep(2000);

  app = await killable.launch();
  await app.open();
  await expect(app.id("restore-prompt")).toContainText(
    /Song 2.*Friday.*Away for \d+ s/,
  );
  await expect(app.id("stage-countdown")).toHaveText(/^3:([0-4]\d|5[0-8])$/);
  await expect(app.button("Abort")).toBeVisible();
  await app.press("Resume", "Complete entry", "Skip", "Finish");
  await app.tab("History");
  await expect(app.id("history-row")).toContainText("completed");
});

for (const path of ["/", "/sets", "/history/performance?id=gone", "/stage"]) {
  test(`Abort at the prompt on ${path} asks, then leads to the summary`, async ({
    app,
  }) => {
    await app.perform([240, 240]);
    await app.open(path);
    await app.press("Abort");
    await app.answer("Abort");
    await expect(app.id("performance-entry")).toContainText([
      "not reached",
      "not reached",
    ]);
  });
}

const ROUNDS = process.env.SOAK ? 40 : 1;
const TAPS = [
  ["Pause", "pause"],
  ["Complete entry", "complete_entry"],
  ["Resume", "resume"],
  ["Skip", "skip"],
];
const DELAYS_MS = [0, 5, 20, 100];

/** Runs in the page: resolves in the very task that first shows the tap. */
function tapAndSee(button) {
  const shown = () =>
    ["title", "status"]
      .map(
        (part) =>
          document.querySelector(`[data-testid=stage-${part}]`).textContent,
      )
      .join();
  const before = shown();
  return new Promise((resolve) => {
    new MutationObserver(() => shown() !== before && resolve()).observe(
      document.body,
      { subtree: true, childList: true, characterData: true },
    );
    button.click();
  });
}

for (let round = 0; round < ROUNDS; round++) {
  test(`five SIGKILLs lose no tap that was shown, round ${round + 1}`, async ({
    killable,
  }) => {
    let app = await killable.launch();
    await app.perform([240, 240, 240]);
    for (const [index, [name]] of TAPS.entries()) {
      if (index > 0) await app.press("Resume");
      await expect(app.button("Skip")).toBeEnabled();
      await app.button(name).evaluate(tapAndSee);
      const delayMs = DELAYS_MS[(index + round) % DELAYS_MS.length];
      if (delayMs > 0) await sleep(delayMs);
      app = await killable.launch();
      await app.open();
      await expect(app.id("restore-prompt")).toBeVisible();
    }

    app = await killable.launch();
    const { events } = await app.withDatabase((database) =>
      database.read(async (sql) => getTrail(sql, await findRunningId(sql))),
    );
    expect(events.map(({ type }) => type)).toEqual([
      "start",
      ...TAPS.map(([, type]) => type),
    ]);
  });
}

test("the browser's SQLite guards the trail too", async ({ app }) => {
  await app.perform([240]);
  await app.withDatabase(async (database) => {
    for (const source of [
      "UPDATE events SET monoMs = 1",
      "INSERT OR REPLACE INTO events SELECT * FROM events",
      "DELETE FROM events",
    ]) {
      await expect(
        database.write((sql) => sql.execAsync(source)),
      ).rejects.toThrow("History is protected");
    }
  });
});

test("a SIGKILL with half a transaction in the file rolls it back", async ({
  killable,
}) => {
  let app = await killable.launch();
  await app.seed(Array(60).fill({ notes: "old ".repeat(2000) }));
  await new Promise((resolve) => {
    void app.withDatabase((database) =>
      database.write(async (sql) => {
        // So small a cache makes SQLite write pages before the commit.
        await sql.execAsync(
          "PRAGMA cache_size = 5; UPDATE songs SET notes = upper(notes)",
        );
        await new Promise(resolve);
      }),
    );
  });
  app = await killable.launch();
  const notes = await app.withDatabase((database) =>
    database.read((sql) =>
      sql.getAllAsync("SELECT DISTINCT notes FROM songs", []),
    ),
  );
  expect(notes).toEqual([{ notes: "old ".repeat(2000) }]);
});
