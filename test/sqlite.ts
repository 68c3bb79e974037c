import Sqlite from "better-sqlite3";

import { createDatabase } from "@/db/database";
import { prepareConnection } from "@/db/prepare";

/**
 * Real SQLite behind expo-sqlite's interface. `intercept` wraps each statement,
 * so that a test can make the disk fail before or after it.
 */
export function connect(raw) {
  const call = async (source, work) => {
    try {
      return await connection.intercept(source, work);
    } catch (error) {
      // The addon's errors belong to another realm than Jest's matchers.
      throw new Error(error.message);
    }
  };
  const connection = {
    intercept: (source, work) => work(),
    async execAsync(source) {
      // Like sqlite3_exec, it stops at the first statement that fails.
      const parts = /^(BEGIN|PRAGMA application_id)/.test(source)
        ? source.split(";\n")
        : [source];
      for (const part of parts) await call(part, () => raw.exec(part));
    },
    runAsync: (source, params) =>
      call(source, () => raw.prepare(source).run(params)),
    getAllAsync: (source, params) =>
      call(source, () =>
        raw
          .prepare(source)
          .all(params)
          .map((row) => ({ ...row })),
      ),
    getFirstAsync: async (source, params) =>
      (await connection.getAllAsync(source, params))[0] ?? null,
    // The file stays open for the test, so this does what closing would.
    async closeAsync() {
      if (raw.open && raw.inTransaction) raw.exec("ROLLBACK");
    },
  };
  return connection;
}

export async function openTestDatabase(
  raw = new Sqlite(":memory:"),
  wakeAfter = () => () => {},
) {
  // As in expo-sqlite, where the app has to turn them on.
  raw.pragma("foreign_keys = OFF");
  const connection = connect(raw);
  const database = createDatabase({
    connect: async () => connection,
    prepare: (sql) => prepareConnection(sql, { journalMode: "WAL" }),
    wakeAfter,
  });
  await database.read(async () => {});
  return { raw, connection, database };
}

/** Every row of every table but the checkpoint. */
export function dump(raw) {
  const tables = raw
    .prepare(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'checkpoint'",
    )
    .pluck()
    .all();
  return Object.fromEntries(
    tables.map((table) => [
      table,
      raw
        .prepare(`SELECT * FROM ${table} ORDER BY 1, 2`)
        .all()
        .map((row) => ({ ...row })),
    ]),
  );
}
