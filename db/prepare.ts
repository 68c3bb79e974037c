import { Refusal } from "@/lib/errors";
import { createDatabase, type Connection, type Database } from "./database";
import { migrate, SCHEMA_VERSION } from "./migrate";
import { VIEWS } from "./views";

/** Sets up a freshly opened connection, and brings its schema up to date. */
export async function prepareDatabase(
  connection: Connection,
  journalMode: "WAL" | "DELETE",
): Promise<Database> {
  // Read first: even a change of journal mode would write to the file.
  const row = await connection.getFirstAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new Refusal(
      "Your data was saved by a newer version of this app. Update the app to open it.",
    );
  }

  // Without fullfsync, iOS leaves a commit in the drive's own cache.
  // The large cache keeps a big restore's time in step with its size.
  await connection.execAsync(`
    PRAGMA journal_mode = ${journalMode};
    PRAGMA synchronous = FULL;
    PRAGMA fullfsync = ON;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -131072;
  `);
  const database = createDatabase(connection);
  if (version < SCHEMA_VERSION) await migrate(database, version);
  await connection.execAsync(VIEWS);
  return database;
}
