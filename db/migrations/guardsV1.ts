import { changes, idExists, parentIs, refuse } from "./guards";

export const EVENT_GUARDS = [
  refuse(
    "eventsAppendInOrder",
    "INSERT ON events",
    `${parentIs("NEW", "status <> 'running'")} OR ${idExists("events")}
      OR NEW.seq <> (SELECT coalesce(max(seq) + 1, 0) FROM events
        WHERE performanceId = NEW.performanceId)`,
  ),
  refuse("eventsNeverChange", "UPDATE ON events"),
  refuse("eventsStay", "DELETE ON events", parentIs("OLD")),
];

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

  ...EVENT_GUARDS,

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
