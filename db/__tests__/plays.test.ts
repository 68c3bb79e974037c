import { addCorrection } from "@/db/history";
import { getPayload, putPayload } from "@/db/payload";
import { getUsualLengths } from "@/db/plays";
import { saveSong } from "@/db/songs";
import { usualLength } from "@/lib/usualLength";
import { Generator } from "@/test/generate";
import { Phone } from "@/test/phone";
import { NOW, saveFriday, songDraft } from "@/test/records";
import { openTestDatabase } from "@/test/sqlite";

/** Each is the seconds that Song 1 took in one gig, and the tap that ended it. */
async function afterGigs(plays) {
  const phone = new Phone();
  await phone.launch();
  await saveFriday(phone.database, [240]);
  for (const [sec, type = "complete_entry"] of plays) {
    await phone.start();
    phone.freeze(sec * 1000);
    await phone.tap(type);
    await phone.tap("abort");
  }
  return phone;
}

const usualOf = async (phone, id = "Song 1") =>
  (await getUsualLengths(phone.connection, JSON.stringify([id]))).get(id);

test("only the last eight completed plays count, with their corrections", async () => {
  const phone = await afterGigs([
    [150],
    [150],
    ...Array(8).fill([200]),
    [230, "skip"],
    [230, "abort"],
  ]);
  expect(await usualOf(phone)).toEqual({ sec: 200, plays: 8, leftOut: 0 });
  const [[perfEntryId]] = phone.rows(
    "SELECT id FROM perfEntries WHERE actualSec = 200",
  );
  await addCorrection(
    phone.connection,
    { id: "c", perfEntryId, newSec: 280, reason: "x" },
    NOW,
  );
  expect((await usualOf(phone)).sec).toBe(210);
});

test("plays follow a song's id, and without one its exact title", async () => {
  const phone = await afterGigs([[200], [210], [220]]);
  const rename = (id, title) =>
    saveSong(phone.connection, songDraft(id, { title }), NOW);
  await rename("Song 1", "Renamed");
  await rename("Namesake", "Song 1");
  await rename("Nearly", "song 1");
  const usualSec = () =>
    Promise.all(
      ["Song 1", "Namesake", "Nearly"].map(
        async (id) => (await usualOf(phone, id))?.sec,
      ),
    );
  expect(await usualSec()).toEqual([210, undefined, undefined]);

  await phone.database.write(async (sql) => {
    const payload = await getPayload(sql);
    payload.perfEntries.forEach((entry) => (entry.songId = null));
    await sql.execAsync("DELETE FROM performances");
    await putPayload(sql, payload);
  });
  expect(await usualSec()).toEqual([undefined, 210, undefined]);
});

test.each([20, 200])(
  "after %i gigs, the plays that count are the newest",
  async (performances) => {
    const payload = new Generator(7, NOW).payload({
      songs: 40,
      sets: 4,
      performances,
    });
    payload.corrections = [];
    const { database, connection } = await openTestDatabase();
    await database.write((sql) => putPayload(sql, payload));
    const startOf = new Map(
      payload.performances.map((gig) => [gig.id, Date.parse(gig.startedAt)]),
    );
    const newestFirst = payload.perfEntries
      .filter(({ outcome }) => outcome === "completed")
      .sort(
        (a, b) =>
          startOf.get(b.performanceId) - startOf.get(a.performanceId) ||
          b.playedOrder - a.playedOrder,
      );
    const ids = payload.songs.map(({ id }) => id);
    const found = await getUsualLengths(connection, JSON.stringify(ids));
    expect(found.size).toBeGreaterThan(20);
    for (const id of ids) {
      const plays = newestFirst.filter(({ songId }) => songId === id);
      const newest = plays.slice(0, 8).map(({ actualSec }) => actualSec);
      expect(found.get(id) ?? null).toEqual(usualLength(newest) ?? null);
    }
  },
);

test("plays are found by their index, whatever the size of the history", async () => {
  const { connection, raw } = await afterGigs([]);
  let source;
  await getUsualLengths(
    { ...connection, getAllAsync: async (text) => ((source = text), []) },
    "[]",
  );
  const plan = raw.prepare(`EXPLAIN QUERY PLAN ${source}`).all("[]");
  const steps = plan.map(({ detail }) => detail).join("\n");
  expect(steps).not.toMatch(/SCAN perfEntries/);
  // For a song with many plays, it stops at the eighth newest.
  expect(steps).toMatch(
    /INDEX performancesByStart\n.*playsBySong.*performanceId=\?.*\n.*LAST TERM OF ORDER BY/,
  );
});
