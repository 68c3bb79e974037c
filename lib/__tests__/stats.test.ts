import { axisTicks, lastDays, meanDifferenceSec } from "@/lib/stats";

test.each([
  [
    "just before midnight",
    "Europe/London",
    "2027-01-09T23:59:59Z",
    7,
    "2027-01-03T00:00",
    "2027-01-10T00:00",
  ],
  [
    "just after midnight",
    "Europe/London",
    "2027-01-10T00:00:00Z",
    7,
    "2027-01-04T00:00",
    "2027-01-11T00:00",
  ],
  [
    "into summer time",
    "Europe/London",
    "2027-03-28T23:30:00Z",
    7,
    "2027-03-23T00:00",
    "2027-03-29T23:00",
  ],
  [
    "out of summer time",
    "Europe/London",
    "2027-10-31T23:30:00Z",
    30,
    "2027-10-01T23:00",
    "2027-11-01T00:00",
  ],
  [
    "behind UTC",
    "America/Los_Angeles",
    "2027-01-10T05:00:00Z",
    90,
    "2026-10-12T07:00",
    "2027-01-10T08:00",
  ],
  [
    "ahead of UTC",
    "Pacific/Auckland",
    "2027-01-09T12:00:00Z",
    7,
    "2027-01-03T11:00",
    "2027-01-10T11:00",
  ],
  [
    "on a day with no midnight",
    "America/Santiago",
    "2027-09-05T15:00:00Z",
    7,
    "2027-08-30T04:00",
    "2027-09-06T03:00",
  ],
])("the window %s", (_, zone, now, days, since, until) => {
  setTimeZone(zone);
  expect(lastDays(days, Date.parse(now))).toEqual({
    since: `${since}:00.000Z`,
    until: `${until}:00.000Z`,
  });
});

test.each([
  [103, 2],
  [97, -2],
])("a mean of %d against 100 over two gigs is %d", (actualSec, mean) => {
  expect(meanDifferenceSec({ actualSec, plannedSec: 100, count: 2 })).toBe(
    mean,
  );
});

test.each([
  [0, 15],
  [5820, 8100],
  [43_200, 43_200],
])("the axis for %d s ends at %d s", (longestSec, endSec) => {
  expect(axisTicks(longestSec).at(-1)).toBe(endSec);
});
