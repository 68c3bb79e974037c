import { DamagedData, messageOf, Refusal, UnknownOutcome } from "@/lib/errors";
import {
  createCallWatch,
  type Connection,
  type Sql,
  type WakeAfter,
} from "./connection";
import type { Statement } from "./statement";

export type { Sql, SqlValue } from "./connection";

type Job<T> = (sql: Sql) => Promise<T>;

type Options = {
  connect(): Promise<Connection>;
  /** Readies each new connection to read tables, and says how to finish that. */
  prepare: Job<(() => Promise<void>) | null>;
  wakeAfter: WakeAfter;
};

/**
 * A quiet write changes nothing that a list, an export or a backup holds, and
 * tells no listener.
 */
type WriteOptions = { isQuiet?: boolean };

export type Database = ReturnType<typeof createDatabase>;

/** SQLite's words for SQLITE_CORRUPT and SQLITE_NOTADB, and for a spoilt header. */
const DAMAGE =
  /disk image is malformed|malformed database schema|is not a database|unsupported file format/;

function createSignal<Args extends unknown[]>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    emit: (...args: Args) => listeners.forEach((listener) => listener(...args)),
    listen(listener: (...args: Args) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * One connection behind one queue. expo-sqlite's own transactions would let
 * an overlapping query join, and so see or roll back another's half-done work.
 * A connection that has failed is never used again: only a new one is sure to
 * show what the file holds.
 */
export function createDatabase({ connect, prepare, wakeAfter }: Options) {
  const [changed, overdue] = [createSignal(), createSignal()];
  const damaged = createSignal<[DamagedData]>();
  const calls = createCallWatch(wakeAfter, overdue.emit);
  let connection: Connection | null = null;
  let finishPreparing: (() => Promise<void>) | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  async function opened(): Promise<Connection> {
    if (connection) return connection;
    connection = calls.watched(await calls.answerOf(connect()));
    finishPreparing = await prepare(connection);
    return connection;
  }

  async function connected(): Promise<Connection> {
    const sql = await opened();
    await finishPreparing?.();
    finishPreparing = null;
    return sql;
  }

  /** Closing also rolls back whatever was left unfinished. */
  async function disconnect() {
    const old = connection;
    connection = null;
    await old?.closeAsync();
  }

  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job).catch(async (cause) => {
      await disconnect().catch(() => {});
      const isDamage =
        !(cause instanceof Refusal) && DAMAGE.test(messageOf(cause));
      const error = isDamage ? new DamagedData(messageOf(cause)) : cause;
      if (error instanceof DamagedData) damaged.emit(error);
      throw error;
    });
    queue = result.catch(() => {});
    return result;
  }

  /**
   * A commit that reports failure may still have happened. So each one leaves a
   * number in a spare field of the file's header, where it can be looked for.
   */
  async function commit(sql: Sql, statements: string[]) {
    const receipt = 1 + Math.floor(Math.random() * 2 ** 30);
    const source = [
      ...statements,
      `PRAGMA application_id = ${receipt}`,
      "COMMIT",
    ];
    await sql.execAsync(source.join(";\n")).catch(async (error) => {
      const found = await readReceipt().catch((cause) => {
        if (DAMAGE.test(messageOf(cause))) throw cause;
        changed.emit();
        throw new UnknownOutcome(messageOf(error));
      });
      if (found !== receipt) throw error;
    });
  }

  async function readReceipt() {
    await disconnect();
    const row = await (
      await connected()
    ).getFirstAsync<{ application_id: number }>("PRAGMA application_id", []);
    return row?.application_id;
  }

  async function transact<T>(job: Job<T>, { isQuiet }: WriteOptions) {
    const result = await enqueue(async () => job(await connected()));
    if (!isQuiet) changed.emit();
    return result;
  }

  return {
    /** No write runs during the job, so its queries see one snapshot. */
    read: <T>(job: Job<T>) => transact(job, { isQuiet: true }),

    /** A read that uses no view, and so need not wait for them at launch. */
    readTables: <T>(job: Job<T>) => enqueue(async () => job(await opened())),

    /** If it rejects, nothing was written, unless with `UnknownOutcome`. */
    write: <T>(job: Job<T>, options: WriteOptions = {}) =>
      transact(async (sql) => {
        await sql.execAsync("BEGIN IMMEDIATE");
        const result = await job(sql);
        await commit(sql, []);
        return result;
      }, options),

    /**
     * A whole transaction in one call, for the stage. It commits while this
     * thread draws the press, where `write` would wait its turn ten times.
     */
    writeAtOnce: (statements: Statement[], options: WriteOptions) =>
      transact(
        (sql) => commit(sql, ["BEGIN IMMEDIATE", ...statements]),
        options,
      ),

    /** Runs a job on the database's files, which nothing holds meanwhile. */
    whileClosed: (job: () => Promise<void>) =>
      enqueue(() => disconnect().then(job)),

    /** Resolves once the jobs now in the queue are over. Never await it in one. */
    whenFree: () => queue,

    /** Fails the call that is waiting for an answer, so that the queue moves. */
    interrupt: calls.interrupt,
    isOverdue: calls.isOverdue,
    onOverdueChange: overdue.listen,
    onChange: changed.listen,
    onDamage: damaged.listen,
  };
}
