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
};

async function readyFor(type) {
  const phone = await Phone.performing([60, 60]);
  for (const earlier of TAPS_BEFORE[type]) {
    await phone.wait(1000);
    await phone.tap(earlier);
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
        await untroubled.tap(type);
        expect(statements).toBeGreaterThanOrEqual(4);

        for (let index = 0; index < statements; index++) {
          const phone = await readyFor(type);
          const before = { rows: dump(phone.raw), timer: phone.live.timer };
          const tappedAt = toIso(phone.wallMs);
          phone.failStatement(index, { afterRunning });
          await phone.tap(type);

          const hasCommitted = afterRunning && index === statements - 1;
          if (!hasCommitted) {
            expect(dump(phone.raw)).toEqual(before.rows);
            expect(phone.live.timer).toEqual(before.timer);
            expect(phone.live.failedTap.type).toBe(type);
            await phone.wait(7000);
            await phone.stage.retry();
          }
          expect(phone.stored()).toEqual(untroubled.stored());
          expect(phone.rows("SELECT max(at) FROM events")).toEqual([
            [tappedAt],
          ]);
          expect(phone.live?.timer).toEqual(untroubled.live?.timer);
          expect(phone.live?.failedTap ?? null).toBeNull();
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

test("a failed rollback never lets a half-written tap show", async () => {
  const phone = await readyFor("skip");
  phone.connection.intercept = (source, work) => {
    if (/COMMIT|ROLLBACK/.test(source)) throw new Error("disk I/O error");
    return work();
  };
  await phone.tap("skip");
  expect(phone.live.timer.position).toBe(0);
  expect(phone.live.failedTap.type).toBe("skip");

  phone.mendDisk();
  await phone.stage.retry();
  expect(phone.stored().trail.slice(1)).toEqual([["skip", 0, 1234]]);
});

test("Retry finds a tap that committed while the disk could not say so", async () => {
  const phone = await readyFor("skip");
  phone.connection.intercept = (source, work) => {
    const result = work();
    if (/COMMIT|FROM performances/.test(source)) throw new Error("I/O error");
    return result;
  };
  await phone.tap("skip");
  expect(phone.live.failedTap.type).toBe("skip");

  phone.mendDisk();
  await phone.stage.retry();
  expect(phone.live).toMatchObject({ failedTap: null, timer: { position: 1 } });
  expect(phone.stored().trail).toHaveLength(2);
});

test("a failed checkpoint interrupts nothing and is saved at the next tick", async () => {
  const phone = await Phone.performing([60]);
  await phone.wait(4000);
  phone.failStatement(0);
  await phone.wait(1000);
  expect(phone.rows("SELECT timeMs FROM checkpoint")).toEqual([[0]]);
  expect(phone.live.failedTap).toBeNull();
  await phone.wait(1000);
  expect(phone.rows("SELECT timeMs FROM checkpoint")).toEqual([[6000]]);
});
