import { counting, type Pace, type Tick } from "@/lib/pace";
import type { Database, Sql, SqlValue } from "./database";

/** A tap on stage may have to wait for one page. */
const PAGE_ROWS = 400;

class Overtaken extends Error {}

/**
 * A long read in which each query takes its own turn in the queue, so that
 * writes pass between them. Any but a quiet one starts the job again, so what
 * it returns is one snapshot. It holds nothing open between two queries.
 */
export async function readInTurns<T>(
  database: Database,
  job: (sql: Sql) => Promise<T>,
): Promise<T> {
  let hasRead = false;
  let isOvertaken = false;
  const stopListening = database.onChange(() => (isOvertaken = hasRead));

  async function turn<Answer>(query: (sql: Sql) => Promise<Answer>) {
    const answer = await database.read((sql) => {
      hasRead = true;
      return query(sql);
    });
    // Thrown outside the queue, which would take it for a failed connection.
    if (isOvertaken) throw new Overtaken();
    return answer;
  }
  const refuse = () => Promise.reject(new Error("A read cannot write."));

  try {
    return await job({
      getAllAsync: (...args) => turn((sql) => sql.getAllAsync(...args)),
      getFirstAsync: (...args) => turn((sql) => sql.getFirstAsync(...args)),
      execAsync: refuse,
      runAsync: refuse,
    });
  } catch (error) {
    if (!(error instanceof Overtaken)) throw error;
  } finally {
    stopListening();
  }
  return readInTurns(database, job);
}

/** For a job that reads these tables whole. */
export async function countingRows(sql: Sql, tables: string[], pace: Pace) {
  let total = 0;
  for (const table of tables) {
    const row = await sql.getFirstAsync<{ count: number }>(
      `SELECT count(*) AS count FROM ${table}`,
      [],
    );
    total += row?.count ?? 0;
  }
  return counting(pace, total);
}

/** One answer would hold up the thread, and on Android fill the Java heap. */
async function collectPages<Row>(
  tick: Tick,
  pageAfter: (rows: Row[]) => Promise<Row[]>,
) {
  const rows: Row[] = [];
  for (;;) {
    const page = await pageAfter(rows);
    rows.push(...page);
    await tick(page.length);
    if (page.length < PAGE_ROWS) return rows;
  }
}

/** A whole table in the order of a unique, indexed key. */
export function readInPages<Row extends Record<string, SqlValue>>(
  sql: Sql,
  table: string,
  key: (keyof Row & string)[],
  tick: Tick,
) {
  return collectPages<Row>(tick, (rows) => {
    const last = rows.at(-1);
    return sql.getAllAsync(
      `SELECT * FROM ${table}
       ${last ? `WHERE (${key.join()}) > (${key.map(() => "?").join()})` : ""}
       ORDER BY ${key.join()} LIMIT ${PAGE_ROWS}`,
      last ? key.map((column) => last[column] ?? null) : [],
    );
  });
}

/**
 * Answers any ordered query in pages. Each page skips the rows before it, so
 * this is not for the longest tables, of entries and events.
 */
export const paged = (sql: Sql, tick: Tick): Sql => ({
  ...sql,
  getAllAsync: (source, params) =>
    collectPages(tick, ({ length }) =>
      sql.getAllAsync(`SELECT * FROM (${source}) LIMIT ? OFFSET ?`, [
        ...params,
        PAGE_ROWS,
        length,
      ]),
    ),
});
