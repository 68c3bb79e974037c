import { File, Paths } from "expo-file-system";

import { safetyDirectory } from "./safetyFolder";
import { DATABASE_NAME } from "./storage";

/** The database comes last: a new one must never meet the old one's journal. */
const SUFFIXES = ["-wal", "-journal", ""];

/** Moves the closed database into the safety folder. An empty file is left. */
export async function moveDatabaseFiles(name: string) {
  safetyDirectory().create({ idempotent: true });
  for (const suffix of SUFFIXES) {
    const file = new File(Paths.document, "SQLite", DATABASE_NAME + suffix);
    if (!file.exists || file.size === 0) continue;
    await file.move(new File(safetyDirectory(), name + suffix));
  }
}

/** Where SQLite's own bytes begin in a file that was moved. */
export const DATABASE_OFFSET = 0;
