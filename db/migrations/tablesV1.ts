// Released databases hold this text, so change the schema by a new migration.
// History tables have no rowid: INSERT OR REPLACE could aim at one.

export const TABLES_V1 = `
CREATE TABLE songs (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  artist TEXT,
  key TEXT,
  bpm INTEGER,
  targetSec INTEGER NOT NULL CHECK (targetSec > 0),
  tags TEXT NOT NULL,
  notes TEXT,
  cue TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX songsInOrder ON songs (sortKey, searchText);

CREATE TABLE songTags (
  tagKey TEXT NOT NULL,
  songId TEXT NOT NULL REFERENCES songs ON DELETE CASCADE,
  tag TEXT NOT NULL,
  PRIMARY KEY (tagKey, songId)
) STRICT, WITHOUT ROWID;
CREATE INDEX songTagsBySong ON songTags (songId);

CREATE TABLE setlists (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  eventName TEXT,
  eventAt TEXT,
  venueName TEXT,
  venueNotes TEXT,
  targetSec INTEGER,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  sortKey TEXT NOT NULL
) STRICT;
CREATE INDEX setlistsInOrder ON setlists (sortKey);

CREATE TABLE entries (
  id TEXT PRIMARY KEY NOT NULL,
  setId TEXT NOT NULL REFERENCES setlists ON DELETE CASCADE,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('song', 'break')),
  songId TEXT REFERENCES songs,
  breakLabel TEXT,
  plannedSec INTEGER CHECK (plannedSec > 0),
  UNIQUE (setId, position),
  CHECK ((kind = 'song') = (songId IS NOT NULL)),
  CHECK (kind = 'song' OR plannedSec IS NOT NULL)
) STRICT;
CREATE INDEX entriesBySong ON entries (songId);

CREATE TABLE performances (
  id TEXT PRIMARY KEY,
  setId TEXT,
  setName TEXT NOT NULL,
  startedAt TEXT NOT NULL,
  endedAt TEXT,
  status TEXT NOT NULL CHECK (status IN ('running', 'completed', 'aborted')),
  plannedTotalSec INTEGER NOT NULL,
  targetSec INTEGER,
  CHECK ((status = 'running') = (endedAt IS NULL))
) STRICT, WITHOUT ROWID;
CREATE INDEX performancesByStart ON performances (julianday(startedAt));
CREATE INDEX runningPerformance ON performances (status)
  WHERE status = 'running';

CREATE TABLE perfEntries (
  id TEXT NOT NULL UNIQUE,
  performanceId TEXT NOT NULL REFERENCES performances
    ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('song', 'break')),
  title TEXT NOT NULL,
  cue TEXT,
  key TEXT,
  bpm INTEGER,
  plannedSec INTEGER NOT NULL,
  actualSec INTEGER CHECK (actualSec >= 0),
  outcome TEXT NOT NULL
    CHECK (outcome IN ('completed', 'skipped', 'not_reached')),
  PRIMARY KEY (performanceId, position),
  CHECK ((outcome = 'not_reached') = (actualSec IS NULL))
) STRICT, WITHOUT ROWID;

CREATE TABLE events (
  id TEXT NOT NULL UNIQUE,
  performanceId TEXT NOT NULL REFERENCES performances
    ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  seq INTEGER NOT NULL,
  type TEXT NOT NULL CHECK (type IN
    ('start', 'pause', 'resume', 'skip', 'complete_entry', 'finish', 'abort')),
  entryPosition INTEGER,
  at TEXT NOT NULL,
  monoMs INTEGER NOT NULL,
  PRIMARY KEY (performanceId, seq)
) STRICT, WITHOUT ROWID;

CREATE TABLE corrections (
  id TEXT PRIMARY KEY,
  performanceId TEXT NOT NULL REFERENCES performances
    ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  perfEntryId TEXT NOT NULL,
  oldSec INTEGER NOT NULL,
  newSec INTEGER NOT NULL CHECK (newSec >= 0),
  reason TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX correctionsByEntry
  ON corrections (performanceId, perfEntryId, julianday(at), id);

CREATE TABLE performanceTotals (
  performanceId TEXT PRIMARY KEY REFERENCES performances ON DELETE CASCADE,
  plannedSec INTEGER NOT NULL,
  actualSec INTEGER NOT NULL,
  skippedCount INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE checkpoint (
  performanceId TEXT PRIMARY KEY REFERENCES performances ON DELETE CASCADE,
  timeMs REAL NOT NULL,
  wallMs REAL NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  keepAwake INTEGER NOT NULL DEFAULT 1,
  diagnosticsOptIn INTEGER NOT NULL DEFAULT 0,
  lastBackupAt TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);
`;
