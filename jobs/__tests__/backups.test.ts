import { shareAsync } from "expo-sharing";
import fc from "fast-check";

import { addCorrection, listPerformances } from "@/db/history";
import { getPayload, putPayload } from "@/db/payload";
import { saveSetlist } from "@/db/setlists";
import { saveSetting } from "@/db/settings";
import { deleteSong, saveSong } from "@/db/songs";
import { inspectBackup, restoreBackup, shareBackup } from "@/jobs/backups";
import { safetyBackupsIn } from "@/lib/backup/safetyNames";
import { UnknownOutcome } from "@/lib/errors";
import { safetyFolder } from "@/platform/safetyFolder";
import { backupText } from "@/test/backupFiles";
import { FileHandle, files, writtenAtMs } from "@/test/fakeFileSystem";
import { Generator } from "@/test/generate";
import { anyDeeds, live } from "@/test/histories";
import { incoming } from "@/test/incomingFile";
import { Phone } from "@/test/phone";
import { NOW, setDraft, songDraft } from "@/test/records";
import { dump } from "@/test/sqlite";

beforeEach(() => files.clear());
afterEach(() => jest.restoreAllMocks());

const generated = (seed) =>
  new Generator(seed, NOW).payload(
    { songs: 4, sets: 2, performances: 2 },
    { setLength: 3 },
  );

async function phoneWith(payload) {
  const phone = new Phone();
  await phone.launch();
  if (payload) await phone.database.write((sql) => putPayload(sql, payload));
  return phone;
}

async function backUp(phone) {
  await shareBackup(phone.database, NOW, () => {});
  return files.get(shareAsync.mock.lastCall[0]).toString();
}

const dataOf = (phone) => phone.database.read(getPayload);
const safetyBackups = async () => safetyBackupsIn(await safetyFolder.list());
const safetyNumbers = async () =>
  (await safetyBackups()).map(({ number }) => number).reverse();

async function restore(phone, file, mode, safetyName = null) {
  const { source, preview } = await inspectBackup(
    phone.database,
    typeof file === "string" ? incoming(file) : file,
    safetyName,
    () => {},
  );
  await restoreBackup(phone.database, source, mode, NOW, () => {});
  return preview;
}

// The soak's runs take minutes on a busy machine.
if (process.env.SOAK) jest.setTimeout(3_600_000);

const check = (...args) =>
  fc.assert(fc.asyncProperty(...args), {
    seed: 5,
    numRuns: process.env.SOAK ? 1000 : 50,
  });

test("the app accepts any backup it wrote, and Replace gives the same data", () =>
  check(anyDeeds, anyDeeds, async (there, here) => {
    const [source, target] = [await phoneWith(), await phoneWith()];
    await live(source, there);
    await live(target, here);
    await restore(target, await backUp(source), "replace");
    expect(dump(target.raw)).toEqual(dump(source.raw));
  }));

test("Merge loses no history from either side, and twice equals once", () =>
  check(anyDeeds, anyDeeds, anyDeeds, async (shared, there, here) => {
    const [source, target] = [await phoneWith(), await phoneWith()];
    await live(source, shared);
    await restore(target, await backUp(source), "replace");
    await live(source, there);
    await live(target, here);
    const [before, text] = [await dataOf(target), await backUp(source)];

    await restore(target, text, "merge");
    const after = await dataOf(target);
    for (const side of [before, await dataOf(source)]) {
      for (const kind of [
        "performances",
        "perfEntries",
        "events",
        "corrections",
      ]) {
        expect(after[kind]).toEqual(expect.arrayContaining(side[kind]));
      }
    }
    await restore(target, text, "merge");
    expect(JSON.parse(await backUp(target)).payload).toEqual(after);
  }));

test.each([
  ["newer", 1, "theirs"],
  ["as new", 0, "ours"],
  ["older", -1, "ours"],
])(
  "Merge of a song and a set that are %s there",
  async (_, aheadMs, winner) => {
    const phones = { ours: await phoneWith(), theirs: await phoneWith() };
    for (const [name, phone] of Object.entries(phones)) {
      const at = NOW + (name === "theirs" ? aheadMs : 0);
      await phone.database.write(async (sql) => {
        await saveSong(sql, songDraft("song", { title: name }), at);
        await saveSetlist(
          sql,
          setDraft("set", Array(name.length).fill("song")),
          at,
        );
      });
    }
    const expected = await dataOf(phones[winner]);
    const preview = await restore(
      phones.ours,
      await backUp(phones.theirs),
      "merge",
    );
    const mergeKeeps = winner === "theirs" ? "backup" : "device";
    expect(preview.conflicts).toEqual([
      { kind: "song", id: "song", name: "ours", mergeKeeps },
      { kind: "set", id: "set", name: "set", mergeKeeps },
    ]);
    expect(preview.mergeChangesNothing).toBe(winner === "ours");
    expect(await dataOf(phones.ours)).toEqual(expected);
    expect(await safetyNumbers()).toHaveLength(winner === "theirs" ? 1 : 0);
  },
);

