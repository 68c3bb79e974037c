import {
  addCorrection,
  getPerformanceDetail,
  getPeriodTotals,
  listPerformances,
} from "@/db/history";
import { lastDays } from "@/lib/stats";
import { newId } from "@/platform/ids";
import { Phone } from "@/test/phone";
import { NOW } from "@/test/records";

/** Performs [seconds, tap] pairs, and returns ways to read and correct the gig. */
async function perform(plannedSec, taps) {
  const phone = await Phone.performing(plannedSec);
  const { id } = phone.live.performance;
  for (const [sec, type] of taps) {
    await phone.wait(sec * 1000);
    await phone.tap(type);
  }
  const sql = phone.connection;
  const detail = () => getPerformanceDetail(sql, id);
  return {
    phone,
    detail,
    totals: (nowMs = NOW) => getPeriodTotals(sql, lastDays(7, nowMs)),
    async correct(position, newSec, nowMs = NOW) {
      const perfEntryId = (await detail()).entries[position].id;
      await addCorrection(
        sql,
        { id: newId(), perfEntryId, newSec, reason: "Why" },
        nowMs,
      );
    },
  };
}

test.each([
  { forgot: "after the first song", recorded: [480, 2], mended: [235, 247] },
  {
    forgot: "at the end of the night",
    recorded: [240, 90_000],
    mended: [240, 250],
  },
  { forgot: "to skip", recorded: [240, 30], mended: [270, 0] },
])(
  "two corrections mend a tap forgotten $forgot",
  async ({ recorded, mended }) => {
    const gig = await perform(
      [240, 240],
      [...recorded.map((sec) => [sec, "complete_entry"]), [1, "finish"]],
    );
    await gig.correct(0, mended[0]);
    await gig.correct(1, mended[1]);

    const { entries, actualSec } = await gig.detail();
    expect(entries.map((entry) => entry.actualSec)).toEqual(recorded);
    expect(entries.map((entry) => entry.effectiveSec)).toEqual(mended);
    expect(actualSec).toBe(mended[0] + mended[1]);
    expect(await gig.totals()).toMatchObject({ plannedSec: 480, actualSec });
  },
);

test("the last correction made wins, even on a clock set back", async () => {
  const gig = await perform(
    [240],
    [
      [250, "complete_entry"],
      [1, "finish"],
    ],
  );
  await gig.correct(0, 240);
  await gig.correct(0, 230, NOW - 86_400_000);
  expect(await gig.detail()).toMatchObject({
    actualSec: 230,
    corrections: [
      { oldSec: 250, newSec: 240 },
      { oldSec: 240, newSec: 230 },
    ],
  });
});

test("totals cover completed and skipped entries, and pauses are apart", async () => {
  const gig = await perform(
    [100, 200, 400],
    [
      [50, "pause"],
      [30, "resume"],
      [60, "complete_entry"],
      [5, "skip"],
      [9, "abort"],
    ],
  );
  const totals = { plannedSec: 300, actualSec: 115, skippedCount: 1 };
  expect(await gig.detail()).toMatchObject({ ...totals, pausedSec: 30 });
  expect(await gig.totals()).toEqual({
    ...totals,
    count: 1,
    abortedCount: 1,
    longestSec: 300,
  });
  await expect(gig.correct(2, 60)).rejects.toThrow(
    "Only a completed or skipped",
  );
});

test("a gig leaves the 7-day window at the seventh midnight", async () => {
  const gig = await perform([60], [[1, "abort"]]);
  expect(await gig.totals(Date.parse("2027-01-15T23:59:59Z"))).toMatchObject({
    count: 1,
  });
  expect(await gig.totals(Date.parse("2027-01-16T00:00:00Z"))).toBeNull();
});

test("a running performance is in neither History nor Stats", async () => {
  const gig = await perform([60, 60], [[5, "skip"]]);
  expect(await listPerformances(gig.phone.connection, 9)).toEqual([]);
  expect(await gig.totals()).toBeNull();
});
