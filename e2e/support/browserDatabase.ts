import { readdirSync } from "node:fs";
import type { Page } from "@playwright/test";

import type { Connection, SqlValue } from "@/db/connection";
import { createDatabase, type Database } from "@/db/database";
import { prepareConnection } from "@/db/prepare";

const SCRIPTS = "/_expo/static/js/web";

export const workerPath = () =>
  `${SCRIPTS}/${readdirSync(`dist${SCRIPTS}`).find((name) => name.startsWith("worker-"))}`;

/** Runs in a bare page: gives it `ask`, a line to expo-sqlite's own worker. */
const startWorker = (url: string) => `{
  const worker = new Worker(${JSON.stringify(url)});
  window.stopWorker = () => worker.terminate();
  window.ask = (type, data) => new Promise((resolve, reject) => {
    worker.onmessage = ({ data }) => data.error ? reject(data.error) : resolve(data.result);
    worker.postMessage({ type, id: 0, data: { nativeDatabaseId: 0, nativeStatementId: 0, ...data } });
  });
}`;

declare const ask: <T>(type: string, data: object) => Promise<T>;

function connect(page: Page): Connection {
  const send = <T>(type: string, data = {}) =>
    page.evaluate(([name, body]) => ask(name, body), [
      type,
      data,
    ] as const) as Promise<T>;

  async function getAllAsync<Row>(source: string, params: SqlValue[]) {
    await send("prepare", { source });
    try {
      const { firstRowValues } = await send<{ firstRowValues: SqlValue[] }>(
        "run",
        { bindParams: params, bindBlobParams: {}, shouldPassAsArray: true },
      );
      if (firstRowValues.length === 0) return [];
      const names = await send<string[]>("getColumnNames");
      return [firstRowValues, ...(await send<SqlValue[][]>("getAll"))].map(
        (row) =>
          Object.fromEntries(names.map((name, i) => [name, row[i]])) as Row,
      );
    } finally {
      await send("finalize").catch(() => {});
    }
  }

  return {
    execAsync: (source) => send("exec", { source }),
    runAsync: getAllAsync,
    getAllAsync,
    getFirstAsync: async <Row>(source: string, params: SqlValue[]) =>
      (await getAllAsync<Row>(source, params))[0] ?? null,
    closeAsync: () => page.evaluate("stopWorker()"),
  };
}

/** Closes the app, and opens its real database for the app's own queries. */
export async function withDatabase<T>(
  page: Page,
  origin: string,
  job: (database: Database) => Promise<T>,
): Promise<T> {
  await page.goto(`${origin}/metadata.json`);
  const database = createDatabase({
    async connect() {
      await page.evaluate(startWorker(workerPath()));
      await page.evaluate(() =>
        ask("open", { databasePath: "./setlist.db", options: {} }),
      );
      return connect(page);
    },
    prepare: (sql) => prepareConnection(sql, { journalMode: "DELETE" }),
    wakeAfter: () => () => {},
  });
  await database.read(async () => {});
  const result = await job(database);
  await database.whileClosed(async () => {});
  return result;
}
