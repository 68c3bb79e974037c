import type { Statement } from "./statement";

export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that queries use. */
export type Sql = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(source: string, params: SqlValue[]): Promise<Row | null>;
};

export type Connection = Sql & { isInTransactionAsync(): Promise<boolean> };

type Job<T> = (sql: Sql) => Promise<T>;

export type Database = ReturnType<typeof createDatabase>;

/**
 * One connection behind one queue. expo-sqlite's own transactions would let
 * an overlapping query join, and so see or roll back another's half-done work.
 */
export function createDatabase(connection: Connection) {
  const listeners = new Set<() => void>();
  let queue: Promise<unknown> = Promise.resolve();
  let mayBeInTransaction = false;

  async function rollBackLeftovers() {
    if (!mayBeInTransaction) return;
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) {
      await connection.execAsync("ROLLBACK");
    }
    mayBeInTransaction = false;
  }

  function enqueue<T>(job: Job<T>): Promise<T> {
    const result = queue.then(rollBackLeftovers).then(() => job(connection));
    // If this rollback fails too, the next job tries it again before it runs.
    queue = result.catch(rollBackLeftovers).catch(() => {});
    return result;
  }

  /** A quiet write changes nothing that a list shows, and tells no listener. */
  async function commit<T>(transaction: Job<T>, isQuiet: boolean): Promise<T> {
    const result = await enqueue(async (sql) => {
      mayBeInTransaction = true;
      const committed = await transaction(sql);
      mayBeInTransaction = false;
      return committed;
    });
    if (!isQuiet) listeners.forEach((listener) => listener());
    return result;
  }

  return {
    /** No write runs during the job, so its queries see one snapshot. */
    read: enqueue,

    write: <T>(job: Job<T>, { isQuiet = false } = {}): Promise<T> =>
      commit(async (sql) => {
        await sql.execAsync("BEGIN IMMEDIATE");
        const result = await job(sql);
        await sql.execAsync("COMMIT");
        return result;
      }, isQuiet),

    /**
     * A whole transaction in one call, for the stage. It commits while this
     * thread draws the press, where `write` would wait its turn ten times.
     */
    writeAtOnce: (statements: Statement[], { isQuiet }: { isQuiet: boolean }) =>
      commit(
        (sql) =>
          sql.execAsync(
            ["BEGIN IMMEDIATE", ...statements, "COMMIT"].join(";\n"),
          ),
        isQuiet,
      ),

    onChange(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
