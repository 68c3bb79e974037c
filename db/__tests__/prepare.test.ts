import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";

import { SCHEMA_VERSION } from "@/db/migrate";
import { saveFriday } from "@/test/records";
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

test.each([
  [
    "from a newer version",
    () => new Sqlite(path).exec(`PRAGMA user_version = 99`).close(),
    "newer version",
  ],
  [
    "that is no database",
    () => writeFileSync(path, "not SQLite ".repeat(100)),
    "not a database",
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
