import fc from "fast-check";

import { getPayload, putPayload } from "@/db/payload";
import { verifyBackup } from "@/lib/backup/verify";
import { backupPieces } from "@/lib/backup/write";
import { sumBy } from "@/lib/collections";
import { toIso } from "@/lib/format";
import { activeMsAt, resultsOf } from "@/lib/timer/state";
import { listWaiting } from "@/lib/timer/waiting";
import { startSha256 } from "@/platform/sha256";
import { Phone } from "@/test/phone";
import { dump, openTestDatabase } from "@/test/sqlite";
import { Witness } from "@/test/witness";

const tapOf = ({ type, position, plannedSec }) => ({
  type,
  position: /play|drop|keep/.test(type) ? position : undefined,
  plannedSec,
});

const send = (phone, step) => phone.tap(step.type, tapOf(step));

async function failToTap(phone, witness, step) {
  await send(phone, step);
  if (witness.accepts(step)) witness.failed = [step, witness.nowMs];
}

const STEPS = {
  async wait(phone, witness, { ms }) {
    await phone.wait(ms);
    witness.pass(ms);
  },
  async tap(phone, witness, step) {
    await send(phone, step);
    if (witness.accepts(step)) witness.record(step);
  },
  async doubleTap(phone, witness, step) {
    await STEPS.tap(phone, witness, step);
    if (witness.status !== "running") return;
    await STEPS.wait(phone, witness, { ms: 120 });
    await STEPS.tap(phone, witness, step);
  },
  async failedTap(phone, witness, step) {
    phone.failStatement(step.statement);
    await failToTap(phone, witness, step);
    phone.mendDisk();
  },
  async fullDisk(phone, witness, step) {
    phone.fillDisk();
    await failToTap(phone, witness, step);
    await STEPS.wait(phone, witness, step);
    await phone.stage.retry();
    await phone.settle();
    phone.mendDisk();
  },
  /** The commit happens, and only its answer is an error. */
  async misreportedTap(phone, witness, step) {
    phone.connection.intercept = (source, work) => {
      const result = work();
      if (source === "COMMIT") throw new Error("disk I/O error");
      return result;
    };
    await STEPS.tap(phone, witness, step);
    phone.mendDisk();
  },
  async unansweredTap(phone, witness, step) {
    if (!witness.accepts(step)) return;
    const { type, statement, ms } = step;
    const tapMs = witness.nowMs;
    phone.silenceStatement(statement + (ms % 2), { afterRunning: ms % 3 > 0 });
    void send(phone, step);
    await phone.settle();
    await STEPS.wait(phone, witness, { ms: 2000 + ms });
    expect(phone.live.unsavedTap).toMatchObject({
      type,
      trouble: "unanswered",
    });
    await phone.stage.retry();
    witness.record(step, tapMs);
  },
  async dismiss(phone, witness) {
    await phone.stage.dismiss();
    witness.failed = null;
  },
  async retry(phone, witness) {
    await phone.stage.retry();
    if (witness.failed) witness.record(...witness.failed);
  },
  async sleep(phone, witness, { awayMs }) {
    await phone.sleep(awayMs);
    witness.pass(awayMs);
    witness.deafUntil.advance = witness.nowMs + 600;
  },
  async kill(phone, witness, { awayMs }) {
    await phone.kill(awayMs);
    witness.relaunch(awayMs);
  },
  async killMidWrite(phone, witness, step) {
    phone.silenceStatement(step.statement);
    void send(phone, step);
    await phone.settle();
    await STEPS.kill(phone, witness, step);
  },
  async enter(phone, witness) {
    phone.stage.enter();
    witness.isAtPrompt = false;
    if (witness.failed?.[0].type === "abort") witness.failed = null;
    const untilMs = witness.nowMs + 600;
    witness.deafUntil = { advance: untilMs, toggle: untilMs };
  },
  moveClock: (phone, witness, { jumpMs }) => phone.moveWallClock(jumpMs),
};

const weighted = (weights) =>
  fc.constantFrom(
    ...Object.entries(weights).flatMap(([name, n]) => Array(n).fill(name)),
  );

const anyStep = fc.record({
  name: weighted({
    wait: 14,
    tap: 14,
    doubleTap: 3,
    failedTap: 3,
    fullDisk: 1,
    misreportedTap: 1,
    unansweredTap: 1,
    dismiss: 1,
    retry: 3,
    sleep: 2,
    kill: 1,
    killMidWrite: 1,
    enter: 4,
    moveClock: 2,
  }),
  type: weighted({
    pause: 8,
    resume: 8,
    skip: 5,
    complete_entry: 12,
    finish: 3,
    abort: 1,
    undo: 7,
    play_now: 5,
    play_next: 5,
    drop: 9,
    keep: 6,
    add: 3,
  }),
  position: fc.nat(6),
  plannedSec: fc.integer({ min: 1, max: 60 }),
  ms: fc.integer({ min: 1, max: 12_000 }),
  awayMs: fc.oneof(
    fc.integer({ min: 1000, max: 5000 }),
    fc.integer({ min: 1000, max: 86_400_000 }),
  ),
  jumpMs: fc.oneof(
    fc.integer({ min: 1001, max: 86_400_000 }),
    fc.integer({ min: -86_400_000, max: -1001 }),
  ),
  // Every event's transaction has at least four statements.
  statement: fc.nat(3),
});

