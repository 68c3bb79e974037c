import { expect, test } from "./support/fixtures";

/** Performs one song of 4:00 in 4:10, and stops at the summary. */
async function playOneSong(app) {
  await app.performOnStillClock([240]);
  await app.pass(250);
  await app.tap("Complete entry");
  await app.page.clock.resume();
  await app.press("Finish");
  await expect(app.id("entry-actual")).toHaveText("4:10");
}

test("a correction from 4:10 to 4:00", async ({ app }) => {
  await playOneSong(app);
  await app.press("Add correction");
  await app.click(app.id("correction-entry"));
  await app.fill({ "New duration": "4:00" });
  await app.press("Save");
  await expect(app.alerts()).toHaveText("Enter a reason");
  await app.fill({ Reason: "Tapped late" });
  await app.press("Save");

  await expect(app.id("performance-entry")).toContainText(
    "Actual4:10Corrected4:00",
  );
  await expect(app.id("correction-row")).toContainText(
    "4:10 → 4:00Tapped late",
  );
  await app.tab("Stats");
  await expect(app.id("stats-actual")).toHaveText("4:00");
  await expect(app.id("stats-mean")).toHaveText("0:00");
});

test("history keeps a set's old name", async ({ app }) => {
  await playOneSong(app);
  await app.tab("Sets");
  await app.openSet();
  await app.fill({ Name: "Saturday" });
  await app.press("Save");
  await expect(app.id("set-row")).toContainText("Saturday");
  await app.tab("History");
  await expect(app.id("history-row")).toContainText("Friday");
});

test("gigs from 10 and 40 days ago", async ({ app, page }) => {
  const daysAgo = (days) =>
    page.clock.setSystemTime(Date.now() - days * 86_400_000);
  await app.seed([240]);
  await app.open("/sets");
  for (const days of [40, 10]) {
    await daysAgo(days);
    await app.tab("Sets");
    await app.startSet();
    await app.press("Complete entry", "Finish");
    await expect(app.id("performance-entry")).toBeVisible();
  }
  await daysAgo(0);
  await app.tab("Stats");
  for (const [window, count] of [
    ["90 days", 2],
    ["30 days", 1],
  ]) {
    await app.choose(window);
    await expect(app.id("stats-count")).toHaveText(String(count));
    await expect(app.id("stats-bar")).toHaveCount(count);
  }
  await app.choose("7 days");
  await expect(app.text("No performances in this window.")).toBeVisible();
});

test("a performance is deleted only after a question", async ({ app }) => {
  await playOneSong(app);
  await app.press("Delete");
  await app.answer("Cancel");
  await app.press("Back");
  await app.click(app.id("history-row"));
  await app.press("Delete");
  await app.answer("Delete");
  await expect(app.text("No performances yet")).toBeVisible();
});
