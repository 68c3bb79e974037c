import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";

import { listPerformances } from "@/db/history";
import { SCHEMA_VERSION } from "@/db/migrate";
import { putPayload } from "@/db/payload";
import { rebuildTotals } from "@/db/totals";
import { Generator } from "@/test/generate";
import { NOW, saveFriday } from "@/test/records";
import { dump, openTestDatabase } from "@/test/sqlite";

let folder, path;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), "setlist-"));
  path = join(folder, "setlist.db");
});
afterEach(() => rmSync(folder, { recursive: true }));

test("a database opens durable, and again with all its rows", async () => {
  const first = await openTestDatabase(new Sqlite(path));
  await saveFriday(first.database, [60]);
  const rows = dump(first.raw);
  first.raw.close();

  const { raw } = await openTestDatabase(new Sqlite(path));
  expect(dump(raw)).toEqual(rows);
  expect(
    ["user_version", "synchronous", "foreign_keys", "journal_mode"].map(
      (name) => raw.pragma(name, { simple: true }),
    ),
  ).toEqual([SCHEMA_VERSION, 2, 1, "wal"]);
});

test("tables are read before the views are made, and no write is", async () => {
  const { database, connection } = await openTestDatabase();
  await database.whileClosed(async () => {});
  const sources = [];
  connection.intercept = (source, work) => (sources.push(source), work());
  await database.readTables((sql) => sql.getAllAsync("SELECT 1", []));
  expect(sources.splice(0)).toEqual(["PRAGMA user_version", "SELECT 1"]);
  await database.writeAtOnce([], {});
  expect(sources[0]).toMatch(/synchronous = FULL.*foreign_keys = ON.*VIEW/s);
  expect(sources[1]).toBe("BEGIN IMMEDIATE");
});

test.each([
  [
    "from a newer version",
    () => new Sqlite(path).exec(`PRAGMA user_version = 99`).close(),
    "newer version",
  ],
  [
    "that is no database",
    () => writeFileSync(path, "not SQLite ".repeat(100)),
    "is damaged",
  ],
])("a file %s is refused and left untouched", async (_, make, message) => {
  make();
  const bytes = readFileSync(path);
  await expect(openTestDatabase(new Sqlite(path))).rejects.toThrow(message);
  expect(readFileSync(path)).toEqual(bytes);
});

test("a read never sees the middle of a write that fails", async () => {
  const { database } = await openTestDatabase();
  const failing = database.write(async (sql) => {
    await sql.runAsync("UPDATE settings SET keepAwake = 0", []);
    throw new Error("no room");
  });
  const reading = database.read((sql) =>
    sql.getFirstAsync("SELECT keepAwake FROM settings", []),
  );
  await expect(failing).rejects.toThrow("no room");
  expect(await reading).toEqual({ keepAwake: 1 });
});

test.each([false, true])(
  "a write reports what the file holds (COMMIT fails afterRunning: %s)",
  async (afterRunning) => {
    const { database, connection, raw } = await openTestDatabase();
    connection.intercept = (source, work) => {
      if (source !== "COMMIT") return work();
      if (afterRunning) work();
      throw new Error("disk I/O error");
    };
    const isReportedSaved = await saveFriday(database, [60]).then(
      () => true,
      () => false,
    );
    expect([isReportedSaved, dump(raw).songs.length]).toEqual([
      afterRunning,
      Number(afterRunning),
    ]);
  },
);

test("a missing row of totals hides no gig, and totals can be rebuilt", async () => {
  const { database, connection, raw } = await openTestDatabase();
  const size = { songs: 9, sets: 2, performances: 9 };
  await database.write((sql) =>
    putPayload(sql, new Generator(3, NOW).payload(size)),
  );
  const [listed, rows] = [await listPerformances(connection, 99), dump(raw)];
  raw.exec("DELETE FROM performanceTotals");
  expect(listed).toHaveLength(9);
  expect(await listPerformances(connection, 99)).toEqual(listed);
  await rebuildTotals(connection);
  expect(dump(raw)).toEqual(rows);
});
