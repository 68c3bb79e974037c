import type { Sql } from "@/db/connection";
import { reindexSetlists } from "@/db/setlists";
import { reindexSongs } from "@/db/songs";
import { changes, idExists, parentIs, refuse } from "./guards";
import { EVENT_GUARDS } from "./guardsV1";

const TABLES = `
CREATE TABLE setDrafts (
  setId TEXT PRIMARY KEY NOT NULL,
  typed TEXT NOT NULL
) STRICT;

ALTER TABLE settings ADD COLUMN footPedal INTEGER NOT NULL DEFAULT 0;
ALTER TABLE settings ADD COLUMN theme TEXT NOT NULL DEFAULT 'system'
  CHECK (theme IN ('light', 'dark', 'system'));
ALTER TABLE setlists ADD COLUMN offStageBy TEXT;
ALTER TABLE performances ADD COLUMN offStageAt TEXT;
ALTER TABLE perfEntries ADD COLUMN songId TEXT;
ALTER TABLE perfEntries ADD COLUMN playedOrder INTEGER
  CHECK (playedOrder IS NULL OR (playedOrder >= 0 AND actualSec IS NOT NULL));
CREATE INDEX playsBySong ON perfEntries (coalesce(songId, 'title:' || title))
  WHERE kind = 'song' AND outcome = 'completed';

ALTER TABLE events RENAME TO eventsV1;
CREATE TABLE events (
  id TEXT NOT NULL UNIQUE,
  performanceId TEXT NOT NULL REFERENCES performances
    ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  seq INTEGER NOT NULL,
  type TEXT NOT NULL,
  entryPosition INTEGER,
  at TEXT NOT NULL,
  monoMs INTEGER NOT NULL,
  targetPosition INTEGER,
  PRIMARY KEY (performanceId, seq),
  CHECK (CASE WHEN targetPosition IS NULL
    THEN type IN ('start', 'pause', 'resume', 'skip', 'complete_entry',
      'finish', 'abort', 'undo')
    ELSE type IN ('play_now', 'play_next', 'drop', 'keep', 'add') END)
) STRICT, WITHOUT ROWID;
INSERT INTO events SELECT *, NULL FROM eventsV1;
DROP TABLE eventsV1;
`;

const DROP_OLD_GUARDS = `
DROP TRIGGER performancesOnlyEnd;
DROP TRIGGER perfEntriesInsertOnce;
DROP TRIGGER perfEntriesOnlyEnd;
`;

// Version 1 wrote each outcome at once. Undo can now take one back, so while a
// performance runs, its trail alone holds them.
const CLEAR_LIVE_OUTCOMES = `
UPDATE perfEntries SET outcome = 'not_reached', actualSec = NULL
WHERE performanceId IN (SELECT id FROM performances WHERE status = 'running');
`;

const lastEventIs = (condition: string) => `
  (SELECT ${condition} FROM events WHERE performanceId = NEW.performanceId
   ORDER BY seq DESC LIMIT 1) IS TRUE`;

const IS_ADDED_ON_STAGE = `${parentIs("NEW", "status = 'running'")}
  AND ${lastEventIs("type = 'add' AND targetPosition = NEW.position")}
  AND NEW.position = (SELECT max(position) + 1 FROM perfEntries
    WHERE performanceId = NEW.performanceId)
  AND NEW.position < 500 AND NEW.kind = 'song' AND NEW.outcome = 'not_reached'`;

const GUARDS = [
  refuse(
    "performancesOnlyEnd",
    "UPDATE ON performances",
    `OLD.status <> 'running' OR ${changes(["id", "setId", "setName", "startedAt", "plannedTotalSec", "targetSec", "offStageAt"])}`,
  ),
  refuse(
    "perfEntriesInsertOnce",
    "INSERT ON perfEntries",
    `${idExists("perfEntries")} OR (${parentIs("NEW")} AND NOT (${IS_ADDED_ON_STAGE}))`,
  ),
  refuse(
    "perfEntriesOnlyEnd",
    "UPDATE ON perfEntries",
    `OLD.outcome <> 'not_reached' OR NOT ${parentIs("OLD", "status = 'running'")}
      OR NOT (${lastEventIs("type IN ('finish', 'abort')")})
      OR ${changes(["id", "performanceId", "position", "kind", "title", "cue", "key", "bpm", "plannedSec", "songId"])}`,
  ),
  ...EVENT_GUARDS,
].join("\n");

export async function toV2(sql: Sql) {
  await sql.execAsync(DROP_OLD_GUARDS + TABLES + CLEAR_LIVE_OUTCOMES + GUARDS);
  await reindexSongs(sql);
  await reindexSetlists(sql);
}
