import { counting, type Pace, type Tick } from "@/lib/pace";
import type { Sql, SqlValue } from "./database";

const PAGE_ROWS = 2000;

/** For a job that reads these tables whole. */
export async function countingRows(sql: Sql, tables: string[], pace: Pace) {
  const counts = tables.map((table) => `(SELECT count(*) FROM ${table})`);
  const row = await sql.getFirstAsync<{ total: number }>(
    `SELECT ${counts.join(" + ")} AS total`,
    [],
  );
  return counting(pace, row?.total ?? 0);
}

/**
 * A whole table in the order of a unique, indexed key. One answer would hold up
 * the thread, and on Android pass through the Java heap all at once.
 */
export async function readInPages<Row extends Record<string, SqlValue>>(
  sql: Sql,
  table: string,
  key: (keyof Row & string)[],
  tick: Tick,
) {
  const rows: Row[] = [];
  for (;;) {
    const last = rows.at(-1);
    const page = await sql.getAllAsync<Row>(
      `SELECT * FROM ${table}
       ${last ? `WHERE (${key.join()}) > (${key.map(() => "?").join()})` : ""}
       ORDER BY ${key.join()} LIMIT ${PAGE_ROWS}`,
      last ? key.map((column) => last[column] ?? null) : [],
    );
    rows.push(...page);
    await tick(page.length);
    if (page.length < PAGE_ROWS) return rows;
  }
}