test("the preview counts new, matching, conflicting and local-only records", async () => {
  const [ours, theirs] = [
    await phoneWith(generated(1)),
    await phoneWith(generated(1)),
  ];
  const { songs, setlists, perfEntries } = generated(1);
  await ours.database.write((sql) =>
    saveSong(sql, songDraft("only here"), NOW),
  );
  await theirs.database.write(async (sql) => {
    await saveSong(sql, songDraft("only there"), NOW);
    await saveSong(sql, songDraft(songs[0].id), NOW);
    await sql.runAsync("DELETE FROM entries WHERE setId = ? AND position = 2", [
      setlists[0].id,
    ]);
    await addCorrection(
      sql,
      { id: "c", perfEntryId: perfEntries[0].id, newSec: 1, reason: "Why" },
      NOW,
    );
  });
  expect(await restore(ours, await backUp(theirs), "merge")).toMatchObject({
    songs: { new: 1, matching: 3, conflicting: 1, localOnly: 1 },
    sets: { new: 0, matching: 1, conflicting: 1, localOnly: 0 },
    performances: { new: 0, matching: 1, conflicting: 1, localOnly: 0 },
    localOnlyCorrections: 0,
  });
  expect(ours.rows("SELECT reason FROM corrections WHERE id = 'c'")).toEqual([
    ["Why"],
  ]);
});

test("a correction that arrives by Merge counts in History", async () => {
  const [ours, theirs] = [
    await phoneWith(generated(1)),
    await phoneWith(generated(1)),
  ];
  const summaries = (phone) =>
    phone.database.read((sql) => listPerformances(sql, 9));
  const before = await summaries(ours);
  const correction = {
    id: "c",
    perfEntryId: generated(1).perfEntries[0].id,
    newSec: 9000,
    reason: "Why",
  };
  await theirs.database.write((sql) => addCorrection(sql, correction, NOW));
  await restore(ours, await backUp(theirs), "merge");
  expect(await summaries(ours)).toEqual(await summaries(theirs));
  expect((await summaries(ours))[0].actualSec).toBeGreaterThan(
    before[0].actualSec + 8000,
  );
});

test("records restore in any order, and the settings stay", async () => {
  const reversed = Object.fromEntries(
    Object.entries(generated(1)).map(([kind, records]) => [
      kind,
      records.reverse(),
    ]),
  );
  const phone = await phoneWith();
  await phone.database.write((sql) => saveSetting(sql, "keepAwake", false));
  await restore(phone, backupText(reversed), "replace");
  expect(await dataOf(phone)).toEqual(
    await dataOf(await phoneWith(generated(1))),
  );
  expect(phone.rows("SELECT keepAwake FROM settings")).toEqual([[0]]);
  expect(await safetyNumbers()).toEqual([]);
});

test.each(["merge", "replace"])(
  "a failure at any statement of %s changes nothing",
  async (mode) => {
    const phone = await phoneWith(generated(1));
    const before = dump(phone.raw);
    const { source } = await inspectBackup(
      phone.database,
      incoming(backupText(generated(2))),
      null,
      () => {},
    );
    let index = 0;
    for (; ; index++) {
      const wasReached = phone.failStatement(index);
      await restoreBackup(phone.database, source, mode, NOW, () => {}).catch(
        () => {},
      );
      await phone.settle();
      if (!wasReached()) break;
      expect(dump(phone.raw)).toEqual(before);
      expect(await safetyNumbers()).toEqual([]);
    }
    expect(index).toBeGreaterThan(15);
    expect(dump(phone.raw)).not.toEqual(before);
  },
);

test.each([
  [
    "cannot be written",
    () =>
      jest.spyOn(FileHandle.prototype, "writeBytes").mockImplementation(() => {
        throw new Error("No space");
      }),
  ],
  [
    "reads back short",
    () => jest.spyOn(safetyFolder, "read").mockResolvedValue(incoming("{")),
  ],
])("Replace stops if the safety backup %s", async (_, spoil) => {
  const phone = await phoneWith(generated(1));
  const before = dump(phone.raw);
  spoil();
  await expect(
    restore(phone, backupText(generated(2)), "replace"),
  ).rejects.toThrow("safety backup");
  expect(files.size).toBe(0);
  expect(dump(phone.raw)).toEqual(before);
  expect(await safetyNumbers()).toEqual([]);
});

