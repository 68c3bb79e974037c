// How to reach each screen from a launch, whatever was done before.
import { backupText } from "@/test/backupFiles";
import { Generator } from "@/test/generate";
import { expect } from "./expect";

/** Few words and fewer keys, so titles repeat and keys are shared. */
export function records(seed = 7) {
  const size = { songs: 60, sets: 14, performances: 120 };
  return withForgottenTap(
    new Generator(seed, Date.now()).payload(size, { setLength: 14 }),
  );
}

/** Corrects the newest performance's first two entries so that Split is offered. */
export function withForgottenTap(payload) {
  const corrections = [2000, 1].map((newSec, position) => {
    const { id, performanceId, actualSec } = payload.perfEntries[position];
    const at = new Date().toISOString();
    return {
      id: `${id}!`,
      performanceId,
      perfEntryId: id,
      oldSec: actualSec,
      newSec,
      reason: "As tapped",
      at,
    };
  });
  return { ...payload, corrections: [...payload.corrections, ...corrections] };
}

/** Leaves a running performance whose trail does not replay. */
export async function damage(app) {
  await app.rows(
    "UPDATE performances SET status = 'aborted', endedAt = startedAt WHERE status = 'running'",
  );
  await app.rows(`INSERT INTO performances (id, setName, startedAt, status, plannedTotalSec)
    VALUES (hex(randomblob(8)), 'Damaged', '2027-01-01', 'running', 1)`);
  await app.open();
  await expect(app.button("Start afresh")).toBeVisible();
}

async function launch(app, path) {
  await app.open(path);
  const prompt = app.id("restore-prompt");
  await expect(app.page.getByRole("main").first()).toBeAttached();
  if (!(await prompt.isVisible())) return;
  await app.press("Abort");
  await app.answer("Abort");
  await expect(prompt).toBeHidden();
  await app.open(path);
}

const at = (path) => (app) => launch(app, path);
const then =
  (screen, ...steps) =>
  async (app) => {
    await SCREENS[screen](app);
    for (const step of steps) {
      await (typeof step === "string" ? app.press(step) : step(app));
    }
  };
const row =
  (testID, index = 0) =>
  (app) =>
    app.click(app.id(testID).nth(index));
const first = (name) => (app) => app.click(app.button(name).first());

/** The last line is new each time, so there is always something to add. */
const paste = (text) => async (app) => {
  await app.fill({ "Paste a list": `${text}\nTake ${Date.now()}` });
  await expect(app.id("import-row").first()).toBeAttached();
};

export const SCREENS = {
  songs: at("/"),
  "new song": then("songs", "Add", (app) =>
    app.fill({ Title: "New", "Target duration": "3:00", Tags: "slow," }),
  ),
  "song editor": then("songs", row("song-row", 2)),
  "delete a song": then("song editor", "Delete"),
  "import songs": then("songs", "Import", paste("Song,Length\nTide,3:00")),
  sets: at("/sets"),
  "delete a set": then("sets", first("Delete")),
  "set editor": then("sets", (app) => app.openSet()),
  "discard a set": then(
    "set editor",
    (app) => app.fill({ Name: "A changed name" }),
    "Cancel",
  ),
  "sets with a draft": then("discard a set", async (app) => {
    await app.written();
    await app.open("/sets");
  }),
  "song picker": then("set editor", "Add song"),
  "create a song": then("song picker", (app) =>
    app.fill({ Search: `Unheard of ${Date.now()}` }),
  ),
  "paste list": then("set editor", "Paste list", paste("Tide\nBreak")),
  "new break": then("set editor", "Add break", (app) =>
    app.fill({ Duration: "10" }),
  ),
  history: at("/history"),
  performance: then("history", row("history-row")),
  "delete a performance": then("performance", "Delete"),
  "which entry": then("performance", "Add correction"),
  correction: then("which entry", row("correction-entry"), (app) =>
    app.fill({ "New duration": "3:00", Reason: "Late tap" }),
  ),
  split: then("performance", first("Split")),
  stats: at("/stats"),
  settings: at("/settings"),
  preview: then("settings", async (app) => {
    await app.pickBackup(backupText(records(8)));
    await expect(app.id("preview-new")).toBeVisible();
  }),
  "replace question": then("preview", "Replace"),
  restored: then("preview", "Merge", (app) =>
    app.button("Done").waitFor({ timeout: 60_000 }),
  ),
  stage: then("set editor", "Start performance"),
  paused: then("stage", "Pause"),
  "abort question": then("stage", (app) => app.holdAbort()),
  "end of the set": then(
    "sets",
    "Add",
    (app) => app.fill({ Name: "Z, one song" }),
    "Add song",
    row("pick-row"),
    "Done",
    "Start performance",
    "Complete entry",
  ),
  "standing by": then("sets", first("Stand by")),
  "just completed": then("stage", "Complete entry"),
  "running order": then("stage", "Skip", "Running order", row("order-row", 1)),
  "add a song": then("stage", "Running order", "Add song", (app) =>
    app.fill({ Search: "river" }),
  ),
  encore: then("end of the set", "Encore"),
  "away from the stage": then("stage", "Leave stage"),
  "restore prompt": then("stage", async (app) => {
    await expect(app.id("stage-title")).toBeVisible();
    await app.open();
  }),
  "damaged data": damage,
  "start afresh": then("damaged data", "Start afresh"),
};