const isNear = (ms, trueMs) => Math.abs(ms - trueMs) <= 100;

/** Each entry's rounding keeps the running total within half a second. */
function expectResults(results, witness) {
  let driftMs = 0;
  expect(
    results.map(({ position, outcome, actualSec }) => {
      driftMs += actualSec * 1000 - witness.entries[position].ms;
      return [position, outcome, Math.abs(driftMs) <= 500];
    }),
  ).toEqual(
    witness.ended.map(({ position, outcome }) => [position, outcome, true]),
  );
}

function expectAgreement(phone, witness) {
  const { status, trail, entries, played } = phone.stored();
  const withTime =
    (isOnTime) =>
    ([type, position, ms, target], seq) => [
      type,
      position,
      isOnTime(ms, seq),
      target,
    ];
  const isOver = witness.status !== "running";
  expect({
    status,
    trail: trail.map(
      withTime((ms, seq) => isNear(ms, witness.trail[seq]?.[2])),
    ),
    outcomes: entries.map(([outcome]) => outcome),
  }).toEqual({
    status: witness.status,
    trail: witness.trail.map(withTime(() => true)),
    outcomes: witness.entries.map(({ outcome }) =>
      isOver ? outcome : "not_reached",
    ),
  });

  if (isOver) {
    const stored = (position) => ({
      position,
      outcome: entries[position][0],
      actualSec: entries[position][1],
    });
    expectResults(played.map(stored), witness);
    return expect(phone.live).toBeNull();
  }
  const { timer, timeMs, readout, unsavedTap, awayMs } = phone.live;
  const { current, nowMs } = witness;
  const [results, waiting] = [resultsOf(timer), listWaiting(timer.waiting)];
  const toCome = witness.waiting.filter((entry) => !entry.isDropped);
  const activeSec = Math.floor((current?.ms ?? 0) / 1000);
  const pausedMs =
    timer.pausedMs + (timer.phase === "paused" ? nowMs - timer.lastEventMs : 0);
  const phase = witness.isPaused ? "paused" : "running";
  const marks = ({ position, isDropped }) => [position, !!isDropped];
  expectResults(results, witness);
  expect({
    current: timer.current,
    waiting: waiting.map(marks),
    phase: timer.phase,
    failed: unsavedTap?.type,
    isAtPrompt: awayMs !== null,
    // What is on screen dates from the last tick.
    isFresh: nowMs - timeMs >= 0 && nowMs - timeMs < 1000,
    isOnTime:
      isNear(activeMsAt(timer, nowMs), current?.ms ?? 0) &&
      isNear(pausedMs, witness.pausedMs),
    elapsedSec: readout.elapsedSec,
    remainingSec: readout.remainingSec,
    laterCount: timer.laterCount,
  }).toEqual({
    current: current?.position ?? null,
    waiting: witness.waiting.map(marks),
    phase: current ? phase : "done",
    failed: witness.failed?.[0].type,
    isAtPrompt: witness.isAtPrompt,
    isFresh: true,
    isOnTime: true,
    elapsedSec: sumBy(results, (result) => result.actualSec) + activeSec,
    remainingSec:
      Math.max(0, (current?.plannedSec ?? 0) - activeSec) +
      sumBy(toCome, (entry) => entry.plannedSec),
    laterCount: toCome.length,
  });

  // Every millisecond, and every entry, is in exactly one place.
  const accountedMs = timer.playedMs + timer.activeMs + timer.pausedMs;
  expect(accountedMs).toBe(timer.lastEventMs);
  const placed = [...results, ...waiting]
    .map(({ position }) => position)
    .concat(timer.current ?? []);
  expect(placed.sort((a, b) => a - b)).toEqual([...entries.keys()]);
}

async function expectToSurviveBackup(phone) {
  const pieces = [];
  const payload = await phone.database.read(getPayload);
  for await (const piece of backupPieces(
    payload,
    toIso(phone.wallMs),
    startSha256,
  ))
    pieces.push(piece);
  const file = {
    size: sumBy(pieces, (piece) => piece.length),
    pieces: () => pieces,
  };
  const backup = await verifyBackup(file, startSha256);
  const { raw, database } = await openTestDatabase();
  await database.write((sql) => putPayload(sql, backup.payload));
  expect(dump(raw)).toEqual(dump(phone.raw));
  raw.close();
}

const GIGS = process.env.SOAK ? 10_000 : 300;

test(`${GIGS} random gigs agree with a stopwatch`, async () => {
  const property = fc.asyncProperty(
    fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 8 }),
    fc.array(anyStep, { minLength: 10, maxLength: 80, size: "max" }),
    async (plannedSec, steps) => {
      const phone = await Phone.performing(plannedSec);
      const witness = new Witness(plannedSec);
      for (const step of steps) {
        if (witness.status !== "running") break;
        await STEPS[step.name](phone, witness, step);
        await phone.settle();
        expectAgreement(phone, witness);
      }
      await phone.tick();
      if (phone.live)
        expect(isNear(phone.live.timeMs, witness.nowMs)).toBe(true);
      if (phone.live) await STEPS.tap(phone, witness, { type: "abort" });
      expectAgreement(phone, witness);
      await expectToSurviveBackup(phone);
      phone.raw.close();
    },
  );
  await fc.assert(property, {
    numRuns: GIGS,
    seed: Number(process.env.SEED ?? 20270109),
  });
}, 3_600_000);
