import { readdirSync } from "node:fs";
import type { Page } from "@playwright/test";

import type { Connection, Database, SqlValue } from "@/db/database";
import { prepareDatabase } from "@/db/prepare";

const SCRIPTS = "/_expo/static/js/web";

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
    isInTransactionAsync: () => send("isInTransaction"),
  };
}

/** Closes the app, and opens its real database for the app's own queries. */
export async function withDatabase<T>(
  page: Page,
  origin: string,
  job: (database: Database) => Promise<T>,
): Promise<T> {
  const file = readdirSync(`dist${SCRIPTS}`).find((name) =>
    /^worker-.*\.js$/.test(name),
  );
  for (let attempt = 1; ; attempt++) {
    await page.goto(`${origin}/metadata.json`);
    await page.evaluate(startWorker(`${SCRIPTS}/${file}`));
    try {
      await page.evaluate(() =>
        ask("open", { databasePath: "./setlist.db", options: {} }),
      );
      break;
    } catch (error) {
      // The last page's worker lets go of the files a moment after the page.
      if (attempt === 20) throw error;
    }
  }
  const result = await job(await prepareDatabase(connect(page), "DELETE"));
  await page.evaluate("stopWorker()");
  return result;
}
