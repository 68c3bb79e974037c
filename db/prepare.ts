import { MissingData, Refusal } from "@/lib/errors";
import type { Sql } from "./connection";
import { migrate, SCHEMA_VERSION } from "./migrate";
import { rebuildTotals, TOTALS } from "./totals";
import { VIEWS } from "./views";

type Options = {
  journalMode: "WAL" | "DELETE";
  /** Whether there are signs that this is not the first launch. */
  hasHadData?(): Promise<boolean>;
};

// Without fullfsync, iOS leaves a commit in the drive's own cache.
// The large cache keeps a big restore's time in step with its size.
const pragmasFor = (journalMode: Options["journalMode"]) => `
  PRAGMA journal_mode = ${journalMode};
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -131072;
`;

/**
 * Brings a freshly opened connection's schema up to date, which is enough to
 * read its tables. Resolves to the step, if one is left, that readies it for
 * all other work.
 */
export async function prepareConnection(sql: Sql, options: Options) {
  // Read first: even a change of journal mode would write to the file.
  const row = await sql.getFirstAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new Refusal(
      "Your data was saved by a newer version of this app. Update the app to open it.",
    );
  }
  if (version === 0 && (await options.hasHadData?.())) throw new MissingData();

  const pragmas = pragmasFor(options.journalMode);
  const finish = () =>
    sql.execAsync(`${pragmas} PRAGMA foreign_keys = ON; ${VIEWS} ${TOTALS}`);
  if (version === SCHEMA_VERSION) return finish;

  await sql.execAsync(pragmas);
  await migrate(sql, version);
  await finish();
  if (version > 0) await rebuildTotals(sql);
  return null;
}
