import { addCorrection, getPerformanceDetail } from "@/db/history";
import { Phone } from "@/test/phone";
import { NOW } from "@/test/records";

/** Each step is seconds to wait, then a tap. The slot is 7:00, until 21:06. */
test.each([
  [
    "pauses, but not the wait for Finish",
    [
      [240, "complete_entry"],
      [10, "pause"],
      [114, "resume"],
      [170.9, "complete_entry"],
      [60, "finish"],
    ],
    null,
    [534, 114, 174],
  ],
  [
    "the wait for an encore",
    [
      [100, "skip"],
      [100, "skip"],
      [50, "add"],
      [100, "complete_entry"],
      [1, "finish"],
    ],
    null,
    [350, -70, -10],
  ],
  [
    "nothing of an entry that was aborted",
    [
      [240, "complete_entry"],
      [500, "abort"],
    ],
    null,
    [240, -180, -120],
  ],
  [
    "what a correction has changed",
    [
      [4000, "complete_entry"],
      [1, "abort"],
    ],
    250,
    [250, -170, -110],
  ],
  ["nothing if no entry ended", [[240, "abort"]], null, [0, null, null]],
])("time on stage counts %s", async (_, steps, newSec, expected) => {
  const phone = await Phone.performing([240, 180], {
    targetSec: 420,
    offStageBy: "21:06",
  });
  const { performance, entries } = phone.live;
  for (const [sec, type] of steps) {
    phone.freeze(sec * 1000);
    await phone.tap(type);
  }
  if (newSec !== null) {
    await addCorrection(
      phone.connection,
      { id: "c", perfEntryId: entries[0].id, newSec, reason: "x" },
      NOW,
    );
  }
  const detail = await getPerformanceDetail(phone.connection, performance.id);
  expect([
    detail.onStageSec,
    detail.overTargetSec,
    detail.overCurfewSec,
  ]).toEqual(expected);
  expect(detail.correctionCount).toBe(newSec === null ? 0 : 1);
});
