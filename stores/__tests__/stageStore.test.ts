import { saveSetlist } from "@/db/setlists";
import { isUndoOffered } from "@/lib/timer/readout";
import { Phone } from "@/test/phone";
import { NOW, saveFriday, setDraft } from "@/test/records";

test("the screen and the haptic follow the commit", async () => {
  const phone = await Phone.performing([60, 60]);
  await phone.wait(1000);
  const atCommit = [];
  phone.connection.intercept = (source, work) => {
    if (source === "COMMIT") {
      atCommit.push([phone.live.timer.current, phone.haptics]);
    }
    return work();
  };
  await phone.tap("complete_entry");
  expect(atCommit).toEqual([[0, 0]]);
  expect([phone.live.timer.current, phone.haptics]).toEqual([1, 1]);
});

test("a tap keeps its own time through a slow commit", async () => {
  const phone = await Phone.performing([60, 60]);
  await phone.wait(1000);
  phone.atStatement(0, (work) => {
    phone.freeze(1500);
    return work();
  });
  await phone.tap("complete_entry");
  expect(phone.stored().trail[1]).toEqual(["complete_entry", 0, 1000]);
  expect(phone.live.readout.countdownSec).toBe(59);
});

test("a stale command writes nothing", async () => {
  const phone = await Phone.performing([60, 60, 60]);
  await phone.wait(1000);
  await Promise.all([
    phone.stage.tap({ type: "skip" }, 1),
    phone.stage.tap({ type: "pause" }, 1),
  ]);
  await phone.wait(1000);
  await phone.stage.tap({ type: "skip" }, 1);
  expect(phone.stored().trail.slice(1)).toEqual([["skip", 0, 1000]]);
});

test("neither a second performance nor an empty set starts", async () => {
  const phone = await Phone.performing([60]);
  await phone.wait(1000);
  await expect(phone.start()).rejects.toThrow("still running");
  await phone.tap("abort");
  await phone.database.write((sql) =>
    saveSetlist(sql, setDraft("Friday", []), NOW),
  );
  await expect(phone.start()).rejects.toThrow("no entries");
  expect(phone.rows("SELECT count(*) FROM performances")).toEqual([[1]]);
});

test("the first tick after three silent minutes shows the right time", async () => {
  const phone = await Phone.performing([240]);
  phone.freeze(180_000);
  await phone.tick();
  expect(phone.live.readout.countdownSec).toBe(60);
});

test("it wakes once a second, running or paused, and never after the end", async () => {
  const phone = await Phone.performing([600]);
  for (const type of ["pause", "resume"]) {
    await phone.wait(1300);
    await phone.tap(type);
    await phone.wait(1000);
    phone.wakeUps = 0;
    await phone.wait(60_000);
    expect(phone.wakeUps).toBe(60);
  }
  await phone.tap("abort");
  expect([phone.timers.size, phone.listeners.size]).toEqual([0, 0]);
  expect(phone.rows("SELECT * FROM checkpoint")).toEqual([]);
});

test.each([
  ["forward counts as time", 3_600_000, 3610, 3_600_000],
  ["backward counts as none", -3_600_000, 10, 0],
])("a clock moved while away: %s", async (_, movedMs, elapsedSec, awayMs) => {
  const killed = await Phone.performing([240]);
  await killed.wait(10_000);
  await killed.kill(movedMs);
  expect(killed.live).toMatchObject({ awayMs, readout: { elapsedSec } });

  const slept = await Phone.performing([240]);
  await slept.wait(10_000);
  await slept.sleep(movedMs);
  expect(slept.live.readout.elapsedSec).toBe(elapsedSec);
});

test("without a checkpoint, restore counts from the last event", async () => {
  const phone = await Phone.performing([240, 240]);
  await phone.wait(10_000);
  await phone.tap("skip");
  await phone.wait(20_000);
  phone.raw.exec("DELETE FROM checkpoint");
  await phone.kill(30_000);
  expect(phone.live.readout.countdownSec).toBe(190);
});

