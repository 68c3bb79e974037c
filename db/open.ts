import { openDatabaseAsync } from "expo-sqlite";

import { claimStorage, JOURNAL_MODE } from "@/platform/storage";
import type { Database } from "./database";
import { prepareDatabase } from "./prepare";

export async function openDatabase(): Promise<Database> {
  await claimStorage();
  return prepareDatabase(await openDatabaseAsync("setlist.db"), JOURNAL_MODE);
}
