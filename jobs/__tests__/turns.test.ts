import { shareAsync } from "expo-sharing";

import { addCorrection, deletePerformance } from "@/db/history";
import { getPayload, putPayload } from "@/db/payload";
import { deleteSetlist } from "@/db/setlists";
import { deleteSong, saveSong } from "@/db/songs";
import { inspectBackup, restoreBackup, shareBackup } from "@/jobs/backups";
import { exportParts } from "@/jobs/exports";
import { unpaced } from "@/lib/pace";
import { commitCheckpoint } from "@/stores/stageWrites";
import { files } from "@/test/fakeFileSystem";
import { Generator } from "@/test/generate";
import { incoming } from "@/test/incomingFile";
import { Phone } from "@/test/phone";
import { NOW, saveFriday, songDraft } from "@/test/records";

// Every table but the corrections is longer than a page.
const payload = new Generator(1, NOW).payload(
  { songs: 450, sets: 410, performances: 410 },
  { setLength: 2 },
);

afterEach(() => jest.restoreAllMocks());

async function fullPhone({ isPerforming = true } = {}) {
  const phone = new Phone();
  await phone.launch();
  await phone.database.write((sql) => putPayload(sql, payload));
  await saveFriday(phone.database, [60, 60]);
  if (isPerforming) await phone.start();
  return phone;
}

async function exported(phone, kind, pace = unpaced) {
  let text = "";
  for await (const part of exportParts(phone.database, kind, "txt", pace)) {
    text += part;
  }
  return text;
}

/** A pace that does something once, when that share of the job is done. */
function at(share, deed) {
  let isDone = false;
  return async (done) => {
    if (isDone || done < share) return;
    isDone = true;
    await deed();
  };
}

/** Makes every piece of a job fill a whole turn. */
function slowThread() {
  let nowMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (nowMs += 4));
}

const write = (job) => (phone) => phone.database.write(job);
const played = payload.perfEntries.find(({ actualSec }) => actualSec !== null);
const correction = { id: "c", perfEntryId: played.id, newSec: 1, reason: "R" };
const { songId } = payload.entries.find((entry) => entry.songId);

test.each([
  [
    "songs",
    "an edit that moves a song",
    write((sql) => saveSong(sql, songDraft(songId, { title: "0" }), NOW)),
  ],
  ["sets", "a deleted song", write((sql) => deleteSong(sql, songId, NOW))],
  [
    "sets",
    "a deleted set",
    write((sql) => deleteSetlist(sql, payload.setlists[0].id)),
  ],
  [
    "history",
    "a deleted performance",
    write((sql) => deletePerformance(sql, played.performanceId)),
  ],
  [
    "history",
    "a correction",
    write((sql) => addCorrection(sql, correction, NOW)),
  ],
  ["history", "a gig that ends", (phone) => phone.tap("abort")],
])("an export of %s is one snapshot despite %s", async (kind, _, change) => {
  for (const share of [0, 0.2, 0.4, 0.6, 0.8]) {
    const phone = await fullPhone();
    await phone.wait(5000);
    const before = await exported(phone, kind);
    const during = await exported(
      phone,
      kind,
      at(share, () => change(phone)),
    );
    const after = await exported(phone, kind);
    expect(after).not.toBe(before);
    expect([before, after].includes(during)).toBe(true);
  }
});

test("taps and checkpoints are saved during an export, and never set it back", async () => {
  const phone = await fullPhone();
  const before = await exported(phone, "history");
  const { id } = phone.live.performance;
  const shares = [];
  const during = await exported(phone, "history", async (done) => {
    if (done > 0.7) return;
    shares.push(done);
    await phone.wait(1000);
    await phone.tap(shares.length % 2 ? "pause" : "resume");
    await commitCheckpoint(phone.database, id, { timeMs: 0, wallMs: NOW });
  });
  expect(during).toBe(before);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(
    phone.rows(`SELECT max(seq) FROM events WHERE performanceId = '${id}'`),
  ).toEqual([[shares.length]]);
});

test("an export goes on when a failed write drops the connection", async () => {
  const phone = await fullPhone();
  const before = await exported(phone, "history");
  const close = jest.spyOn(phone.connection, "closeAsync");
  const failingWrite = () =>
    phone.database
      .write(async (sql) => {
        await deletePerformance(sql, played.performanceId);
        throw new Error("No space");
      })
      .catch(() => {});
  expect(await exported(phone, "history", at(0.3, failingWrite))).toBe(before);
  expect(close).toHaveBeenCalledTimes(1);
});

test("a gig starts during a backup, and is left out of it", async () => {
  const phone = await fullPhone({ isPerforming: false });
  const before = await phone.database.read(getPayload);
  const order = [];
  let starting;
  slowThread();
  await shareBackup(phone.database, NOW, (step) => {
    if (step.endsWith("%")) {
      starting ??= phone.start().then(() => order.push("started"));
    }
    if (step.endsWith(" 50%")) order.push("read");
  });
  expect(order[0]).toBe("started");
  const text = files.get(shareAsync.mock.lastCall[0]).toString();
  expect(JSON.parse(text).payload).toEqual(before);
});

test("every step of a backup and a restore shows progress that rises", async () => {
  const phone = await fullPhone({ isPerforming: false });
  const percentsOf = {};
  function onProgress(step) {
    const [name, percent] = step.split("…");
    if (percent) (percentsOf[name] ??= []).push(parseInt(percent));
  }
  slowThread();
  await shareBackup(phone.database, NOW, onProgress);
  const file = incoming(files.get(shareAsync.mock.lastCall[0]));
  const { source } = await inspectBackup(
    phone.database,
    file,
    null,
    onProgress,
  );
  await restoreBackup(phone.database, source, "replace", NOW, onProgress);

  expect(Object.keys(percentsOf)).toHaveLength(6);
  for (const percents of Object.values(percentsOf)) {
    expect(new Set(percents).size).toBeGreaterThan(2);
    expect(percents).toEqual([...percents].sort((a, b) => a - b));
    expect(percents.at(-1)).toBeLessThanOrEqual(100);
  }
});
