import { putPayload } from "@/db/payload";
import { getTrail } from "@/db/trail";
import { Generator } from "@/test/generate";
import { NOW } from "@/test/records";
import { openTestDatabase } from "@/test/sqlite";

test("a trail holds every column of its rows, in order", async () => {
  const { database, connection } = await openTestDatabase();
  const payload = new Generator(3, NOW).payload({
    songs: 30,
    sets: 2,
    performances: 5,
  });
  payload.perfEntries[0].title = '["a\\b"] \u{1F3B8}\n';
  await database.write((sql) => putPayload(sql, payload));
  for (const { id } of payload.performances) {
    const rows = (rest) =>
      connection.getAllAsync(`SELECT * FROM ${rest}`, [id]);
    expect(await getTrail(connection, id)).toStrictEqual({
      performance: (await rows("performances WHERE id = ?"))[0],
      entries: await rows(
        "perfEntries WHERE performanceId = ? ORDER BY position",
      ),
      events: await rows("events WHERE performanceId = ? ORDER BY seq"),
    });
  }
});