test("two hours of jitter between the clocks gain no time", async () => {
  const phone = await Phone.performing([3600]);
  for (let second = 0; second < 7200; second++) {
    phone.wallMs += second % 2 ? -3 : 3;
    await phone.wait(1000);
  }
  expect(phone.live.timeMs).toBe(7_200_000);
});

test("rebuild replaces a corrupted state with the trail's", async () => {
  const phone = await Phone.performing([60, 60]);
  await phone.wait(1000);
  await phone.tap("skip");
  await phone.wait(2000);
  phone.live.timer.current = 7;
  await phone.stage.rebuild();
  expect(phone.live.timer.current).toBe(1);
  expect(phone.live.readout.countdownSec).toBe(58);
});

test("the lock lasts 600 ms from when the entry shows, however slow its commit", async () => {
  const phone = await Phone.performing([60, 60, 60]);
  await phone.wait(1000);
  phone.atStatement(0, (work) => {
    phone.freeze(500);
    return work();
  });
  await phone.tap("skip");
  await phone.wait(599);
  await phone.tap("skip");
  expect(phone.stored().trail).toHaveLength(2);
  await phone.wait(1);
  await phone.tap("skip");
  expect(phone.stored().trail).toHaveLength(3);
});

test("a return to the app locks the entry for 600 ms, but not Pause", async () => {
  const phone = await Phone.performing([60, 60]);
  await phone.wait(1000);
  await phone.sleep(5000);
  await phone.tap("pause");
  await phone.wait(599);
  await phone.tap("skip");
  await phone.wait(1);
  await phone.tap("complete_entry");
  expect(phone.stored().trail.slice(1)).toEqual([
    ["pause", 0, 6000],
    ["complete_entry", 0, 6600],
  ]);
});

test("standing by writes nothing, and its figures follow the clock until the start", async () => {
  const phone = new Phone();
  await phone.launch();
  await saveFriday(phone.database, [240, 180], 600, "21:10");
  const before = phone.rows("SELECT total_changes()");
  await phone.stage.standBy("Friday");
  expect(phone.live.readout.over).toEqual({ sec: -180, against: "Target" });
  await phone.wait(300_000);
  await phone.tap("complete_entry");
  expect(phone.live.readout).toMatchObject({
    countdownSec: 240,
    endsWallMs: NOW + 720_000,
    over: { sec: 120, against: "Curfew" },
  });
  expect(phone.rows("SELECT total_changes()")).toEqual(before);
  await phone.start();
  expect(phone.live.performance).toMatchObject({
    startedAt: "2027-01-09T21:05:00.000Z",
    offStageAt: "2027-01-09T21:10:00.000Z",
  });
});

test("the limit of 500 entries includes added ones", async () => {
  const phone = await Phone.performing(Array(499).fill(60));
  await phone.tap("add");
  await phone.tap("add");
  expect(phone.stored().entries).toHaveLength(500);
  expect(phone.live.unsavedTap).toBeNull();
});

test.each([
  ["a Complete", [], 29_999, true],
  ["30 s", [], 30_000, false],
  ["a Drop", ["drop"], 0, true],
  ["a Play now", ["play_now"], 0, false],
  ["an encore", ["skip", "skip", "add"], 0, false],
  ["undoing the second of two", ["skip", "undo"], 0, true],
])(
  "after %s, Undo on stage is as it should be",
  async (_, taps, waitMs, isOffered) => {
    const phone = await Phone.performing([60, 60, 60]);
    for (const type of ["complete_entry", ...taps]) {
      await phone.wait(1000);
      await phone.tap(type, /play|drop/.test(type) ? { position: 2 } : {});
    }
    await phone.wait(waitMs);
    expect(phone.stored().trail).toHaveLength(2 + taps.length);
    expect(isUndoOffered(phone.live.timer, phone.live.timeMs)).toBe(isOffered);
  },
);
