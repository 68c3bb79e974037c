import { saveSetlist } from "@/db/setlists";
import { saveSong } from "@/db/songs";

export const NOW = Date.parse("2027-01-09T21:00:00.000Z");

export const songDraft = (id, fields = {}) => ({
  id,
  title: id,
  artist: null,
  key: null,
  bpm: null,
  targetSec: 240,
  tags: [],
  notes: null,
  cue: null,
  ...fields,
});

export const setDraft = (id, songIds, fields = {}) => ({
  id,
  name: id,
  eventName: null,
  eventAt: null,
  venueName: null,
  venueNotes: null,
  targetSec: null,
  offStageBy: null,
  entries: songIds.map((songId, index) => ({
    id: `${id} entry ${index}`,
    kind: "song",
    songId,
    breakLabel: null,
    plannedSec: null,
  })),
  ...fields,
});

/** Saves the set "Friday", with "Song 1", "Song 2"… of these lengths. */
export function saveFriday(
  database,
  plannedSec,
  targetSec = null,
  offStageBy = null,
) {
  return database.write(async (sql) => {
    const songs = plannedSec.map((sec, index) =>
      songDraft(`Song ${index + 1}`, { targetSec: sec }),
    );
    for (const song of songs) await saveSong(sql, song, NOW);
    const songIds = songs.map(({ id }) => id);
    await saveSetlist(
      sql,
      setDraft("Friday", songIds, { targetSec, offStageBy }),
      NOW,
    );
  });
}
