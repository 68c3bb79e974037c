import type { Database, Sql } from "./database";
import { GUARDS_V1 } from "./migrations/guardsV1";
import { TABLES_V1 } from "./migrations/tablesV1";
import { toV2 } from "./migrations/toV2";

type Step = (sql: Sql) => Promise<void>;

/** Append only: step n takes a database from version n to n + 1. */
export const MIGRATIONS: Step[] = [
  (sql) => sql.execAsync(TABLES_V1 + GUARDS_V1),
  toV2,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/**
 * One transaction, so a kill leaves the old version whole. Foreign keys are off
 * meanwhile, or dropping a table to rebuild it would cascade into its children.
 */
export async function migrate(
  database: Database,
  version: number,
  steps = MIGRATIONS,
) {
  // The pragma does nothing inside a transaction.
  const setForeignKeys = (value: "ON" | "OFF") =>
    database.read((sql) => sql.execAsync(`PRAGMA foreign_keys = ${value}`));
  await setForeignKeys("OFF");
  try {
    await database.write(async (sql) => {
      for (const step of steps.slice(version)) await step(sql);
      const orphan = await sql.getFirstAsync<{ table: string }>(
        "PRAGMA foreign_key_check",
        [],
      );
      if (orphan) throw new Error(`A row of ${orphan.table} has no parent.`);
      await sql.execAsync(`PRAGMA user_version = ${steps.length}`);
    });
  } finally {
    await setForeignKeys("ON");
  }
}
