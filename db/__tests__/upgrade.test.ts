// Release 1.0.0 left these two with a gig in them, at 21:05:05.7: two entries
// ended, and 52 s (running) or 42 s (paused) played of the third.
import { readFileSync } from "node:fs";
import Sqlite from "better-sqlite3";

import { getPayload } from "@/db/payload";
import { prepareConnection } from "@/db/prepare";
import { previewRestore } from "@/lib/backup/preview";
import { checkRecords } from "@/lib/backup/records";
import { unpaced } from "@/lib/pace";
import { Phone } from "@/test/phone";
import { connect, dump, openTestDatabase } from "@/test/sqlite";

function released(name) {
  const bytes = readFileSync(`test/released/${name}.db`);
  // SQLite cannot open from memory a file whose header says WAL.
  return new Sqlite(bytes.fill(1, 18, 20));
}

async function launchOn(raw) {
  const phone = new Phone(Date.parse("2027-01-09T21:05:15.700Z"));
  phone.raw = raw;
  await phone.launch();
  return phone;
}

test.each([
  ["running", 138, 316],
  ["paused", 158, 296],
])(
  "a %s gig upgrades to the same entry and second, and can go on",
  async (phase, countdownSec, elapsedSec) => {
    const phone = await launchOn(released(`1.0.0-${phase}`));
    expect(phone.live).toMatchObject({
      timer: { phase, current: 2 },
      readout: { countdownSec, elapsedSec },
    });
    phone.stage.enter();
    for (const type of ["undo", "complete_entry", "skip", "skip", "finish"]) {
      await phone.wait(1000);
      await phone.tap(type);
    }
    const { status, entries, played } = phone.stored();
    expect([status, played]).toEqual(["completed", [0, 1, 2, 3]]);
    expect(entries.slice(0, 2)).toEqual([
      ["completed", 250],
      ["completed", phase === "running" ? 68 : 46],
    ]);
    await checkRecords(await phone.database.read(getPayload), unpaced);
  },
);

test("a kill at any statement of the upgrade loses nothing", async () => {
  const whole = dump((await openTestDatabase(released("1.0.0-running"))).raw);
  let index = 0;
  for (let isKilled = true; isKilled; index++) {
    const raw = released("1.0.0-running");
    const connection = connect(raw);
    let count = 0;
    connection.intercept = (_, work) => {
      const result = work();
      if (count++ === index) throw new Error("killed");
      return result;
    };
    isKilled = await prepareConnection(connection, { journalMode: "WAL" }).then(
      () => false,
      () => true,
    );
    await connection.closeAsync();
    expect(dump((await openTestDatabase(raw)).raw)).toEqual(whole);
  }
  expect(index).toBeGreaterThan(8);
});

test("a 1.0.0 backup of the same data previews as all matching", async () => {
  const { database } = await openTestDatabase(released("1.0.0"));
  const { payload } = JSON.parse(
    readFileSync("test/released/1.0.0.json", "utf8"),
  );
  const preview = await previewRestore(
    await database.read(getPayload),
    await checkRecords(payload, unpaced),
  );
  for (const [kind, list] of Object.entries({
    songs: payload.songs,
    sets: payload.setlists,
    performances: payload.performances,
  })) {
    expect(preview[kind]).toMatchObject({
      new: 0,
      conflicting: 0,
      matching: list.length,
    });
  }
});
