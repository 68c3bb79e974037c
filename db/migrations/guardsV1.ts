// SQLite itself keeps history immutable, so that no later bug can rewrite it.
// Released databases hold these triggers, so change them by a new migration.
// INSERT OR REPLACE fires no DELETE trigger, so inserts check for the old row.

const refuse = (name: string, on: string, when = "TRUE") => `
CREATE TRIGGER ${name} BEFORE ${on} WHEN ${when}
BEGIN SELECT RAISE(ABORT, 'History is protected: ${name}'); END;`;

const idExists = (table: string) =>
  `EXISTS (SELECT 1 FROM ${table} WHERE id = NEW.id)`;

const parentIs = (row: "OLD" | "NEW", condition = "TRUE") =>
  `EXISTS (SELECT 1 FROM performances
    WHERE id = ${row}.performanceId AND ${condition})`;

const changes = (columns: string[]) =>
  columns.map((column) => `NEW.${column} IS NOT OLD.${column}`).join(" OR ");

export const GUARDS_V1 = [
  refuse(
    "performancesInsertOnce",
    "INSERT ON performances",
    idExists("performances"),
  ),
  // A unique index would let INSERT OR REPLACE delete the live gig.
  refuse(
    "performancesRunOneAtATime",
    "INSERT ON performances",
    `NEW.status = 'running'
      AND EXISTS (SELECT 1 FROM performances WHERE status = 'running')`,
  ),
  refuse(
    "performancesOnlyEnd",
    "UPDATE ON performances",
    `OLD.status <> 'running' OR ${changes(["id", "setId", "setName", "startedAt", "plannedTotalSec", "targetSec"])}`,
  ),
  refuse(
    "performancesStayWhileRunning",
    "DELETE ON performances",
    "OLD.status = 'running'",
  ),

  // Entries go in ahead of their performance, which seals the list.
  refuse(
    "perfEntriesInsertOnce",
    "INSERT ON perfEntries",
    `${parentIs("NEW")} OR ${idExists("perfEntries")}`,
  ),
  refuse(
    "perfEntriesOnlyEnd",
    "UPDATE ON perfEntries",
    `OLD.outcome <> 'not_reached' OR NOT ${parentIs("OLD", "status = 'running'")}
      OR ${changes(["id", "performanceId", "position", "kind", "title", "cue", "key", "bpm", "plannedSec"])}`,
  ),
  refuse("perfEntriesStay", "DELETE ON perfEntries", parentIs("OLD")),

  refuse(
    "eventsAppendInOrder",
    "INSERT ON events",
    `${parentIs("NEW", "status <> 'running'")} OR ${idExists("events")}
      OR NEW.seq <> (SELECT coalesce(max(seq) + 1, 0) FROM events
        WHERE performanceId = NEW.performanceId)`,
  ),
  refuse("eventsNeverChange", "UPDATE ON events"),
  refuse("eventsStay", "DELETE ON events", parentIs("OLD")),

  refuse(
    "correctionsAppendToPlayedEntries",
    "INSERT ON corrections",
    `${parentIs("NEW", "status = 'running'")} OR ${idExists("corrections")}
      OR NOT EXISTS (SELECT 1 FROM perfEntries WHERE id = NEW.perfEntryId
        AND performanceId = NEW.performanceId AND actualSec IS NOT NULL)`,
  ),
  refuse("correctionsNeverChange", "UPDATE ON corrections"),
  refuse("correctionsStay", "DELETE ON corrections", parentIs("OLD")),
].join("\n");
