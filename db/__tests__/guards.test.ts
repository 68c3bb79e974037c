import { Phone } from "@/test/phone";
import { dump } from "@/test/sqlite";

let phone;

/** One ended performance with a correction, and one that is still running. */
beforeEach(async () => {
  phone = await Phone.performing([60, 60]);
  for (const isLast of [false, true]) {
    await phone.wait(1000);
    await phone.tap("complete_entry");
    if (isLast) break;
    await phone.tap("abort");
    await phone.start();
  }
  phone.raw.exec(correct(ENDED, 0));
});

const ENDED = "(SELECT id FROM performances WHERE status = 'aborted')";
const RUNNING = "(SELECT id FROM performances WHERE status = 'running')";

const correct = (performance, position, id = "first") => `
  INSERT INTO corrections SELECT '${id}', performanceId, id, 1, 2, 'why', '2027-01-10'
  FROM perfEntries WHERE performanceId = ${performance} AND position = ${position}`;
const append = (performance, seq, id = "'new'") => `
  INSERT OR REPLACE INTO events
  VALUES (${id}, ${performance}, ${seq}, 'pause', 1, 'now', 5000, NULL)`;
const replaceAll = (table) =>
  `INSERT OR REPLACE INTO ${table} SELECT * FROM ${table}`;
const event = (type, target = "NULL") => `BEGIN;
  INSERT INTO events VALUES ('new', ${RUNNING}, 2, '${type}', 1, 'now', 5000, ${target});`;
const addEntry = (performance, position = 2, kind = "song") => `
  INSERT INTO perfEntries (id, performanceId, position, kind, title, plannedSec, outcome)
  VALUES ('new', ${performance}, ${position}, '${kind}', 'Extra', 60, 'not_reached')`;
const endEntry = (performance, position) => `
  UPDATE perfEntries SET outcome = 'skipped', actualSec = 9
  WHERE performanceId = ${performance} AND position = ${position}`;

test.each(
  Object.entries({
    "update an event": "UPDATE events SET monoMs = 1",
    "delete an ended event": `DELETE FROM events WHERE performanceId = ${ENDED}`,
    "delete a live event": `DELETE FROM events WHERE performanceId = ${RUNNING}`,
    "empty the events": "DELETE FROM events",
    "replace events": replaceAll("events"),
    "replace an event by its seq": append(RUNNING, 1),
    "replace an event by its id": append(
      RUNNING,
      2,
      "(SELECT min(id) FROM events)",
    ),
    "leave a gap in a trail": append(RUNNING, 3),
    "add an event after the end": append(ENDED, 3),
    "update a correction": "UPDATE corrections SET newSec = 1",
    "delete a correction": "DELETE FROM corrections",
    "replace a correction": replaceAll("corrections"),
    "correct an entry not reached": correct(ENDED, 1, "second"),
    "correct a running performance": correct(RUNNING, 0, "second"),
    "rename an ended performance": `UPDATE performances SET setName = 'x' WHERE id = ${ENDED}`,
    "change how a performance ended": `UPDATE performances SET status = 'completed' WHERE id = ${ENDED}`,
    "rename a running performance": `UPDATE performances SET setName = 'x' WHERE id = ${RUNNING}`,
    "take another performance's id": `UPDATE OR REPLACE performances SET id = ${ENDED} WHERE id = ${RUNNING}`,
    "replace an ended performance": `${replaceAll("performances")} WHERE id = ${ENDED}`,
    "delete the running performance": `DELETE FROM performances WHERE id = ${RUNNING}`,
    "run a second performance": `INSERT OR REPLACE INTO performances VALUES ('new', NULL, 'x', '2027-01-01', NULL, 'running', 1, NULL, NULL)`,
    "end an entry after the end": endEntry(ENDED, 1),
    "end an entry before the end": endEntry(RUNNING, 0),
    "end an entry twice": `${event("abort")} ${endEntry(RUNNING, 0)}; ${endEntry(RUNNING, 0)}`,
    "change an entry's song at the end": `${event("abort")} UPDATE perfEntries SET songId = 'x' WHERE performanceId = ${RUNNING}`,
    "change the order played":
      "UPDATE perfEntries SET playedOrder = 1 WHERE playedOrder = 0",
    "move a running curfew": `UPDATE performances SET offStageAt = 'x' WHERE id = ${RUNNING}`,
    "add an entry on another event": event("play_next", 2) + addEntry(RUNNING),
    "add an entry out of turn": event("add", 3) + addEntry(RUNNING, 3),
    "replace an entry by adding it":
      event("add", 1) +
      addEntry(RUNNING, 1).replace("INSERT", "INSERT OR REPLACE"),
    "add a break": event("add", 2) + addEntry(RUNNING, 2, "break"),
    "change a live entry's plan": `UPDATE perfEntries SET plannedSec = 1 WHERE performanceId = ${RUNNING} AND position = 1`,
    "delete entries": "DELETE FROM perfEntries",
    "replace entries": replaceAll("perfEntries"),
    "add an entry after the end": addEntry(ENDED),
    "add an entry while running": addEntry(RUNNING),
  }),
)("raw SQL cannot %s", async (_, source) => {
  const before = dump(phone.raw);
  await expect(phone.connection.execAsync(source)).rejects.toThrow(
    "History is protected",
  );
  await phone.connection.closeAsync();
  expect(dump(phone.raw)).toEqual(before);
});

test("deleting an ended performance takes all its rows, and no others", () => {
  phone.raw.exec(`DELETE FROM performances WHERE id = ${ENDED}`);
  const rows = dump(phone.raw);
  expect(rows.corrections).toEqual([]);
  expect(
    [...rows.events, ...rows.perfEntries].map((row) => row.performanceId),
  ).toEqual(Array(4).fill(phone.live.performance.id));
});
