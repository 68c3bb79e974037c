// test/released holds a database and a backup of the same generated data, as
// each release wrote them. They are never rewritten.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";

import { getPayload } from "@/db/payload";
import { verifyBackup } from "@/lib/backup/verify";
import { startSha256 } from "@/platform/sha256";
import { incoming } from "@/test/incomingFile";
import { openTestDatabase } from "@/test/sqlite";

const schemaOf = (raw) =>
  JSON.stringify(
    raw.prepare("SELECT sql FROM sqlite_master ORDER BY name").all(),
  );

test.each(["1.0.0", "1.1.0"])("what %s stored opens whole", async (release) => {
  const text = readFileSync(`test/released/${release}.json`, "utf8");
  const stored = JSON.parse(text).payload;
  expect(
    (await verifyBackup(incoming(text), startSha256)).payload,
  ).toMatchObject(stored);

  const folder = mkdtempSync(join(tmpdir(), "setlist-"));
  copyFileSync(`test/released/${release}.db`, join(folder, "copy.db"));
  const { raw, database } = await openTestDatabase(
    new Sqlite(join(folder, "copy.db")),
  );
  expect(await database.read(getPayload)).toMatchObject(stored);
  expect(schemaOf(raw)).toBe(schemaOf((await openTestDatabase()).raw));
  raw.close();
  rmSync(folder, { recursive: true });
});
