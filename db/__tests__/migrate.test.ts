import Sqlite from "better-sqlite3";

import { migrate, MIGRATIONS, SCHEMA_VERSION } from "@/db/migrate";
import { listSongs } from "@/db/songs";
import { Phone } from "@/test/phone";
import { dump, openTestDatabase } from "@/test/sqlite";

async function afterStep(source) {
  const phone = await Phone.performing([60, 60]);
  const before = dump(phone.raw);
  const steps = [...MIGRATIONS, (sql) => sql.execAsync(source)];
  const error = await phone.database
    .read((sql) => migrate(sql, SCHEMA_VERSION, steps))
    .catch(({ detail, message }) => detail ?? message);
  expect(dump(phone.raw)).toEqual(before);
  return { error, version: phone.raw.pragma("user_version", { simple: true }) };
}

test("a step can rebuild a parent table, and its children stay", async () => {
  const { error, version } = await afterStep(`
    CREATE TEMP TABLE kept AS SELECT * FROM performances;
    DROP TABLE performances;
    CREATE TABLE performances (id TEXT PRIMARY KEY, setId, setName, startedAt,
      endedAt, status, plannedTotalSec, targetSec, offStageAt);
    INSERT INTO performances SELECT * FROM kept`);
  expect([error, version]).toEqual([undefined, SCHEMA_VERSION + 1]);
});

test("a step that orphans rows is undone", async () => {
  const { error, version } = await afterStep("DELETE FROM setlists");
  expect(error).toMatch(/entries has no parent/);
  expect(version).toBe(SCHEMA_VERSION);
});

test("rows stored by version 1 follow today's search and sorting", async () => {
  const raw = new Sqlite(":memory:");
  await MIGRATIONS[0]({ execAsync: async (source) => raw.exec(source) });
  raw.exec(`PRAGMA user_version = 1;
    INSERT INTO songs VALUES ('a', '«Y.M.C.A.»', NULL, NULL, NULL, 60, '["R&B"]',
      NULL, NULL, '', '', '«y.m.c.a.»', '«y.m.c.a.»');
    INSERT INTO setlists (id, name, createdAt, updatedAt, sortKey)
      VALUES ('b', '*Friday', '', '', '*friday')`);
  const { connection } = await openTestDatabase(raw);
  expect(await listSongs(connection, 9, "ymca r&b", null)).toHaveLength(1);
  const { songs, setlists } = dump(raw);
  expect([songs[0].sortKey, setlists[0].sortKey]).toEqual([
    "y.m.c.a.»",
    "friday",
  ]);
});
