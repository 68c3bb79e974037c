import { DamagedData } from "@/lib/errors";
import type { Sql } from "./connection";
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
export async function migrate(sql: Sql, version: number, steps = MIGRATIONS) {
  await sql.execAsync("PRAGMA foreign_keys = OFF; BEGIN IMMEDIATE");
  for (const step of steps.slice(version)) await step(sql);
  const orphan = await sql.getFirstAsync<{ table: string }>(
    "PRAGMA foreign_key_check",
    [],
  );
  if (orphan) throw new DamagedData(`A row of ${orphan.table} has no parent.`);
  await sql.execAsync(`PRAGMA user_version = ${steps.length}; COMMIT`);
}
