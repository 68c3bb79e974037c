import { batches } from "@/lib/collections";
import type { Sql, SqlValue } from "./database";

/**
 * Inserts rows in order, one column for each of their keys. One statement for
 * a batch is some thirty times as fast as one for each row.
 */
export async function insertRows(
  sql: Sql,
  table: string,
  rows: readonly Record<string, SqlValue>[],
  { updatesSameId = false } = {},
) {
  const columns = Object.keys(rows[0] ?? {});
  const update = columns.map((column) => `${column} = excluded.${column}`);
  const statement = `
    INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join()}
    FROM json_each(?) WHERE TRUE
    ${updatesSameId ? `ON CONFLICT (id) DO UPDATE SET ${update.join()}` : ""}`;
  for (const batch of batches(rows)) {
    const values = batch.map((row) => columns.map((column) => row[column]));
    await sql.runAsync(statement, [JSON.stringify(values)]);
  }
}

export async function deleteRowsOf(
  sql: Sql,
  table: string,
  parentColumn: string,
  parents: readonly { id: string }[],
) {
  await sql.runAsync(
    `DELETE FROM ${table}
     WHERE ${parentColumn} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(parents.map(({ id }) => id))],
  );
}

/** Sets, in the row with each id, the other columns that are given. */
export async function updateRows(
  sql: Sql,
  table: string,
  rows: readonly (Record<string, SqlValue> & { id: string })[],
) {
  const update = Object.keys(rows[0] ?? {})
    .filter((column) => column !== "id")
    .map((column) => `${column} = value ->> '${column}'`);
  for (const batch of batches(rows)) {
    await sql.runAsync(
      `UPDATE ${table} SET ${update.join()} FROM json_each(?)
       WHERE ${table}.id = value ->> 'id'`,
      [JSON.stringify(batch)],
    );
  }
}
