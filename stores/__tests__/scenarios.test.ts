import { formatCountdown } from "@/lib/format";
import { Phone } from "@/test/phone";
import scenarios from "@/test/timer-scenarios.json";

function observe(phone) {
  const { live } = phone;
  return {
    ...phone.stored(),
    ...(live && {
      ...live.readout,
      phase: live.timer.phase,
      position: live.timer.position,
      countdown: formatCountdown(live.readout.countdownSec),
    }),
  };
}

const STEPS = {
  wait: (phone, ms) => phone.wait(ms),
  sleep: (phone, ms) => phone.sleep(ms),
  kill: (phone, ms) => phone.kill(ms),
  moveWallClock: (phone, ms) => phone.moveWallClock(ms),
  tap: (phone, name) =>
    name === "restore"
      ? phone.stage.enter()
      : phone.tap(name === "complete" ? "complete_entry" : name),
  expect: (phone, expected) => expect(observe(phone)).toMatchObject(expected),
};

test.each(scenarios)("$name", async (scenario) => {
  expect.hasAssertions();
  setTimeZone(scenario.timeZone);
  const phone = await Phone.performing(scenario.plannedSec, {
    targetSec: scenario.targetSec,
    wallMs: Date.parse(scenario.startAt),
  });
  for (const step of scenario.steps) {
    const [[name, value]] = Object.entries(step);
    await STEPS[name](phone, value);
  }
});
