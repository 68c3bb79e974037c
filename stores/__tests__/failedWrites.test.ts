import { toIso } from "@/lib/format";
import { Phone } from "@/test/phone";
import { NOW, saveFriday } from "@/test/records";
import { dump } from "@/test/sqlite";

const TAPS_BEFORE = {
  pause: [],
  resume: ["pause"],
  skip: [],
  complete_entry: [],
  finish: ["complete_entry", "complete_entry"],
  abort: [],
  undo: ["skip"],
  play_now: [],
  play_next: [],
  drop: [],
  keep: ["drop"],
  add: [],
};

const tap = (phone, type) =>
  phone.tap(type, /play|drop|keep/.test(type) ? { position: 1 } : {});

async function readyFor(type) {
  const phone = await Phone.performing([60, 60]);
  for (const earlier of TAPS_BEFORE[type]) {
    await phone.wait(1000);
    await tap(phone, earlier);
  }
  await phone.wait(1234);
  return phone;
}

describe.each([false, true])(
  "the disk fails (afterRunning: %s)",
  (afterRunning) => {
    test.each(Object.keys(TAPS_BEFORE))(
      "at each statement of %s",
      async (type) => {
        const untroubled = await readyFor(type);
        let statements = 0;
        untroubled.connection.intercept = (source, work) => {
          statements += 1;
          return work();
        };
        await tap(untroubled, type);
        expect(statements).toBeGreaterThanOrEqual(4);

        for (let index = 0; index < statements; index++) {
          const phone = await readyFor(type);
          const before = { rows: dump(phone.raw), timer: phone.live.timer };
          const tappedAt = toIso(phone.wallMs);
          phone.failStatement(index, { afterRunning });
          await tap(phone, type);

          const hasCommitted = afterRunning && index === statements - 1;
          if (!hasCommitted) {
            expect(dump(phone.raw)).toEqual(before.rows);
            expect(phone.live.timer).toEqual(before.timer);
            expect(phone.live.unsavedTap.type).toBe(type);
            await phone.wait(7000);
            await phone.stage.retry();
          }
          expect(phone.stored()).toEqual(untroubled.stored());
          expect(phone.rows("SELECT max(at) FROM events")).toEqual([
            [tappedAt],
          ]);
          expect(phone.live?.timer).toEqual(untroubled.live?.timer);
          expect(phone.live?.unsavedTap ?? null).toBeNull();
          expect(phone.haptics).toBe(untroubled.haptics);
        }
      },
    );

    test("at each statement of start", async () => {
      let index = 0;
      for (let hasCommitted = false; !hasCommitted; index++) {
        const phone = new Phone();
        await phone.launch();
        await saveFriday(phone.database, [60, 60]);
        const before = dump(phone.raw);
        const pressed = phone.clock.read();
        phone.failStatement(index, { afterRunning });
        hasCommitted = await phone.stage.start("Friday", pressed).then(
          () => true,
          () => false,
        );
        await phone.settle();
        if (!hasCommitted) {
          expect(dump(phone.raw)).toEqual(before);
          expect(phone.live).toBeNull();
        }
        await phone.wait(7000);
        if (!hasCommitted) await phone.stage.start("Friday", pressed);
        expect(phone.stored().trail).toEqual([["start", 0, 0]]);
        expect(phone.live.performance.startedAt).toBe(toIso(NOW));
        expect(phone.live.readout.countdownSec).toBe(53);
      }
      expect(index).toBeGreaterThanOrEqual(8);
    });
  },
);

test("a newer tap replaces one that failed", async () => {
  const phone = await readyFor("skip");
  phone.failStatement(1);
  await phone.tap("skip");
  await phone.wait(1000);
  await phone.tap("pause");
  await phone.stage.retry();
  expect(phone.stored().trail).toEqual([
    ["start", 0, 0],
    ["pause", 0, 2234],
  ]);
});

test("a transaction left open never lets a half-written tap show", async () => {
  const phone = await readyFor("skip");
  phone.connection.intercept = (source, work) => {
    if (source === "COMMIT") throw new Error("disk I/O error");
    return work();
  };
  await phone.tap("skip");
  expect(phone.live.timer.current).toBe(0);
  expect(phone.live.unsavedTap.type).toBe("skip");

  phone.mendDisk();
  await phone.stage.retry();
  expect(phone.stored().trail.slice(1)).toEqual([["skip", 0, 1234]]);
});

