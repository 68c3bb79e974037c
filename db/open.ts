import { openDatabaseAsync } from "expo-sqlite";

import { nextSetAsideName } from "@/lib/backup/setAsideNames";
import { clock } from "@/platform/clock";
import { moveDatabaseFiles } from "@/platform/databaseFiles";
import { safetyFolder } from "@/platform/safetyFolder";
import {
  claimStorage,
  DATABASE_NAME,
  JOURNAL_MODE,
  OPEN_OPTIONS,
} from "@/platform/storage";
import { createDatabase } from "./database";
import { prepareConnection } from "./prepare";

let isStartingAfresh = false;

/** One for the process, however often the app is mounted. It opens on first use. */
export const database = createDatabase({
  wakeAfter: clock.wakeAfter,
  async connect() {
    await claimStorage();
    return openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS);
  },
  async prepare(sql) {
    const finish = await prepareConnection(sql, {
      journalMode: JOURNAL_MODE,
      hasHadData: async () =>
        !isStartingAfresh && (await safetyFolder.list()).length > 0,
    });
    isStartingAfresh = false;
    return finish;
  },
});

/** Keeps the database's files beside the safety backups, and begins an empty one. */
export async function setDatabaseAside() {
  await database.whileClosed(async () => {
    await moveDatabaseFiles(nextSetAsideName(await safetyFolder.list()));
    isStartingAfresh = true;
  });
  await database.read(async () => {});
}
