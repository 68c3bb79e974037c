import { getTrail } from "@/db/trail";
import { formatCountdown } from "@/lib/format";
import { replay } from "@/lib/timer/fold";
import { onStageSecOf } from "@/lib/timer/state";
import { listWaiting } from "@/lib/timer/waiting";
import liveSetScenarios from "@/test/live-set-scenarios.json";
import { Phone } from "@/test/phone";
import timerScenarios from "@/test/timer-scenarios.json";

async function observe(phone) {
  const { live } = phone;
  const [[id]] = phone.rows("SELECT id FROM performances");
  const { entries, events } = await getTrail(phone.connection, id);
  const stored = replay(entries, events);
  return {
    ...phone.stored(),
    pausedSec: Math.round(stored.pausedMs / 1000),
    onStageSec: onStageSecOf(stored),
    ...(live && {
      ...live.readout,
      phase: live.timer.phase,
      position: live.timer.current,
      countdown: formatCountdown(live.readout.countdownSec),
      overSec: live.readout.over?.sec,
      overTargetSec: live.readout.over?.sec,
      toCome: listWaiting(live.timer.waiting).flatMap(
        ({ position, isDropped }) => (isDropped ? [] : position),
      ),
    }),
  };
}

const STEPS = {
  wait: (phone, ms) => phone.wait(ms),
  sleep: (phone, ms) => phone.sleep(ms),
  kill: (phone, ms) => phone.kill(ms),
  moveWallClock: (phone, ms) => phone.moveWallClock(ms),
  tap: (phone, name, step) =>
    name === "restore"
      ? phone.stage.enter()
      : phone.tap(name === "complete" ? "complete_entry" : name, step),
  expect: async (phone, expected) =>
    expect(await observe(phone)).toMatchObject(expected),
};

test.each([...timerScenarios, ...liveSetScenarios])(
  "$name",
  async (scenario) => {
    expect.hasAssertions();
    setTimeZone(scenario.timeZone);
    const phone = await Phone.performing(scenario.plannedSec, {
      ...scenario,
      wallMs: Date.parse(scenario.startAt),
    });
    for (const step of scenario.steps) {
      const [[name, value]] = Object.entries(step);
      await STEPS[name](phone, value, step);
    }
  },
);