/** A Skip that is in the trail, though the disk died before it could say so. */
async function afterUnconfirmedSkip() {
  const phone = await Phone.performing([60, 60, 60]);
  await phone.wait(1234);
  phone.connection.intercept = (source, work) => {
    const result = work();
    if (source !== "COMMIT") return result;
    phone.breakDisk(0);
    throw new Error("disk I/O error");
  };
  await phone.tap("skip");
  expect(phone.stored().trail.at(-1)).toEqual(["skip", 0, 1234]);
  expect(phone.live).toMatchObject({
    timer: { current: 0 },
    unsavedTap: { type: "skip", trouble: "unknown" },
  });
  phone.mendDisk();
  phone.freeze(1000);
  return phone;
}

test.each([
  ["Retry finds it", (phone) => phone.stage.retry(), []],
  [
    "the next Pause follows it",
    (phone) => phone.tap("pause"),
    [["pause", 1, 2234]],
  ],
  ["another Skip is the same wish", (phone) => phone.tap("skip"), []],
  [
    "the stage finds it, though dismissed",
    (phone) => phone.stage.dismiss().then(() => phone.wait(5000)),
    [],
  ],
])("after a Skip that was saved unconfirmed, %s", async (_, act, later) => {
  const phone = await afterUnconfirmedSkip();
  await act(phone);
  expect(phone.live).toMatchObject({
    unsavedTap: null,
    timer: { current: 1 },
  });
  expect(phone.stored().trail.slice(1)).toEqual([["skip", 0, 1234], ...later]);
});

test.each([false, true])(
  "an unanswered tap says so after 2 s, and Retry keeps its time (afterRunning: %s)",
  async (afterRunning) => {
    for (let index = 0, isReached = true; isReached; index++) {
      const phone = await readyFor("skip");
      const wasReached = phone.silenceStatement(index, { afterRunning });
      void phone.tap("skip");
      await phone.settle();
      isReached = wasReached();
      if (!isReached) return expect(index).toBeGreaterThan(4);
      await phone.wait(1999);
      expect(phone.live.unsavedTap).toBeNull();
      await phone.wait(1);
      expect(phone.live.unsavedTap.trouble).toBe("unanswered");
      await phone.wait(8000);
      await phone.stage.retry();
      expect(phone.stored().trail.slice(1)).toEqual([["skip", 0, 1234]]);
      expect(phone.live).toMatchObject({
        unsavedTap: null,
        readout: { countdownSec: 50 },
      });
    }
  },
);

test("a tap behind an unanswered checkpoint is saved by Retry too", async () => {
  const phone = await readyFor("skip");
  phone.silenceStatement(0);
  await phone.wait(5000);
  void phone.tap("skip");
  await phone.wait(2000);
  await phone.stage.retry();
  expect(phone.stored().trail.slice(1)).toEqual([["skip", 0, 6234]]);
});

test("a late answer takes its notice away", async () => {
  const phone = await readyFor("skip");
  let answer;
  phone.atStatement(
    0,
    (work) => new Promise((resolve) => (answer = () => resolve(work()))),
  );
  void phone.tap("skip");
  await phone.settle();
  await phone.wait(3000);
  answer();
  await phone.settle();
  expect(phone.live).toMatchObject({
    unsavedTap: null,
    timer: { current: 1 },
  });
});

test.each(["dismiss", "enter"])(
  "after %s, a failed Abort is no longer armed",
  async (command) => {
    const phone = await readyFor("abort");
    await phone.kill(1000);
    phone.failStatement(1);
    await phone.tap("abort");
    await phone.stage[command]();
    await phone.settle();
    await phone.stage.retry();
    expect([phone.live.unsavedTap, phone.stored().status]).toEqual([
      null,
      "running",
    ]);
  },
);

test("a start that was saved unconfirmed is found by the next one", async () => {
  const phone = new Phone();
  await phone.launch();
  await saveFriday(phone.database, [60]);
  phone.connection.intercept = (source, work) => {
    const result = work();
    if (source !== "COMMIT") return result;
    phone.breakDisk(0);
    throw new Error("disk I/O error");
  };
  await expect(phone.start()).rejects.toThrow("cannot tell");
  phone.mendDisk();
  phone.freeze(7000);
  await phone.start();
  expect(phone.live.readout.countdownSec).toBe(53);
  expect(phone.stored().trail).toHaveLength(1);
});

test("a failed checkpoint interrupts nothing and is saved at the next tick", async () => {
  const phone = await Phone.performing([60]);
  await phone.wait(4000);
  phone.failStatement(0);
  await phone.wait(1000);
  expect(phone.rows("SELECT timeMs FROM checkpoint")).toEqual([[0]]);
  expect(phone.live.unsavedTap).toBeNull();
  await phone.wait(1000);
  expect(phone.rows("SELECT timeMs FROM checkpoint")).toEqual([[6000]]);
});
