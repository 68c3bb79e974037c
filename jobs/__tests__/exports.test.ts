import { parse } from "csv-parse/sync";

import { addCorrection, getPerformanceDetail } from "@/db/history";
import { putPayload } from "@/db/payload";
import { saveSetlist } from "@/db/setlists";
import { saveSong } from "@/db/songs";
import { exportParts, shareExport } from "@/jobs/exports";
import { unpaced } from "@/lib/pace";
import { files } from "@/test/fakeFileSystem";
import { Generator } from "@/test/generate";
import { Phone } from "@/test/phone";
import { NOW, setDraft, songDraft } from "@/test/records";
import { openTestDatabase } from "@/test/sqlite";

async function exportText(database, kind, format) {
  let text = "";
  for await (const part of exportParts(database, kind, format, unpaced)) {
    text += part;
  }
  return text;
}

const readCsv = async (database, kind) =>
  parse(await exportText(database, kind, "csv"), {
    bom: true,
    columns: true,
    record_delimiter: "\r\n",
  });

afterEach(() => setTimeZone("Europe/London"));

test.each([
  ['Você disse "não", né', ""],
  ["One\nTwo\r\nThree", ""],
  ["+44", "'"],
  ["=1+1", "'"],
  ["=1+1\nsecond line", "'"],
  ["-x", "'"],
  ["@home", "'"],
  ["\tx", "'"],
])("%j reads back from CSV", async (text, guard) => {
  const { database, connection: sql } = await openTestDatabase();
  await saveSong(
    sql,
    songDraft("a", { title: text, notes: text, bpm: 98 }),
    NOW,
  );
  expect(await readCsv(database, "songs")).toMatchObject([
    {
      title: guard + text,
      notes: guard + text,
      bpm: "98",
      target_sec: "240",
      target: "4:00",
    },
  ]);
});

test("an empty export is a byte order mark and a header", async () => {
  const { database } = await openTestDatabase();
  expect(await exportText(database, "songs", "csv")).toBe(
    "\uFEFFtitle,artist,key,bpm,target_sec,target,tags,cue,notes\r\n",
  );
});

test.each([
  ["2027-03-28T20:00:00-04:00", "2027-03-28 20:00"],
  ["2027-03-29T00:00:00.000Z", "2027-03-29 02:00"],
])("in Berlin, a gig at %s has the local time %s", async (eventAt, local) => {
  setTimeZone("Europe/Berlin");
  const { database, connection: sql } = await openTestDatabase();
  await saveSetlist(sql, setDraft("Friday", [], { eventAt }), NOW);
  expect(await readCsv(database, "sets")).toMatchObject([
    { event_at: "2027-03-29T00:00:00.000Z", event_at_local: local },
  ]);
});

describe("after a gig", () => {
  let database;
  beforeAll(async () => {
    const phone = await Phone.performing([240, 3600, 60], { targetSec: 3600 });
    const sql = phone.connection;
    database = phone.database;
    const perfEntryId = phone.live.entries[0].id;
    for (const [sec, type] of [
      [50, "pause"],
      [20, "resume"],
      [200, "complete_entry"],
      [3, "skip"],
      [1, "abort"],
    ]) {
      await phone.wait(sec * 1000);
      await phone.tap(type);
    }
    await addCorrection(
      sql,
      { id: "1", perfEntryId, newSec: 1, reason: "Typo" },
      NOW,
    );
    await addCorrection(
      sql,
      { id: "0", perfEntryId, newSec: 245, reason: "Late tap" },
      NOW,
    );
    await saveSetlist(sql, setDraft("Empty", []), NOW);
  });

  test("sets have a row for each entry, and one if empty", async () => {
    expect(await readCsv(database, "sets")).toMatchObject([
      { set_name: "Empty", position: "", title: "", planned: "" },
      {
        set_name: "Friday",
        position: "1",
        title: "Song 1",
        target_sec: "3600",
      },
      { position: "2", planned_sec: "3600", planned: "60:00" },
      { position: "3" },
    ]);
  });

  test("the summary has the export's time on stage and paused", async () => {
    const [{ performance_id: id }] = await readCsv(database, "history");
    expect(
      await database.read((sql) => getPerformanceDetail(sql, id)),
    ).toMatchObject({ onStageSec: 268, pausedSec: 20 });
  });

  test("history has recorded and effective times", async () => {
    setTimeZone("Europe/Berlin");
    expect(await readCsv(database, "history")).toMatchObject([
      {
        set_name: "Friday",
        started_at: "2027-01-09T21:00:00.000Z",
        started_at_local: "2027-01-09 22:00",
        status: "aborted",
        planned_sec: "240",
        actual_sec: "250",
        effective_sec: "245",
        effective: "4:05",
        correction_reason: "Late tap",
      },
      {
        outcome: "skipped",
        actual_sec: "3",
        effective_sec: "3",
        correction_reason: "",
      },
      { outcome: "not_reached", actual_sec: "", effective: "" },
    ]);
  });

  test.each([
    ["songs", "3 songs · total 1:05:00\n\n1. Song 1\n    4:00\n"],
    [
      "sets",
      "2. Song 2 (1:00:00, from 4:00)\n3. Song 3 (1:00, from 1:04:00)\nTotal 1:05:00 · target 1:00:00 (+5:00)\n",
    ],
    [
      "history",
      "Sat 9 Jan 2027, 21:00 · aborted\n1. Song 1 · completed · planned 4:00 · actual 4:05, from 0:00\n    Corrected from 4:10 to 0:01 on Sat 9 Jan 2027, 21:00: Typo\n    Corrected from 0:01 to 4:05 on Sat 9 Jan 2027, 21:00: Late tap\n",
    ],
    [
      "history",
      "3. Song 3 · not reached · planned 1:00\nOn stage 4:28 · paused 0:20\nTotal planned 1:04:00 · actual 4:08 (-59:52)\n",
    ],
  ])("the text of %s", async (kind, part) => {
    expect(await exportText(database, kind, "txt")).toContain(part);
  });
});

test("a long export is shared whole, in pieces", async () => {
  const { database } = await openTestDatabase();
  const size = { songs: 30, sets: 5, performances: 450 };
  const payload = new Generator(1, NOW).payload(size, { setLength: 25 });
  await database.write((sql) => putPayload(sql, payload));
  await shareExport(database, "history", "csv", NOW, () => {});
  const [bytes] = files.values();
  expect(bytes.length).toBeGreaterThan(2 ** 20);
  expect(parse(bytes, { bom: true, columns: true })).toHaveLength(
    payload.perfEntries.length,
  );
});
