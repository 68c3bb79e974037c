// Rules that several queries share. They are temporary, made at each launch,
// so that they are no part of the stored schema.
export const VIEWS = `
CREATE TEMP VIEW IF NOT EXISTS joinedEntries AS
SELECT entries.*, songs.title AS songTitle, songs.targetSec AS songSec,
  songs.artist, songs.key, songs.bpm, songs.cue
FROM entries LEFT JOIN songs ON songs.id = songId;

CREATE TEMP VIEW IF NOT EXISTS effectiveEntries AS
SELECT entry.*,
  coalesce(newest.newSec, entry.actualSec) AS effectiveSec,
  newest.reason AS correctionReason,
  newest.at AS correctedAt
FROM perfEntries AS entry
LEFT JOIN corrections AS newest
  ON newest.performanceId = entry.performanceId
  AND newest.perfEntryId = entry.id
  AND newest.id = (
    SELECT id FROM corrections
    WHERE performanceId = newest.performanceId
      AND perfEntryId = newest.perfEntryId
    ORDER BY julianday(at) DESC, id DESC LIMIT 1
  );
`;