test("five safety backups are kept, and never is the one being restored pruned", async () => {
  const phone = await phoneWith(generated(1));
  for (let seed = 2; seed <= 7; seed++) {
    await restore(phone, backupText(generated(seed)), "replace");
  }
  expect(await safetyNumbers()).toEqual([2, 3, 4, 5, 6]);

  const oldest = (await safetyBackups()).at(-1).name;
  await restore(phone, await safetyFolder.read(oldest), "replace", oldest);
  expect(await dataOf(phone)).toEqual(
    await dataOf(await phoneWith(generated(2))),
  );
  expect(await safetyNumbers()).toEqual([2, 3, 4, 5, 6, 7]);
});

test("neither backup nor restore runs during a performance", async () => {
  const phone = await Phone.performing([60]);
  const source = { payload: generated(1), safetyName: null };
  await expect(backUp(phone)).rejects.toThrow("running performance");
  await expect(
    restoreBackup(phone.database, source, "replace", NOW, () => {}),
  ).rejects.toThrow("running performance");
});

test("a Merge that only adds can be undone by its safety backup", async () => {
  const phone = await phoneWith(generated(1));
  const before = dump(phone.raw);
  await restore(phone, backupText(generated(2)), "merge");
  const [{ name, counts }] = await safetyBackups();
  expect(counts).toEqual({ songs: 4, sets: 2, performances: 2 });
  await restore(phone, await safetyFolder.read(name), "replace", name);
  expect(dump(phone.raw)).toEqual(before);
});

test("a safety backup of 1.0.0 is listed, counted on from and restored", async () => {
  const name = "safety-backup-3.json";
  files.set(
    `file:///documents/safety-backups/${name}`,
    backupText(generated(2)),
  );
  expect(await safetyBackups()).toMatchObject([{ number: 3, counts: null }]);
  const phone = await phoneWith(generated(1));
  await restore(phone, await safetyFolder.read(name), "replace", name);
  expect(await safetyNumbers()).toEqual([3, 4]);
});

test("a restore that may have happened keeps its safety backup", async () => {
  const phone = await phoneWith(generated(1));
  const { write } = phone.database;
  jest.spyOn(phone.database, "write").mockImplementation(async (job) => {
    await write(job);
    throw new UnknownOutcome("disk I/O error");
  });
  await expect(
    restore(phone, backupText(generated(2)), "replace"),
  ).rejects.toThrow("cannot tell");
  expect(await safetyNumbers()).toEqual([1]);
});

test("the preview names a song that Merge brings back without its place", async () => {
  const phone = await phoneWith();
  await phone.database.write(async (sql) => {
    for (const id of ["Kept", "Gone"]) await saveSong(sql, songDraft(id), NOW);
    await saveSetlist(sql, setDraft("Friday", ["Gone", "Kept", "Gone"]), NOW);
  });
  const text = await backUp(phone);
  await phone.database.write((sql) => deleteSong(sql, "Gone", NOW));
  expect((await restore(phone, text, "merge")).unplacedSongs).toEqual([
    { title: "Gone", setName: "Friday" },
  ]);
  expect(phone.rows("SELECT songId FROM entries")).toEqual([["Kept"]]);
});

test("large backups and safety backups are written and read in pieces", async () => {
  const size = { songs: 600, sets: 210, performances: 210 };
  const phone = await phoneWith(new Generator(1, NOW).payload(size));
  const before = dump(phone.raw);
  expect((await backUp(phone)).length).toBeGreaterThan(2 ** 21);
  await restore(phone, backupText(generated(2)), "replace");
  const [{ name }] = await safetyBackups();
  await restore(phone, await safetyFolder.read(name), "replace", name);
  expect(dump(phone.raw)).toEqual(before);
});

test("a shared file is cleared once no share can still be reading it", async () => {
  const hoursOld = {
    "setlist-backup-a.json": 25,
    "setlist-songs-b.csv": 23,
    "font.ttf": 99,
  };
  for (const [name, hours] of Object.entries(hoursOld)) {
    files.set(`file:///cache/${name}`, "");
    writtenAtMs.set(`file:///cache/${name}`, Date.now() - hours * 3_600_000);
  }
  await backUp(await phoneWith());
  expect([...files.keys()]).toEqual([
    "file:///cache/setlist-songs-b.csv",
    "file:///cache/font.ttf",
    shareAsync.mock.lastCall[0],
  ]);
});

test("data that restore would refuse is not handed out as a backup", async () => {
  const payload = generated(1);
  payload.perfEntries[0].actualSec += 1;
  await expect(backUp(await phoneWith(payload))).rejects.toThrow(
    "failed the backup’s check",
  );
  expect(files.size).toBe(0);
});
